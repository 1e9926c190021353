import { createAction } from '@reduxjs/toolkit';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';
import { now, today } from './clock';

export const lessonStepReached = createAction(
  'lessonStepReached',
  ({ lessonId, ...place }: LessonPlace & { lessonId: string }) => ({
    payload: { lessonId, place, time: now(), day: today() },
  }),
);

export const lessonFinished = createAction('lessonFinished', (lessonId: string) => ({
  payload: { lessonId, time: now(), day: today() },
}));
