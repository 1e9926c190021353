import type { Course, Lesson, Word } from '../course/course';
import { hasExercise } from '../course/skills';
import { knowing, prerequisitesIn, type Known } from '../exercise/known';
import { listedLesson, rowSyllables } from '../exercise/madeUp';
import { utteranceOf } from '../exercise/options';
import { SHVA, signsOfItem } from '../exercise/signs';
import { once } from '../once';
import { newSeed, pick, seededRandom, type Random } from '../random';
import { ExercisePlanner } from './ExercisePlanner';
import { planLastCheck } from './lastCheck';
import { askFirstUse, askRule } from './lessonAsks';
import { planPractice } from './lessonPractice';
import { knownBefore, listedWords } from './lessonScope';
import type { Step } from './step';

/** The finish makes thirty. */
const MOST_STEPS = 29;
/** More would make a lesson with little to teach drag. */
const MOST_PRACTICE = 15;

const isExplanation = (step: Step | undefined): boolean => step?.kind === 'meet' || step?.kind === 'rule';

/** Each sign or rule in turn, with the words that it makes readable and an exercise; then the other listed words. */
function planTeaching(before: Known, lesson: Lesson, planner: ExercisePlanner): Step[] {
  const { course } = before;
  const newSkills = lesson.teaches.flatMap((id) => signsOfItem(course, id)).map(({ skill }) => skill);
  const steps: Step[] = [];
  let comingUp = listedWords(course, lesson);
  let known = before;
  let putOff: (() => Step) | undefined;
  planner.show(...comingUp);

  const soundOut = (words: Word[]): void => {
    comingUp = comingUp.filter((word) => !words.includes(word));
    for (const { id } of words)
      steps.push({ id: `word:${id}`, kind: 'soundOut', wordId: id, printed: lesson.printedAs?.[id] });
  };
  // Until a newcomer has read a word, exercises only break up the explanations.
  const isHurried = (): boolean => before.ids.size === 0 && !steps.some(({ kind }) => kind === 'soundOut');
  const lastNeedOf = (word: Word): string | undefined => {
    const needs = prerequisitesIn({ ...word, hebrew: lesson.printedAs?.[word.id] ?? word.hebrew });
    return lesson.teaches.findLast((id) => needs.includes(id));
  };
  const lastNeeds = new Map(comingUp.map((word) => [word, lastNeedOf(word)]));

  for (const id of lesson.teaches) {
    if (putOff && isExplanation(steps.at(-1)) && isExplanation(steps.at(-2))) steps.push(putOff());
    const now = (known = knowing(known, [id]));
    const words = comingUp.filter((word) => lastNeeds.get(word) === id);
    const [sign] = signsOfItem(course, id);
    if (sign) {
      steps.push({ id: `meet:${id}`, kind: 'meet', itemId: id });
      const firstUse = (): Step => planner.step(`ask:${id}`, () => askFirstUse(planner, now, sign, newSkills));
      if (isHurried()) putOff = firstUse;
      // Shva is read only in a word, by the rule that follows it.
      else if (id !== SHVA) steps.push(firstUse());
      soundOut(words);
    } else {
      steps.push({ id: `rule:${id}`, kind: 'rule', ruleId: id });
      soundOut(words);
      const unmet = comingUp;
      // The first lesson's rule brings the first Say.
      if (hasExercise(id))
        steps.push(planner.step(`ask:${id}`, () => askRule(planner, now, id, unmet), before.ids.size === 0));
    }
  }
  soundOut(comingUp);
  return steps;
}

function practiceSteps(known: Known, lesson: Lesson, planner: ExercisePlanner, room: number): Step[] {
  const practice = planner.later(() => planPractice(known, lesson, planner, room));
  // A lesson with too little to ask starts over.
  return Array.from({ length: room }, (_, index) =>
    planner.step(`ask:${index + 1}`, () => practice()[index % practice().length]),
  );
}

function planRow(course: Course, lesson: Lesson, random: Random): Step {
  if (lesson.wordRow) return { id: 'row', kind: 'wordRow', hebrew: lesson.wordRow };
  const syllables = once(() => rowSyllables(course, pick(listedLesson(lesson.id).rows, random)).map(utteranceOf));
  return {
    id: 'row',
    kind: 'row',
    get syllables() {
      return syllables();
    },
  };
}

/**
 * Teaching, practice, a primer's row and the lines, and in the last lesson the last check. An exercise knows only what
 * was met before its own step.
 */
export function planLesson(course: Course, lesson: Lesson, random: Random): Step[] {
  // The parts are worked out in whatever order they are wanted, so each has numbers of its own.
  const ownRandom = (): Random => seededRandom(newSeed(random));
  const before = knownBefore(course, lesson);
  const after = knowing(before, [...lesson.teaches, ...lesson.wordIds]);
  const planner = new ExercisePlanner(ownRandom());
  const teaching = planTeaching(before, lesson, planner);
  const ending = [
    planRow(course, lesson, ownRandom()),
    ...lesson.lineIds.map((id): Step => ({ id: `line:${id}`, kind: 'line', lineId: id })),
    ...(lesson.id === course.lessons.at(-1)?.id ? planLastCheck(after, ownRandom()) : []),
  ];
  const room = Math.min(MOST_PRACTICE, MOST_STEPS - teaching.length - ending.length);
  return [...teaching, ...practiceSteps(after, lesson, planner, room), ...ending];
}
