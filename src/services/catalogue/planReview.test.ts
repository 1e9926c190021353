import * as fc from 'fast-check';
import { soundAlikesIn, unmetIn } from '../../../tests/support/examiner';
import { rightAnswer, TIME } from '../../../tests/support/records';
import { cardOfSkill, skillsOfCard } from '../../utils/course/skills';
import { promptOf } from '../../utils/exercise/exercise';
import { grade } from '../../utils/exercise/grade';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { addDays } from '../../utils/progress/studyDays';
import { EMPTY_TABLES } from '../../utils/progress/userData';
import { seededRandom } from '../../utils/random';
import { canAsk, canTellApart } from '../../utils/review/askSkill';
import { mixUpsAfter } from '../../utils/review/credit';
import { planReview } from '../../utils/review/planReview';
import { course } from './course';

const TODAY = '2027-01-05';
const taughtBy = (lessons) =>
  [...new Set(lessons.flatMap((lesson) => skillsTaughtBy(course, lesson)))].filter((id) => canAsk(course, id));
const words = course.words.filter(({ id }) => canAsk(course, id));
const wordIds = words.map(({ id }) => id);
const everySkill = [...new Set([...taughtBy(course.lessons), ...wordIds])];
const isWritten = (skill) => skill.startsWith('h_');
const isWord = (skill) => wordIds.includes(skill);

/** `due` has the skill that has waited longest first. */
function review({ due = [], known = everySkill, mixUps = [], finished = [] }, seed = 1) {
  const record = (days) => ({ stability: 9, difficulty: 5, practisedOn: '2026-01-01', dueOn: addDays(TODAY, days) });
  const history = {
    ...EMPTY_TABLES,
    schedule: Object.fromEntries([
      ...known.map((skill) => [skill, record(9)]),
      ...due.map((skill, index) => [skill, record(index - due.length)]),
    ]),
    mixUps: mixUps.map((mixUp) => ({ slips: 1, timesToldApart: 0, ...mixUp })),
    lessons: Object.fromEntries(finished.map(({ id }) => [id, { lessonId: id, finishedAt: TIME, place: null }])),
    today: TODAY,
  };
  const random = seededRandom(seed);
  const steps = planReview(course, history, random);
  return { steps, exercises: steps.flatMap(({ draw }) => draw?.(random) ?? []) };
}

/** A word with no picture is asked without its meaning, so it is not among the skills. */
const asks = ({ skills, item }, skill) => skills.includes(skill) || (isWord(skill) && item?.itemId === skill);
/** An option that differs from the right one in that sign alone. */
const offers = ({ options }, skill, takenFor) =>
  options.some(
    ({ slips: [slip, ...others] }) => slip?.skill === skill && slip.takenFor === takenFor && others.length === 0,
  );
const needsEnglish = ({ options }) => options.some(({ shows }) => shows.label && !shows.picture);

describe('a review', () => {
  it('is empty when nothing that can be asked is due', () => {
    expect(review({ due: ['w_gone', 'x_later', 'r_stress'], finished: course.lessons.slice(0, -1) }).steps).toEqual([]);
  });

  it('is 12 questions after a year away, on the signs and rules that have waited longest', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(everySkill, { minLength: everySkill.length }), (due) => {
        const { exercises } = review({ due, finished: course.lessons });
        const firstAsked = due
          .filter(
            (skill, index) =>
              !isWord(skill) && !(isWritten(skill) && due.slice(0, index).filter(isWritten).length >= 2),
          )
          .slice(0, 10)
          .map((skill) => exercises.findIndex(({ skills }) => skills.includes(skill)));
        expect(exercises).toHaveLength(12);
        expect(firstAsked.filter((at, rank) => at < 0 || at > rank)).toEqual([]);
      }),
      { numRuns: 20, seed: 4 },
    );
  });

  it('asks signs first, handwriting twice at most, and words in the room that is left', () => {
    const { exercises } = review({ due: [...wordIds, 'h_l_bet', 'h_l_mem', 'h_l_he', 'c_bet'] });
    const asked = ['h_l_bet', 'h_l_mem', 'c_bet', ...wordIds.slice(0, 9)];
    expect(exercises.map((exercise, index) => asks(exercise, asked[index]))).toEqual(Array(12).fill(true));
  });

  it('asks a due consonant and a due vowel in one question', () => {
    const { exercises } = review({ due: ['c_dalet', 'v_segol'] });
    expect(exercises.map(({ skills }) => skills)).toEqual([expect.arrayContaining(['c_dalet', 'v_segol'])]);
  });

  it('asks a word by pictures, or by Say if it has none', () => {
    for (const { id, picture, hebrew } of words) {
      const [exercise] = review({ due: [id], finished: course.lessons }).exercises;
      expect(exercise).toMatchObject({ kind: picture ? 'read' : 'say', item: { itemId: id }, said: { hebrew } });
      expect([id, exercise.skills.includes(id), needsEnglish(exercise)]).toEqual([id, !!picture, false]);
    }
  });

  it('asks any one due skill fairly and from known signs, at every point of the path', () => {
    for (const count of course.lessons.keys()) {
      const finished = course.lessons.slice(0, count + 1);
      const known = taughtBy(finished);
      const met = new Set([
        ...finished.flatMap(({ teaches }) => teaches),
        ...known.map((id) => cardOfSkill(course, id)),
      ]);
      for (const skill of taughtBy([course.lessons[count]])) {
        const { exercises } = review({ due: [skill], known, finished }, count);
        expect([skill, exercises.map((exercise) => asks(exercise, skill))]).toEqual([skill, [true]]);
        expect([...unmetIn(exercises[0], met), ...soundAlikesIn(exercises[0])]).toEqual([]);
      }
    }
  });

  it('with any progress has at most 12 questions, none in English, and no prompt twice running', () => {
    // Few signs, so that pairs overlap and prompts can collide.
    const few = ['c_aleph', 'c_bet', 'c_vet', 'v_kamatz', 'v_hirik', 'h_l_aleph', 'h_l_bet', 'h_l_mem', 'f_mem'];
    const skill = fc.oneof(fc.constantFrom(...everySkill), fc.constantFrom(...few));
    const sign = fc.constantFrom(...few);
    const mixUps = fc.uniqueArray(fc.record({ skill: sign, takenFor: sign }), {
      selector: (mixUp) => [mixUp.skill, mixUp.takenFor].sort().join(),
    });
    const progress = fc.record({ due: fc.uniqueArray(skill, { minLength: 1 }), known: fc.array(skill), mixUps });
    fc.assert(
      fc.property(progress, fc.nat(), (history, seed) => {
        const { steps, exercises } = review(history, seed);
        expect(exercises.length).toBeGreaterThan(0);
        expect(exercises.length).toBeLessThanOrEqual(12);
        expect(exercises.filter(({ kind }) => kind === 'match').length).toBeLessThanOrEqual(2);
        expect(exercises.filter((exercise) => exercise.options.length < 2 || needsEnglish(exercise))).toEqual([]);
        expect(exercises.map(promptOf).filter((prompt, index, all) => prompt === all[index - 1])).toEqual([]);
        expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
      }),
      { numRuns: 200, seed: 4 },
    );
  });
});

