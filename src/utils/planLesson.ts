import type { Course, Lesson, Word } from './course';
import { shuffled } from './drawing/choosing';
import { canRead, knowing, needsIn } from './drawing/known';
import { signsOfItem } from './drawing/signs';
import { planPractice } from './lessonPractice';
import { LessonQuestions, type Question } from './LessonQuestions';
import { knownBefore, listedWords } from './lessonScope';
import type { Random } from './random';
import type { Step } from './step';

/** The finish makes thirty. */
export const MOST_LESSON_STEPS = 29;

const isExplanation = (step: Step | undefined): boolean => step?.kind === 'meet' || step?.kind === 'rule';
const asStep = ({ id, draw }: Question): Step => ({ id, kind: 'exercise', draw });

/**
 * Each sign or rule in turn, used at once, with each listed word as soon as it can be read; then practice; then the
 * lines. An exercise knows only what was met before its own step.
 */
export function planLesson(course: Course, lesson: Lesson, random: Random): Step[] {
  const listed = listedWords(course, lesson);
  const others = course.words.filter((word) => !listed.includes(word));
  const questions = new LessonQuestions(shuffled(listed, random), shuffled(others, random), random);
  const steps: Step[] = [];
  let known = knownBefore(course, lesson);
  let unread = listed;
  let unaskedRuleIds: string[] = [];
  let lastSignId = [...known.ids].findLast((id) => signsOfItem(course, id).length > 0) ?? '';
  const isFirstLesson = known.ids.size === 0;

  const ask = (question: Question | undefined): boolean => question !== undefined && steps.push(asStep(question)) > 0;
  const askSign = (itemId: string): void => {
    const [sign] = signsOfItem(course, itemId);
    if (sign) ask(questions.syllable(known, sign, lesson.teaches) ?? questions.match(known, itemId));
  };
  const soundOut = (words: Word[]): void => {
    unread = unread.filter((word) => !words.includes(word));
    steps.push(...words.map(({ id }): Step => ({ id: `word:${id}`, kind: 'soundOut', wordId: id })));
  };
  const askRule = (ruleId: string): boolean => {
    const rule = course.rules.find(({ id }) => id === ruleId);
    return ask(rule && questions.rule(known, rule));
  };

  for (const id of lesson.teaches) {
    if (isExplanation(steps.at(-1)) && isExplanation(steps.at(-2))) askSign(lastSignId);
    known = knowing(known, [id]);
    // Until a newcomer has read a word, exercises only break up the explanations.
    const isHurried = (): boolean => isFirstLesson && unread.length === listed.length;
    if (signsOfItem(course, id).length > 0) {
      lastSignId = id;
      steps.push({ id: `meet:${id}`, kind: 'meet', itemId: id });
      if (!isHurried()) askSign(id);
    } else {
      unaskedRuleIds.push(id);
      steps.push({ id: `rule:${id}`, kind: 'rule', ruleId: id });
    }
    soundOut(unread.filter((word) => canRead(known, word) && needsIn(word).includes(id)));
    if (!isHurried()) unaskedRuleIds = unaskedRuleIds.filter((ruleId) => !askRule(ruleId));
  }
  soundOut(unread);

  const lines = lesson.lineIds.map((id): Step => ({ id: `line:${id}`, kind: 'line', lineId: id }));
  const practice = planPractice(known, lesson, questions, MOST_LESSON_STEPS - steps.length - lines.length, random);
  return [...steps, ...practice.map(asStep), ...lines];
}
