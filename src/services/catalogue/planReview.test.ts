import * as fc from 'fast-check';
import { cardOfSkill, soundAlikesIn, unmetIn } from '../../../tests/support/examiner';
import { canTellApart } from '../../utils/review/askSkill';
import { grade } from '../../utils/exercise/grade';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { planReview } from '../../utils/review/planReview';
import { seededRandom } from '../../utils/random';
import { course } from './course';

const taughtBy = (lessons) => [...new Set(lessons.flatMap((lesson) => skillsTaughtBy(course, lesson)))];
const everySkill = [...new Set([...taughtBy(course.lessons), ...course.words.map(({ id }) => id)])];
const signSkills = everySkill.filter((skill) => /^[cfhv]_/.test(skill));

function review(needs, seed = 1) {
  const random = seededRandom(seed);
  const steps = planReview(course, { dueSkills: [], missedSkills: [], knownSkills: [], mixUps: [], ...needs }, random);
  return { steps, exercises: steps.flatMap(({ draw }) => draw?.(random) ?? []) };
}

const tests = ({ options }, skill) => options.some(({ slips }) => slips.some((slip) => slip.skill === skill));
const offers = ({ options }, skill, takenFor) =>
  options.some(({ slips }) => slips.some((slip) => slip.skill === skill && slip.takenFor === takenFor));
const borrowedBy = (exercise, known) =>
  new Set(unmetIn(exercise, new Set(known)).map((fault) => fault.split(' ').at(-1)));

describe('a review', () => {
  it('is empty when nothing that the course has is due', () => {
    expect(review({ knownSkills: everySkill, dueSkills: ['w_gone', 'x_later'] }).steps).toEqual([]);
  });

  it('is 12 questions after a year away, weakest first', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(everySkill, { minLength: everySkill.length }), (dueSkills) => {
        const { exercises } = review({ dueSkills, knownSkills: everySkill });
        const firstAsked = dueSkills
          .slice(0, 12)
          .map((skill) => exercises.findIndex(({ skills }) => skills.includes(skill)));
        expect(exercises).toHaveLength(12);
        expect(firstAsked.filter((at, rank) => at < 0 || at > rank)).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });

  it('asks a due consonant and a due vowel in one question', () => {
    const { exercises } = review({ dueSkills: ['c_dalet', 'v_segol'], knownSkills: everySkill });
    expect(exercises.map(({ said }) => said.hebrew)).toEqual(['דֶ']);
  });

  it('finds kamatz weak and bet sound when "bi" is chosen for בָּ', () => {
    const knownSkills = taughtBy(course.lessons.slice(0, 2));
    const [exercise] = review({ dueSkills: ['c_bet', 'v_kamatz'], knownSkills }).exercises;
    const chosen = exercise.options.find(({ said }) => said.reading === 'bi');
    expect(grade(exercise, [chosen.id])).toMatchObject({
      passed: ['c_bet'],
      slips: [{ skill: 'v_kamatz', takenFor: 'v_hirik' }],
    });
  });

  it('asks a word by its meaning, but by sound after a miss', () => {
    const needs = { dueSkills: ['w_toda'], knownSkills: everySkill };
    expect(review(needs).exercises[0].kind).toBe('read');
    expect(review({ ...needs, missedSkills: ['w_toda'] }).exercises[0].kind).toMatch(/hear|build/);
  });

  it('shows pictures on all of a word’s options or on none', () => {
    for (const { id, picture } of course.words) {
      const [{ options }] = review({ dueSkills: [id], knownSkills: everySkill }).exercises;
      expect(options.filter(({ shows }) => shows.picture)).toHaveLength(picture ? 4 : 0);
    }
  });

  it('asks any one due skill fairly and from known signs, at every point of the path', () => {
    for (const count of course.lessons.keys()) {
      const knownSkills = taughtBy(course.lessons.slice(0, count + 1));
      const met = new Set(knownSkills.map(cardOfSkill));
      for (const skill of skillsTaughtBy(course, course.lessons[count])) {
        for (const missedSkills of [[], [skill]]) {
          const { exercises } = review({ dueSkills: [skill], missedSkills, knownSkills }, count);
          expect(exercises.map(({ skills }) => skills)).toEqual([expect.arrayContaining([skill])]);
          expect(exercises[0].options.length).toBeGreaterThan(1);
          expect([...unmetIn(exercises[0], met), ...soundAlikesIn(exercises[0])]).toEqual([]);
        }
      }
    }
  });

  it('tests a skill that is all that the learner has, and borrows few signs to do so', () => {
    for (const skill of everySkill) {
      for (const missedSkills of [[], [skill]]) {
        const [exercise] = review({ dueSkills: [skill], missedSkills, knownSkills: [skill] }).exercises;
        const word = course.words.find(({ id }) => id === skill);
        const borrowed = borrowedBy(exercise, word ? prerequisitesOf(word) : [cardOfSkill(skill)]);
        // A final is heard only in a closed syllable, and a rule only in a word.
        const most = { c: 2, v: 2, h: 1, w: 4, f: 6, r: 12 }[skill[0]];
        expect([skill, tests(exercise, skill), Math.max(borrowed.size, most)]).toEqual([skill, true, most]);
        expect(soundAlikesIn(exercise)).toEqual([]);
      }
    }
  });

  it('copes with any progress', () => {
    const skill = fc.constantFrom(...everySkill);
    const sign = fc.constantFrom(...signSkills);
    const mixUps = fc.uniqueArray(fc.record({ skill: sign, takenFor: sign, slips: fc.integer({ min: 1, max: 3 }) }), {
      selector: (mixUp) => [mixUp.skill, mixUp.takenFor].sort().join(),
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(skill, { minLength: 1 }),
        fc.array(skill),
        mixUps,
        fc.nat(),
        (due, known, mixed, seed) => {
          const needs = {
            dueSkills: due,
            missedSkills: due.slice(0, 3),
            knownSkills: [...due, ...known],
            mixUps: mixed,
          };
          const { steps, exercises } = review(needs, seed);
          expect(exercises.length).toBeLessThanOrEqual(12);
          expect(exercises.flatMap(({ skills }) => skills)).toContain(due[0]);
          expect(exercises.filter(({ options }) => options.length < 2)).toEqual([]);
          expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
        },
      ),
      { numRuns: 200 },
    );
  });
});

