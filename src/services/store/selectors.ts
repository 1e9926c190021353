import { createSelector } from '@reduxjs/toolkit';
import { itemKey, type CourseItem, type ItemRef } from '../../utils/course/courseItem';
import { QUIZ_ITEM_TYPES, type QuizScope, type QuizType } from '../../utils/quiz/quiz';
import { sumAttempts } from '../../utils/quiz/scoring';
import { findItem, itemsByType } from '../catalogue/catalogue';
import type { RootState } from './store';

// Each goes by the catalogue, so saved records with unknown ids are neither shown nor counted.

export function selectIsLearned(state: Pick<RootState, 'progress'>, item: ItemRef): boolean {
  return state.progress[itemKey(item)]?.learned ?? false;
}

const selectLearnedItems = createSelector([(state: RootState) => state.progress], (progress) => {
  const learned = Object.values(progress).filter((record) => record.learned);
  return new Set(learned.map(({ itemId }) => findItem(itemId)));
});

export const selectLearnedCount = createSelector(
  [selectLearnedItems, (_: RootState, items: CourseItem[]) => items],
  (learned, items): number => items.filter((item) => learned.has(item)).length,
);

/** Oldest first. */
export const selectFavoriteItems = createSelector(
  [(state: RootState) => state.favorites],
  (favorites): Set<CourseItem> => new Set(favorites.flatMap(({ itemId }) => findItem(itemId) ?? [])),
);

export function selectIsFavorite(state: RootState, item: CourseItem): boolean {
  return selectFavoriteItems(state).has(item);
}

export const selectQuizTotals = createSelector([(state: RootState) => state.quizAttempts], sumAttempts);

/** In quizzes, and at the first try in lessons and reviews. */
export function selectTotalAnswers(state: RootState): number {
  return selectQuizTotals(state).total + state.practice.answers;
}

export function selectQuizPool(state: RootState, type: QuizType, scope: QuizScope): CourseItem[] {
  const items =
    type === 'favorites'
      ? [...selectFavoriteItems(state)]
      : QUIZ_ITEM_TYPES[type].flatMap<CourseItem>((itemType) => itemsByType[itemType]);
  return scope === 'all' ? items : items.filter((item) => selectIsLearned(state, item));
}
