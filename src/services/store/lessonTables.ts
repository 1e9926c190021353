import { newRecord, withEnding, withPlace, withRoundOver, withWordsShown } from '../../utils/lesson/lessonProgress';
import type { LessonRecord } from '../../utils/lesson/lessonRecords';
import { lessonFinished, lessonRestarted, lessonStepReached } from './lessonEvents';
import { table, type TableReducers } from './table';

type Lessons = Record<string, LessonRecord>;

function changed(lessons: Lessons, lessonId: string, change: (record: LessonRecord) => LessonRecord): Lessons {
  return { ...lessons, [lessonId]: change(lessons[lessonId] ?? newRecord(lessonId)) };
}

export const lessonTables: TableReducers<'lessons'> = {
  lessons: table('lessons', (on) => [
    on(lessonStepReached, (lessons, { lessonId, round, place, shownWords, time }) =>
      changed(lessons, lessonId, (record) => withPlace(withWordsShown(record, shownWords), round, place, time)),
    ),
    on(lessonFinished, (lessons, { lessonId, round, isPass, time }) =>
      changed(lessons, lessonId, (record) => withEnding(record, round, isPass, time)),
    ),
    on(lessonRestarted, (lessons, { lessonId, round }) =>
      changed(lessons, lessonId, (record) => withRoundOver(record, round)),
    ),
  ]),
};