describe('a mix-up', () => {
  const mixUp = { skill: 'c_dalet', takenFor: 'c_resh' };

  it('brings its option back when either letter is due', () => {
    for (let seed = 0; seed < 20; seed += 1) {
      const needs = { knownSkills: everySkill, mixUps: [{ ...mixUp, slips: 1 }] };
      const { steps, exercises } = review({ ...needs, dueSkills: ['v_hirik', 'c_dalet', 'c_resh'] }, seed);
      expect(steps.filter(({ kind }) => kind === 'pair')).toEqual([]);
      expect(exercises.some((exercise) => offers(exercise, 'c_dalet', 'c_resh'))).toBe(true);
      expect(exercises.some((exercise) => offers(exercise, 'c_resh', 'c_dalet'))).toBe(true);
    }
  });

  it('is shown side by side after two slips, and then each is asked against the other', () => {
    const pairs = signSkills.flatMap((skill, index) => signSkills.slice(0, index).map((other) => [skill, other]));
    const askable = pairs.filter(([skill, takenFor]) => canTellApart(course, skill, takenFor));
    expect(askable).toEqual(
      expect.arrayContaining([
        ['c_resh', 'c_dalet'],
        ['c_samekh', 'f_mem'],
        ['f_kaf', 'f_nun'],
      ]),
    );
    for (const knownSkills of [[], everySkill]) {
      for (const [skill, takenFor] of askable) {
        const { steps, exercises } = review({ knownSkills, mixUps: [{ skill, takenFor, slips: 2 }] });
        const isAsked = [offers(exercises[0], skill, takenFor), offers(exercises[1], takenFor, skill)];
        expect([steps[0].skills, isAsked]).toEqual([
          [skill, takenFor],
          [true, true],
        ]);
      }
    }
  });

  it.each([
    ['c_tet', 'c_tav'],
    ['v_kamatz', 'v_holam'],
    ['f_mem', 'c_mem'],
    ['c_bet', 'v_hirik'],
    ['c_bet', 'c_gone'],
  ])('of %s and %s is not asked, as no sound tells them apart', (skill, takenFor) => {
    expect(review({ knownSkills: everySkill, mixUps: [{ skill, takenFor, slips: 2 }] }).steps).toEqual([]);
  });
});
