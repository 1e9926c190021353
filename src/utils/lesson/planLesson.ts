import type { Course, Lesson, Word } from '../course/course';
import { shuffled } from '../exercise/choosing';
import { knowing, mayRead, prerequisitesIn, type Known } from '../exercise/known';
import { signsOfItem } from '../exercise/signs';
import { planPractice } from './lessonPractice';
import { ExercisePlanner, type PlannedExercise } from './ExercisePlanner';
import { knownBefore, listedWords } from './lessonScope';
import type { Random } from '../random';
import type { Step } from './step';

/** The finish makes thirty. */
const MOST_STEPS = 29;

const isExplanation = (step: Step | undefined): boolean => step?.kind === 'meet' || step?.kind === 'rule';
const asStep = ({ id, draw }: PlannedExercise): Step => ({ id, kind: 'exercise', draw });
const soundOut = ({ id }: Word): Step => ({ id: `word:${id}`, kind: 'soundOut', wordId: id });

/** Each sign or rule in turn, with the words that it makes readable and an exercise; then the other listed words. */
function planTeaching(before: Known, lesson: Lesson, listed: Word[], questions: ExercisePlanner): Step[] {
  const lastNeedOf = (word: Word): string | undefined =>
    lesson.teaches.findLast((id) => prerequisitesIn(word).includes(id));
  const steps: Step[] = [];
  // Until a newcomer has read a word, exercises only break up the explanations.
  const isHurried = (): boolean => before.ids.size === 0 && !steps.some(({ kind }) => kind === 'soundOut');
  let putOff: (() => PlannedExercise | undefined) | undefined;
  let known = before;
  const ask = (question: PlannedExercise | undefined): void => {
    if (question) steps.push(asStep(question));
  };

  for (const id of lesson.teaches) {
    if (isExplanation(steps.at(-1)) && isExplanation(steps.at(-2))) ask(putOff?.());
    const now = (known = knowing(known, [id]));
    const words = listed.filter((word) => lastNeedOf(word) === id).map(soundOut);
    const [sign] = signsOfItem(now.course, id);
    if (sign) {
      steps.push({ id: `meet:${id}`, kind: 'meet', itemId: id });
      const firstUse = (): PlannedExercise | undefined =>
        questions.syllable(now, sign, lesson.teaches) ?? questions.match(now, id);
      if (isHurried()) putOff = firstUse;
      else ask(firstUse());
      steps.push(...words);
    } else {
      steps.push({ id: `rule:${id}`, kind: 'rule', ruleId: id }, ...words);
      ask(questions.rule(now, id));
    }
  }
  return [...steps, ...listed.filter((word) => lastNeedOf(word) === undefined).map(soundOut)];
}

/** Teaching, practice, then the lines. An exercise knows only what was met before its own step. */
export function planLesson(course: Course, lesson: Lesson, random: Random): Step[] {
  const before = knownBefore(course, lesson);
  const after = knowing(before, lesson.teaches);
  const listed = listedWords(course, lesson);
  const others = course.words.filter((word) => mayRead(after, word) && !listed.includes(word));
  const questions = new ExercisePlanner({ listed: shuffled(listed, random), others: shuffled(others, random) }, random);
  const teaching = planTeaching(before, lesson, listed, questions);
  const lines = lesson.lineIds.map((id): Step => ({ id: `line:${id}`, kind: 'line', lineId: id }));
  const practice = planPractice(after, lesson, questions, MOST_STEPS - teaching.length - lines.length, random);
  return [...teaching, ...practice.map(asStep), ...lines];
}
