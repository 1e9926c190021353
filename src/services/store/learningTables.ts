import { itemKey, itemRef } from '../../utils/course/courseItem';
import { skillsOfCard } from '../../utils/course/skills';
import type { Outcome } from '../../utils/exercise/grade';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { newProgress, withAnswers, withLearned, type ItemAnswer } from '../../utils/progress/learning';
import { studyDay } from '../../utils/progress/studyDays';
import type { QuizAttempt } from '../../utils/progress/userData';
import { cardsAnswered, mixUpsAfter, scheduleAfter } from '../../utils/review/credit';
import { withMark, withoutMark, withSkillsMet } from '../../utils/review/schedule';
import { findItem, findLesson } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { answerRecorded, learnedSet, quizFinished, reviewFinished } from './events';
import { lessonFinished } from './lessonEvents';
import { table, type TableReducers } from './table';

/** A quiz counts for the item that it asked, and for no other. */
function quizAnswer({ item, correct }: Outcome): ItemAnswer[] {
  return item ? [{ ...itemRef(item), correct }] : [];
}

function practiceAnswers(outcome: Outcome): ItemAnswer[] {
  const items = cardsAnswered(course, outcome).flatMap((cardId) => findItem(cardId) ?? []);
  return items.map((item) => ({ ...itemRef(item), correct: outcome.correct }));
}

const dayOf = ({ finishedAt }: QuizAttempt): string => studyDay(new Date(finishedAt));

export const learningTables: TableReducers<'progress' | 'schedule' | 'mixUps' | 'practice'> = {
  progress: table('progress', (on) => [
    on(learnedSet, (progress, { item, learned, time }) => ({
      ...progress,
      [itemKey(item)]: withLearned(progress[itemKey(item)] ?? newProgress(item), learned, time),
    })),
    on(answerRecorded, (progress, { outcome, time }) => withAnswers(progress, practiceAnswers(outcome), time)),
    on(quizFinished, (progress, { outcomes, attempt }) =>
      withAnswers(progress, outcomes.flatMap(quizAnswer), attempt.finishedAt),
    ),
  ]),

  schedule: table('schedule', (on) => [
    on(learnedSet, (schedule, { item: { itemId }, learned, day }) =>
      (learned ? withMark : withoutMark)(schedule, itemId, skillsOfCard(course, itemId), day),
    ),
    on(answerRecorded, (schedule, { outcome, day }) => scheduleAfter(course, schedule, outcome, day)),
    on(lessonFinished, (schedule, { lessonId, isPass, day }) => {
      const lesson = findLesson(lessonId);
      return withSkillsMet(schedule, lesson ? skillsTaughtBy(course, lesson) : [], day, isPass);
    }),
    on(quizFinished, (schedule, { outcomes, attempt }) =>
      outcomes.reduce((next, outcome) => scheduleAfter(course, next, outcome, dayOf(attempt)), schedule),
    ),
  ]),

  mixUps: table('mixUps', (on) => [
    on(answerRecorded, (mixUps, { outcome, day }) => mixUpsAfter(course, mixUps, outcome, day)),
    on(quizFinished, (mixUps, { outcomes, attempt }) =>
      outcomes.reduce((next, outcome) => mixUpsAfter(course, next, outcome, dayOf(attempt)), mixUps),
    ),
  ]),

  practice: table('practice', (on) => [
    on(answerRecorded, (practice) => ({ ...practice, answers: practice.answers + 1 })),
    on(reviewFinished, (practice, { day }) => ({ ...practice, reviewedOn: day })),
  ]),
};
