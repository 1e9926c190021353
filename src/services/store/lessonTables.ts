import { lessonFinished, lessonStepReached } from './lessonEvents';
import { table, type TableReducers } from './table';

export const lessonTables: TableReducers<'lessons'> = {
  lessons: table('lessons', (on) => [
    on(lessonStepReached, (lessons, { lessonId, place }) => ({
      ...lessons,
      [lessonId]: { lessonId, finishedAt: null, ...lessons[lessonId], place },
    })),
    on(lessonFinished, (lessons, { lessonId, time }) => ({
      ...lessons,
      [lessonId]: { ...lessons[lessonId], lessonId, finishedAt: lessons[lessonId]?.finishedAt ?? time, place: null },
    })),
  ]),
};
