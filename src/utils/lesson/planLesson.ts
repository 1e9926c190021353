import type { Course, Lesson, Word } from '../course/course';
import { shuffled } from '../exercise/choosing';
import { knowing, prerequisitesIn, type Known } from '../exercise/known';
import { madeUp, rowSyllables } from '../exercise/madeUp';
import { utteranceOf } from '../exercise/options';
import { signsOfItem } from '../exercise/signs';
import { finaleSpots } from '../exercise/spots';
import { pick, type Random } from '../random';
import { ExercisePlanner, type Planned } from './ExercisePlanner';
import { askFirstUse, askRule } from './lessonAsks';
import { planPractice } from './lessonPractice';
import { knownBefore, listedWords } from './lessonScope';
import type { Step } from './step';

/** The finish makes thirty. */
const MOST_STEPS = 29;
/** More would make a lesson with little to teach drag. */
const MOST_PRACTICE = 15;
const FINALE_LENGTH = 12;

const isExplanation = (step: Step | undefined): boolean => step?.kind === 'meet' || step?.kind === 'rule';

/** Each sign or rule in turn, with the words that it makes readable and an exercise; then the other listed words. */
function planTeaching(before: Known, lesson: Lesson, planner: ExercisePlanner): Step[] {
  const { course } = before;
  const newSkills = lesson.teaches.flatMap((id) => signsOfItem(course, id)).map(({ skill }) => skill);
  const steps: Step[] = [];
  let comingUp = listedWords(course, lesson);
  let known = before;
  let putOff: (() => Planned | undefined) | undefined;

  const add = (planned: Planned | undefined): void => {
    if (planned) steps.push(planned);
  };
  const soundOut = (words: Word[]): void => {
    comingUp = comingUp.filter((word) => !words.includes(word));
    planner.show(...words);
    steps.push(...words.map(({ id }): Step => ({ id: `word:${id}`, kind: 'soundOut', wordId: id })));
  };
  // Until a newcomer has read a word, exercises only break up the explanations.
  const isHurried = (): boolean => before.ids.size === 0 && !steps.some(({ kind }) => kind === 'soundOut');
  const lastNeedOf = (word: Word): string | undefined =>
    lesson.teaches.findLast((id) => prerequisitesIn(word).includes(id));

  for (const id of lesson.teaches) {
    if (isExplanation(steps.at(-1)) && isExplanation(steps.at(-2))) add(putOff?.());
    const now = (known = knowing(known, [id]));
    const words = comingUp.filter((word) => lastNeedOf(word) === id);
    const [sign] = signsOfItem(course, id);
    if (sign) {
      steps.push({ id: `meet:${id}`, kind: 'meet', itemId: id });
      const firstUse = (): Planned | undefined => askFirstUse(planner, now, sign, newSkills);
      if (isHurried()) putOff = firstUse;
      else add(firstUse());
      soundOut(words);
    } else {
      steps.push({ id: `rule:${id}`, kind: 'rule', ruleId: id });
      planner.show(...(course.rules.find((rule) => rule.id === id)?.examples ?? []));
      soundOut(words);
      add(askRule(planner, now, id, comingUp));
    }
  }
  soundOut(comingUp);
  return steps;
}

function planRow(course: Course, lesson: Lesson, random: Random): Step {
  const syllables = rowSyllables(course, pick(madeUp.rows[lesson.id] ?? [], random));
  return { id: 'row', kind: 'row', syllables: syllables.map(utteranceOf) };
}

function planFinale(known: Known, random: Random): Step[] {
  const planner = new ExercisePlanner(random);
  return shuffled(finaleSpots(), random)
    .slice(0, FINALE_LENGTH)
    .flatMap((spot) => planner.ask('say', known, [spot], 'finale') ?? [])
    .map((planned, index) => ({ ...planned, id: `finale:${index + 1}`, isFinale: true }));
}

/**
 * Teaching, practice, a primer's row and the lines, and in the last lesson the finale. An exercise knows only what was
 * met before its own step.
 */
export function planLesson(course: Course, lesson: Lesson, random: Random): Step[] {
  const before = knownBefore(course, lesson);
  const after = knowing(before, [...lesson.teaches, ...lesson.wordIds]);
  const planner = new ExercisePlanner(random);
  const teaching = planTeaching(before, lesson, planner);
  const ending = [
    planRow(course, lesson, random),
    ...lesson.lineIds.map((id): Step => ({ id: `line:${id}`, kind: 'line', lineId: id })),
    ...(lesson.id === course.lessons.at(-1)?.id ? planFinale(after, random) : []),
  ];
  const room = Math.min(MOST_PRACTICE, MOST_STEPS - teaching.length - ending.length);
  return [...teaching, ...planPractice(after, lesson, planner, room), ...ending];
}
