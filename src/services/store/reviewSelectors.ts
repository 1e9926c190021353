import { createSelector } from '@reduxjs/toolkit';
import { studyDay } from '../../utils/progress/studyDays';
import { askableRecords, daysToNextReview, dueWork, weakSpots } from '../../utils/review/dueWork';
import { readsDaily } from '../../utils/review/passage';
import { course } from '../catalogue/course';
import type { RootState } from './store';

const selectRecords = createSelector(
  [(state: RootState) => state.schedule, (state: RootState) => state.mixUps],
  (schedule, mixUps) => askableRecords(course, schedule, mixUps),
);

const selectToday = (_: RootState, now: Date): string => studyDay(now);

export const selectDueWork = createSelector([selectRecords, selectToday], dueWork);

/** In days from now: zero if something is due, and undefined if nothing is scheduled. */
export const selectNextDue = createSelector([selectRecords, selectToday], daysToNextReview);

/** The same, for a learner who may also have a passage each day. */
export function selectNextReview(state: RootState, now: Date): number | undefined {
  const days = selectNextDue(state, now);
  return readsDaily(course, state) ? Math.min(days ?? 1, 1) : days;
}

/** "more" and "done" follow today's review, with and without anything left. "none" is a day with nothing to do. */
export type ReviewStatus = 'due' | 'more' | 'done' | 'none';

export function selectReviewStatus(state: RootState, now: Date): ReviewStatus {
  const isDue = selectNextDue(state, now) === 0;
  if (state.practice.reviewedOn === studyDay(now)) return isDue ? 'more' : 'done';
  return isDue || readsDaily(course, state) ? 'due' : 'none';
}

export const selectWeakSpots = createSelector([selectRecords, selectToday], weakSpots);
