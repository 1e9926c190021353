import { audioFiles } from '../../../assets/audioFiles';
import {
  buildable,
  cardOfSkill,
  cardsIn,
  signsIn,
  skillOf,
  soundAlikesIn,
  unmetIn,
} from '../../../tests/support/examiner';
import { expectedScore, GUESSERS, PART_READERS } from '../../../tests/support/guessers';
import { rightOptions } from '../../utils/exercise/exercise';
import { grade } from '../../utils/exercise/grade';
import { skillsTaughtBy, wordsGainedIn } from '../../utils/lesson/lessonScope';
import { looksAlike } from '../../utils/hebrew/lookAlikes';
import { prerequisitesOf } from '../../utils/hebrew/prerequisites';
import { planLesson } from '../../utils/lesson/planLesson';
import { seededRandom } from '../../utils/random';
import { course } from './course';

const SEEDS = Array.from({ length: Number(process.env.LESSON_SEEDS ?? 6) }, (_, index) => index + 1);

/** The whole path with no miss, noting at each step what has been met. */
function playPath(seed) {
  const random = seededRandom(seed);
  let met = new Set();
  return course.lessons.map((lesson) => {
    const steps = planLesson(course, lesson, random).map((step) => {
      if (step.kind === 'meet' || step.kind === 'rule') met = new Set([...met, step.itemId ?? step.ruleId]);
      return { ...step, met, name: `${lesson.id} ${step.id}`, exercise: step.draw?.(random) };
    });
    return { lesson, steps, exercises: steps.flatMap(({ exercise }) => exercise ?? []) };
  });
}

const paths = SEEDS.map(playPath);
const runs = paths.flat();
const asked = runs.flatMap(({ steps }) => steps.filter(({ exercise }) => exercise));
const ofKind = (kind) => asked.map(({ exercise }) => exercise).filter((exercise) => exercise.kind === kind);
const faults = (check) => asked.flatMap((step) => check(step.exercise, step).map((fault) => `${step.name}: ${fault}`));
const wrongOptions = (exercise) => exercise.options.filter((option) => !rightOptions(exercise).includes(option));
const isSign = (id) => !id.startsWith('r_');
const triesOn = (id, exercises) => exercises.filter(({ skills }) => skills.map(cardOfSkill).includes(id)).length;
const wordOf = (id) => course.words.find((word) => word.id === id);

function figure(name, share) {
  if (process.env.FIGURES) process.stdout.write(`${name}: ${(100 * share).toFixed(1)}%\n`);
  return share;
}

describe('the order of a lesson', () => {
  it('starts with Aleph, and shows the first word within 11 taps of a new install', () => {
    for (const [{ steps }] of paths) {
      const before = steps.slice(
        0,
        steps.findIndex(({ kind }) => kind === 'soundOut'),
      );
      expect(steps[0].itemId).toBe('l_aleph');
      expect(before.reduce((taps, { exercise }) => taps + (exercise ? 2 : 1), 1)).toBeLessThanOrEqual(11);
    }
  });

  it('has at most 29 steps with ids of their own, and never three explanations in a row', () => {
    for (const { lesson, steps } of runs) {
      const shape = steps.map(({ kind }) => (kind === 'meet' || kind === 'rule' ? 'E' : '.')).join('');
      expect(`${lesson.id} ${shape}`).toMatch(/ (?!.*EEE).{1,29}$/);
      expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
    }
  });

  it('teaches in the listed order, sounds out each word once it can be read, and ends with the lines', () => {
    for (const { lesson, steps } of runs) {
      const words = steps.filter(({ wordId }) => wordId);
      expect(steps.flatMap(({ itemId, ruleId }) => itemId ?? ruleId ?? [])).toEqual(lesson.teaches);
      expect(words.map(({ wordId }) => wordId).sort()).toEqual([...lesson.wordIds].sort());
      expect(words.flatMap(({ wordId, met }) => prerequisitesOf(wordOf(wordId)).filter((id) => !met.has(id)))).toEqual(
        [],
      );
      expect(steps.slice(steps.length - lesson.lineIds.length).map(({ lineId }) => lineId)).toEqual(lesson.lineIds);
    }
  });

  it('uses each sign at once, after the first lesson', () => {
    for (const { steps } of paths.flatMap((path) => path.slice(1))) {
      for (const [index, { itemId }] of steps.entries())
        if (itemId) expect(steps[index + 1].exercise.skills.map(cardOfSkill)).toContain(itemId);
    }
  });

  it('is the same for one seed, and asks a missed step about the same thing again', () => {
    for (const lesson of course.lessons) {
      const subjects = (optionSeed) =>
        planLesson(course, lesson, seededRandom(7)).map(({ id, draw }) => {
          // A rule and a final are asked through any text that has them, and a sign with no word in any syllable.
          const item = /:[rf]_/.test(id) ? undefined : draw?.(seededRandom(optionSeed)).item;
          return [id, item?.itemType === 'syllable' && !id.includes('syllable') ? undefined : item];
        });
      expect(subjects(1)).toEqual(subjects(2));
    }
  });

  it('follows the course when lessons change places', () => {
    const [first, second, third, fourth, ...rest] = course.lessons;
    const bare = (lesson) => ({ ...lesson, teaches: lesson.teaches.filter(isSign), wordIds: [second.wordIds[0]] });
    const lessons = [first, second, bare(fourth), bare(third), ...rest];
    const met = new Set(lessons.slice(0, 3).flatMap(({ teaches }) => teaches));
    const steps = planLesson({ ...course, lessons }, lessons[2], seededRandom(1));
    const exercises = steps.flatMap(({ draw }) => draw?.(seededRandom(1)) ?? []);
    expect(exercises.length).toBeGreaterThan(8);
    expect(exercises.flatMap((exercise) => unmetIn(exercise, met))).toEqual([]);
  });
});

