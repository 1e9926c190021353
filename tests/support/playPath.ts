import { course } from '../../src/services/catalogue/course';
import { lookUp } from '../../src/utils/course/buildLines';
import { rightOptions } from '../../src/utils/exercise/exercise';
import { planLesson } from '../../src/utils/lesson/planLesson';
import { seededRandom } from '../../src/utils/random';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.LESSON_SEEDS ?? 6) }, (_, index) => FIRST_SEED + index);

/** The Hebrew that a step shows or plays. */
function textsOf({ exercise, wordId, ruleId, lineId, syllables, hebrew }) {
  if (hebrew) return hebrew.split(' ').map((word) => lookUp(word, course.glossary));
  if (exercise) return [exercise.said, ...exercise.options.map(({ said }) => said)];
  if (wordId) return course.words.filter(({ id }) => id === wordId);
  if (ruleId) return course.rules.find(({ id }) => id === ruleId).examples;
  return lineId ? course.lines.find(({ id }) => id === lineId).words : (syllables ?? []);
}

const bare = (hebrew) => hebrew.replace(/[^\u05B0-\u05BC\u05C1\u05C2א-ת׳ ]/g, '');

/** The whole path with no miss, noting at each step what has been met and what has been shown before it. */
function playPath(seed) {
  const random = seededRandom(seed);
  const firstShown = new Map();
  let met = new Set();
  let count = 0;
  return course.lessons.map((lesson) => {
    const steps = planLesson(course, lesson, random).map((planned) => {
      const at = (count += 1);
      const taught = planned.itemId ?? planned.ruleId ?? planned.wordId;
      if (taught) met = new Set([...met, taught]);
      const step = { ...planned, met, name: `${lesson.id} ${planned.id}`, exercise: planned.draw?.(random) };
      const shown = textsOf(step).flatMap(({ hebrew }) => [bare(hebrew), ...bare(hebrew).split(' ')]);
      for (const hebrew of shown) if (!firstShown.has(hebrew)) firstShown.set(hebrew, at);
      return { ...step, shown, wasShown: (hebrew) => firstShown.get(hebrew) < at };
    });
    return { lesson, steps, exercises: steps.flatMap(({ exercise }) => exercise ?? []) };
  });
}

export const paths = SEEDS.map(playPath);
export const runs = paths.flat();
export const asked = runs.flatMap(({ steps }) => steps.filter(({ exercise }) => exercise));

export const ofKind = (kind) => asked.map(({ exercise }) => exercise).filter((exercise) => exercise.kind === kind);
export const faults = (check) =>
  asked.flatMap((step) => check(step.exercise, step).map((fault) => `${step.name}: ${fault}`));
export const wrongOptions = (exercise) => exercise.options.filter((option) => !rightOptions(exercise).includes(option));
export const wordOf = (id) => course.words.find((word) => word.id === id);
