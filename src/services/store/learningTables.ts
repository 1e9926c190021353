import type { ItemRef } from '../../utils/course/courseItem';
import { skillsOfCard } from '../../utils/course/skills';
import { skillsTaughtBy } from '../../utils/lesson/lessonScope';
import { withAnswer, withEach, withLearned, withStreak, withTry } from '../../utils/progress/learning';
import { studyDay } from '../../utils/progress/studyDays';
import type { QuizAttempt, Tables } from '../../utils/progress/userData';
import { cardsAnswered, mixUpsAfter, scheduleAfter } from '../../utils/review/credit';
import { withMark, withoutMark, withSkillsMet } from '../../utils/review/schedule';
import { findItem, findLesson, findText } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { answerRecorded, itemViewed, learnedSet, quizFinished, reviewFinished } from './events';
import { lessonFinished } from './lessonEvents';
import { table, type TableReducers } from './table';
import { ownTextSaved, textPlaceReached } from './textTables';

const itemsOf = (cardIds: string[]): ItemRef[] => cardIds.flatMap((cardId) => findItem(cardId) ?? []);

function withEarned(
  progress: Tables['progress'],
  { isPass, earnedIds, time }: { isPass: boolean; earnedIds: string[]; time: string },
): Tables['progress'] {
  return isPass ? withEach(progress, itemsOf(earnedIds), (record) => withStreak(record, time)) : progress;
}

const dayOf = ({ finishedAt }: QuizAttempt): string => studyDay(new Date(finishedAt));

export const learningTables: TableReducers<'progress' | 'schedule' | 'mixUps' | 'practice'> = {
  progress: table('progress', (on) => [
    on(learnedSet, (progress, { item, learned, time }) =>
      withEach(progress, [item], (record) => withLearned(record, learned, time)),
    ),
    on(answerRecorded, (progress, { outcome }) =>
      withEach(progress, itemsOf(cardsAnswered(course, outcome)), (record) => withTry(record, outcome.correct)),
    ),
    on(lessonFinished, withEarned),
    on(reviewFinished, withEarned),
    // A quiz counts for the item that it asked, and for no other.
    on(quizFinished, (progress, { outcomes, attempt }) =>
      withEach(
        progress,
        outcomes.flatMap(({ item, correct }) => (item ? { ...item, correct } : [])),
        (record, { correct }) => withAnswer(record, correct, attempt.finishedAt),
      ),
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
    on(reviewFinished, (practice, { day, isPass }) => ({ ...practice, reviewedOn: day, wasReviewHard: !isPass })),
    on(itemViewed, (practice, { pointer: { itemId } }) =>
      practice.openedIds?.includes(itemId)
        ? practice
        : { ...practice, openedIds: [...(practice.openedIds ?? []), itemId] },
    ),
    on(ownTextSaved, (practice, { text, was }) => (was ? practice : { ...practice, ownTextId: text.id })),
    on(textPlaceReached, (practice, { textId }) =>
      practice.ownTextId === textId || findText(textId) ? practice : { ...practice, ownTextId: textId },
    ),
  ]),
};