describe('what a lesson asks', () => {
  it('gives each new sign at least 4 first tries, and brings it back in a later lesson', () => {
    const short = paths.flatMap((path) =>
      path.flatMap(({ lesson, exercises }, index) => {
        const later = path.slice(index + 1).flatMap((run) => run.exercises);
        return lesson.teaches.filter((id) => isSign(id) && (triesOn(id, exercises) < 4 || triesOn(id, later) === 0));
      }),
    );
    expect(short).toEqual([]);
  });

  it('asks every sound, handwriting and rule that it hands to review', () => {
    for (const { lesson, exercises } of runs) {
      const handed = skillsTaughtBy(course, lesson).filter((skill) => !lesson.wordIds.includes(skill));
      expect(exercises.flatMap(({ skills }) => skills)).toEqual(expect.arrayContaining(handed));
      expect([...new Set(handed.map(cardOfSkill))]).toEqual(lesson.teaches);
    }
  });

  it('uses all four exercises, after the first lesson', () => {
    for (const { lesson, exercises } of paths.flatMap((path) => path.slice(1)))
      expect([lesson.id, ...new Set(exercises.map(({ kind }) => kind).sort())]).toEqual([
        lesson.id,
        ...['build', 'hear', 'match', 'read'],
      ]);
  });

  it('counts only signs that the right answer holds', () => {
    const stray = ({ skills, said }) =>
      skills.filter((skill) => /^[cfhv]_/.test(skill) && !cardsIn(said.hebrew).includes(cardOfSkill(skill)));
    expect(faults(stray)).toEqual([]);
  });

  it('makes every word readable in some lesson, and names its own words first', () => {
    const gained = course.lessons.map((lesson) => wordsGainedIn(course, lesson).map(({ id }) => id));
    expect(new Set(gained.flat()).size).toBe(course.words.length);
    for (const [index, { wordIds }] of course.lessons.entries())
      expect(gained[index].slice(0, wordIds.length)).toEqual(wordIds);
  });
});

