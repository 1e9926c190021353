import { createAction } from '@reduxjs/toolkit';
import { itemRef, type ItemRef } from '../../utils/course/courseItem';
import type { Outcome } from '../../utils/exercise/grade';
import { SECTION_OF } from '../../utils/course/sections';
import type { ContinuePointer, Favorite, QuizAttempt, Settings, Tables } from '../../utils/progress/userData';
import { now, today } from './clock';

// An event carries its own time and the value to set, never a toggle: the saver may replay it on another tab's data.

export const itemViewed = createAction('itemViewed', ({ itemType, itemId }: ItemRef, screen?: 'syllablePractice') => {
  const pointer: ContinuePointer = {
    screen: screen ?? (itemType === 'word' ? 'category' : 'section'),
    section: SECTION_OF[itemType].id,
    itemId,
    updatedAt: now(),
  };
  return { payload: { pointer, day: today() } };
});

export const learnedSet = createAction('learnedSet', (item: ItemRef, learned: boolean) => ({
  payload: { item: itemRef(item), learned, time: now(), day: today() },
}));

export const favoriteSet = createAction('favoriteSet', (item: ItemRef, starred: boolean) => ({
  payload: { item: itemRef(item), starred, time: now(), day: today() },
}));

/** Undoes an unstarring. */
export const favoriteRestored = createAction<{ favorite: Favorite; index: number }>('favoriteRestored');

/** Study that changes nothing else, such as listening. */
export const studied = createAction('studied', () => ({ payload: { day: today() } }));

/** A first try in a lesson or a review. */
export const answerRecorded = createAction('answerRecorded', (outcome: Outcome) => ({
  payload: { outcome, time: now(), day: today() },
}));

/** `earnedIds` are the cards whose three in a row grows by one, as often as each is listed. */
export const reviewFinished = createAction('reviewFinished', (isPass: boolean = true, earnedIds: string[] = []) => ({
  payload: { isPass, earnedIds, time: now(), day: today() },
}));

export const quizFinished = createAction<{
  attempt: QuizAttempt;
  /** Each is cut down to the skills that were met before the quiz. */
  outcomes: Outcome[];
  isNewBest: boolean;
}>('quizFinished');

export const settingsChanged = createAction<Partial<Settings>>('settingsChanged');
export const progressReset = createAction<{ includeFavorites: boolean }>('progressReset');

/** Storage held these, from another browser tab or a second read. */
export const tablesReloaded = createAction<Tables>('tablesReloaded');
