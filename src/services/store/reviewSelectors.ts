import { createSelector } from '@reduxjs/toolkit';
import { daysToNextReview, dueWork, weakSpots } from '../../utils/review/dueWork';
import { strengthened } from '../../utils/review/schedule';
import type { SkillId } from '../../utils/course/skills';
import { studyDay } from '../../utils/progress/studyDays';
import type { Schedule } from '../../utils/review/reviewRecords';
import { findRule } from '../catalogue/catalogue';
import { itemOfSkill } from '../catalogue/skillItems';
import type { RootState } from './store';

const isInCourse = (skill: SkillId): boolean => (itemOfSkill(skill) ?? findRule(skill)) !== undefined;

const selectSchedule = createSelector([(state: RootState) => state.schedule], (schedule): Schedule =>
  Object.fromEntries(Object.entries(schedule).filter(([skill]) => isInCourse(skill))),
);

const selectMixUps = createSelector([(state: RootState) => state.mixUps], (mixUps) =>
  mixUps.filter(({ skill, takenFor }) => isInCourse(skill) && isInCourse(takenFor)),
);

const selectToday = (_: RootState, now: Date): string => studyDay(now);

export const selectDueWork = createSelector([selectSchedule, selectMixUps, selectToday], dueWork);

/** In days from now: zero if something is due, and undefined if nothing is scheduled. */
export const selectNextDue = createSelector([selectSchedule, selectToday], daysToNextReview);

export function selectIsReviewDue(state: RootState, now: Date): boolean {
  return selectNextDue(state, now) === 0;
}

/** What has got stronger since `state.schedule` was `before`. */
export const selectStrongerSkills = createSelector(
  [(_: RootState, before: Schedule) => before, selectSchedule],
  strengthened,
);

export const selectWeakSpots = createSelector([selectSchedule, selectMixUps, selectToday], weakSpots);