describe('a mix-up', () => {
  it('that has no room to be shown brings its option back when its letter is due', () => {
    const worse = ['c_mem', 'c_lamed', 'c_gimel'].map((takenFor) => ({ skill: 'c_bet', takenFor, slips: 2 }));
    const { steps, exercises } = review({
      due: ['c_resh'],
      mixUps: [{ skill: 'c_dalet', takenFor: 'c_resh' }, ...worse],
    });
    expect(steps.filter(({ kind }) => kind === 'pair')).toHaveLength(3);
    expect([exercises.length, offers(exercises[6], 'c_resh', 'c_dalet')]).toEqual([7, true]);
  });

  it.each([
    ['c_resh', 'c_dalet'],
    ['c_samekh', 'f_mem'],
    ['f_kaf', 'f_nun'],
    ['v_kamatz', 'v_hirik'],
    ['h_l_gimel', 'h_l_zayin'],
  ])('of %s and %s is shown side by side, and then each is asked against the other', (skill, takenFor) => {
    for (const known of [[], everySkill]) {
      const { steps, exercises } = review({ known, mixUps: [{ skill, takenFor }] });
      expect(steps[0]).toMatchObject({ kind: 'pair', skills: [skill, takenFor] });
      expect([offers(exercises[0], skill, takenFor), offers(exercises[1], takenFor, skill)]).toEqual([true, true]);
    }
  });

  it('of any two signs clears by either of its questions, and by none that another sign could answer', () => {
    const signs = everySkill.filter((skill) => /^[cfv]_/.test(skill));
    const pairs = signs.flatMap((skill, index) => signs.slice(0, index).map((takenFor) => ({ skill, takenFor })));
    const cleared = (exercise, mixUps) =>
      mixUpsAfter(course, mixUps, grade(exercise, rightAnswer(exercise)), TODAY).length === 0;
    for (const [seed, pair] of pairs.filter(({ skill, takenFor }) => canTellApart(course, skill, takenFor)).entries()) {
      const { exercises } = review({ known: seed % 2 ? [] : signs, mixUps: [pair] }, seed);
      expect([pair, exercises.map((exercise) => cleared(exercise, [pair]))]).toEqual([pair, [true, true]]);
      const twoWays = { ...exercises[0], options: exercises[0].options.filter(({ slips }) => slips.length !== 1) };
      expect([pair, cleared(twoWays, [pair])]).toEqual([pair, false]);
    }
  });

  it.each([
    ['c_tet', 'c_tav'],
    ['v_kamatz', 'v_holam'],
    ['f_mem', 'c_mem'],
    ['c_bet', 'v_hirik'],
    ['c_bet', 'c_gone'],
  ])('of %s and %s is not asked, as no sound tells them apart', (skill, takenFor) => {
    expect(review({ mixUps: [{ skill, takenFor }] }).steps).toEqual([]);
  });
});

test('every card but a syllable has skills, and each leads back to it', () => {
  const { letters, finalForms, vowels, rules } = course;
  for (const { id } of [...letters, ...finalForms, ...vowels, ...course.words, ...rules])
    expect(new Set(skillsOfCard(course, id).map((skill) => cardOfSkill(course, skill)))).toEqual(new Set([id]));
});
