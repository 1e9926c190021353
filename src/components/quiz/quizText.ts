import type { ItemType } from '../../utils/course';
import type { QuizType } from '../../utils/quiz';

export const QUIZ_TEXT: Record<QuizType, { title: string; summary: string }> = {
  letters: { title: 'Letter recognition', summary: 'See a letter, pick its name' },
  sounds: { title: 'Sounds', summary: 'Listen, pick the letter or vowel' },
  syllables: { title: 'Syllables', summary: 'Read a letter with its vowel' },
  finals: { title: 'Final letters', summary: 'Match each to its letter' },
  vocabulary: { title: 'Vocabulary', summary: 'Read a word, pick its meaning' },
  favorites: { title: 'Favorites', summary: 'Everything that you starred' },
};

const ASKING: Record<ItemType, string> = {
  letter: 'Which letter is this?',
  finalForm: 'Which final letter is this?',
  vowel: 'Which vowel is this?',
  syllable: 'How do you read this?',
  word: 'What does this mean?',
};

export function instruction(type: QuizType, itemType: ItemType): string {
  if (type === 'sounds') return itemType === 'vowel' ? 'Which vowel do you hear?' : 'Which letter starts this sound?';
  return type === 'finals' ? 'Which letter does this belong to?' : ASKING[itemType];
}
