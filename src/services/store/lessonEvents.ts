import { createAction } from '@reduxjs/toolkit';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';
import { now, today } from './clock';

// `round` is the record's round when the run opened.

interface Reached extends LessonPlace {
  lessonId: string;
  round?: number;
}

/** Work in a lesson: an answer, or a step on. Opening one is none. */
export const lessonStepReached = createAction('lessonStepReached', ({ lessonId, round = 0, ...place }: Reached) => ({
  payload: { lessonId, round, place, time: now(), day: today() },
}));

interface Ended {
  round?: number;
  isPass?: boolean;
  /** As in `reviewFinished`. */
  earnedIds?: string[];
}

/** A run has come to its end. Without a pass, the lesson is only tried. */
export const lessonFinished = createAction(
  'lessonFinished',
  (lessonId: string, { round = 0, isPass = true, earnedIds = [] }: Ended = {}) => ({
    payload: { lessonId, round, isPass, earnedIds, time: now(), day: today() },
  }),
);

/** Gives up a half-done run, so that the lesson opens at its start. */
export const lessonRestarted = createAction<{ lessonId: string; round: number }>('lessonRestarted');
