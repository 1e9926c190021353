import { newRecord, withEnding, withPlace, withoutCredit, withRoundOver } from '../../utils/lesson/lessonProgress';
import type { LessonRecord } from '../../utils/lesson/lessonRecords';
import { cardsAnswered } from '../../utils/review/credit';
import { course } from '../catalogue/course';
import { answerRecorded, learnedSet, quizFinished } from './events';
import { lessonFinished, lessonRestarted, lessonStepReached } from './lessonEvents';
import { table, type TableReducers } from './table';

type Lessons = Record<string, LessonRecord>;

function changed(lessons: Lessons, lessonId: string, change: (record: LessonRecord) => LessonRecord): Lessons {
  return { ...lessons, [lessonId]: change(lessons[lessonId] ?? newRecord(lessonId)) };
}

function withStreaksEnded(lessons: Lessons, cardIds: string[]): Lessons {
  const records = Object.entries(lessons).map(([id, record]) => [id, withoutCredit(record, cardIds)] as const);
  return records.some(([id, record]) => record !== lessons[id]) ? Object.fromEntries(records) : lessons;
}

export const lessonTables: TableReducers<'lessons'> = {
  lessons: table('lessons', (on) => [
    on(lessonStepReached, (lessons, { lessonId, round, place, time }) =>
      changed(lessons, lessonId, (record) => withPlace(record, round, place, time)),
    ),
    on(lessonFinished, (lessons, { lessonId, round, isPass, time }) =>
      changed(lessons, lessonId, (record) => withEnding(record, round, isPass, time)),
    ),
    on(lessonRestarted, (lessons, { lessonId, round }) =>
      changed(lessons, lessonId, (record) => withRoundOver(record, round)),
    ),
    on(answerRecorded, (lessons, { outcome }) =>
      outcome.correct ? lessons : withStreaksEnded(lessons, cardsAnswered(course, outcome)),
    ),
    on(quizFinished, (lessons, { attempt }) => withStreaksEnded(lessons, attempt.missedIds)),
    on(learnedSet, (lessons, { item, learned }) => (learned ? lessons : withStreaksEnded(lessons, [item.itemId]))),
  ]),
};
