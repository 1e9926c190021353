import type { ItemType } from './course';
import type { ItemRef } from './courseItem';

export const QUIZ_TYPES = ['letters', 'sounds', 'syllables', 'finals', 'vocabulary', 'favorites'] as const;
export type QuizType = (typeof QUIZ_TYPES)[number];

export const QUIZ_SCOPES = ['all', 'learned'] as const;
export type QuizScope = (typeof QUIZ_SCOPES)[number];

export const QUIZ_LENGTH = 10;
export const MIN_POOL = 4;
export const OPTION_COUNT = 4;

export const QUIZ_ITEM_TYPES: Record<QuizType, ItemType[]> = {
  letters: ['letter'],
  sounds: ['letter', 'vowel'],
  syllables: ['syllable'],
  finals: ['finalForm'],
  vocabulary: ['word'],
  favorites: ['letter', 'finalForm', 'vowel', 'syllable', 'word'],
};

export type Prompt = { kind: 'hebrew'; hebrew: string } | { kind: 'sound'; audioAsset: string };

export interface Option {
  itemId: string;
  hebrew?: string;
  label?: string;
}

/** The right option is the one with the question's own `itemId`. */
export interface Question extends ItemRef {
  prompt: Prompt;
  options: Option[];
}

export interface Answer extends ItemRef {
  correct: boolean;
}