describe('options', () => {
  it('never come before their signs and rules', () => {
    expect(faults((exercise, { met }) => unmetIn(exercise, met))).toEqual([]);
  });

  it('never sound like the right one or like each other', () => {
    expect(faults(soundAlikesIn)).toEqual([]);
  });

  it('have one right answer, a wrong one, and a clip for all that they say', () => {
    for (const { exercise } of asked) {
      expect(grade(exercise, exercise.rightIds ?? [exercise.rightId]).correct).toBe(true);
      expect(wrongOptions(exercise).length).toBeGreaterThan(0);
      expect(new Set(exercise.options.map(({ id }) => id)).size).toBe(exercise.options.length);
    }
    const clips = ({ said, options }) => [said, ...options.map((option) => option.said)].flatMap(({ clips }) => clips);
    expect(faults((exercise) => clips(exercise).filter((clip) => !(clip in audioFiles)))).toEqual([]);
  });

  it('are spelled as Hebrew is', () => {
    const misspelling =
      /[ךםןףץ][\u05B0-\u05BC]*[א-ת]|[כמנפצ]\u05B0?$|[^אהחע][\u05B1-\u05B3]|[אחער][\u05B0-\u05BB]?\u05BC/;
    const madeUp = (exercise) =>
      exercise.kind === 'hear' ? wrongOptions(exercise).map(({ said }) => said.hebrew) : [];
    const isWrong = (text) => text !== text.normalize('NFC') || (text.length > 3 && misspelling.test(text));
    expect(faults((exercise) => madeUp(exercise).filter(isWrong))).toEqual([]);
  });

  it('never spell the Name, however the tiles are laid', () => {
    const texts = (exercise) =>
      exercise.kind === 'build' ? buildable(exercise) : wrongOptions(exercise).map(({ said }) => said.hebrew);
    const isName = (text) => /יהוה|^יה$|^יי$/.test(text.replace(/[^א-ת]/g, ''));
    expect(faults((exercise) => texts(exercise).filter(isName))).toEqual([]);
  });

  it('name exactly the signs in which they differ, and their word', () => {
    // A letter with no sound of its own comes and goes with the vowel before it.
    const sounded = (text) =>
      signsIn(text)
        .filter(({ consonant, vowel }) => vowel !== '' || !'אהי'.includes(consonant))
        .flatMap(({ consonant, vowel }) => [consonant, consonant === 'ך' && vowel === '\u05B0' ? '' : vowel]);
    const nearMisses = ofKind('hear').filter(({ options }) => options.some(({ slips }) => slips[0]?.takenFor));
    expect(nearMisses.length / ofKind('hear').length).toBeGreaterThan(0.95);
    for (const exercise of nearMisses) {
      const right = sounded(exercise.said.hebrew);
      for (const { said, slips } of wrongOptions(exercise)) {
        const differences = sounded(said.hebrew).flatMap((sign, index) =>
          sign === right[index] ? [] : `${skillOf(right[index])} ${skillOf(sign)}`,
        );
        const named = slips.filter(({ takenFor }) => takenFor).map(({ skill, takenFor }) => `${skill} ${takenFor}`);
        expect([said.hebrew, ...named.sort()]).toEqual([said.hebrew, ...differences.sort()]);
        if (exercise.item?.itemType === 'word') expect(slips).toContainEqual({ skill: exercise.item.itemId });
      }
    }
  });

  it('in Read all have pictures, and share no picture or meaning', () => {
    for (const { options } of ofKind('read')) {
      const words = options.map(({ id }) => wordOf(id));
      const meanings = words.flatMap(({ meaning, alsoMeans = [] }) => [
        ...new Set([...meaning.split(' / '), ...alsoMeans]),
      ]);
      expect(new Set(options.flatMap(({ shows }) => shows.picture ?? [])).size).toBe(options.length);
      expect(meanings).toEqual([...new Set(meanings)]);
      expect(options.filter(({ shows }) => shows.hebrew)).toEqual([]);
    }
  });

  it('in Read mostly start alike, and in Match mostly hold a look-alike', () => {
    const share = (exercises, isHard) =>
      exercises.filter((exercise) =>
        wrongOptions(exercise).some(({ said }) => isHard(said.hebrew, exercise.said.hebrew)),
      ).length / exercises.length;
    expect(share(ofKind('read'), (wrong, right) => wrong[0] === right[0])).toBeGreaterThan(0.75);
    expect(share(ofKind('match'), looksAlike)).toBeGreaterThan(0.5);
  });
});

describe('four-option Hear', () => {
  const squares = ofKind('hear').filter(({ options }) => options.length === 4);

  it('is most of Hear', () => {
    expect(figure('four options', squares.length / ofKind('hear').length)).toBeGreaterThan(0.85);
  });

  it.each(Object.keys(PART_READERS))('gives at most 60%% for reading only %s', (name) => {
    expect(figure(name, expectedScore(PART_READERS[name], squares))).toBeLessThanOrEqual(0.6);
  });

  it.each(Object.keys(GUESSERS))('gives at most 35%% for picking the option that is %s', (name) => {
    expect(figure(name, expectedScore(GUESSERS[name], squares))).toBeLessThanOrEqual(0.35);
  });
});
