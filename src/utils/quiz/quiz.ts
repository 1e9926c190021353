import type { ItemType } from '../course/course';
import type { ItemRef } from '../course/courseItem';
import type { ChoiceExercise } from '../exercise/exercise';

export const QUIZ_TYPES = ['letters', 'sounds', 'syllables', 'finals', 'vocabulary', 'favorites'] as const;
export type QuizType = (typeof QUIZ_TYPES)[number];

export const QUIZ_SCOPES = ['all', 'learned'] as const;
export type QuizScope = (typeof QUIZ_SCOPES)[number];

export const QUIZ_LENGTH = 10;
export const MIN_POOL = 4;
export const OPTION_COUNT = 4;
/** How long an answered question stays. */
export const ADVANCE_MS = 800;

export const QUIZ_ITEM_TYPES: Record<QuizType, ItemType[]> = {
  letters: ['letter'],
  sounds: ['letter', 'vowel'],
  syllables: ['syllable'],
  finals: ['finalForm'],
  vocabulary: ['word'],
  favorites: ['letter', 'finalForm', 'vowel', 'syllable', 'word'],
};

/** A quiz asks about one item at a time. */
export type QuizQuestion = ChoiceExercise & { item: ItemRef };
