import type { ItemType } from '../../utils/course/course';
import type { QuizQuestion, QuizType } from '../../utils/quiz/quiz';
import { KINDS } from '../exercise/kinds';
import type { StatusLine } from '../exercise/Status';

export const QUIZ_TEXT: Record<QuizType, { title: string; summary: string; pool: string }> = {
  letters: { title: 'Letter recognition', summary: 'See a letter, pick its name', pool: 'letters' },
  sounds: { title: 'Sounds', summary: 'Listen, pick the letter or vowel', pool: 'letters and vowels' },
  syllables: { title: 'Syllables', summary: 'Read a letter with its vowel', pool: 'syllables' },
  finals: { title: 'Final letters', summary: 'Match each to its letter', pool: 'final letters' },
  vocabulary: { title: 'Vocabulary', summary: 'Read a word, pick its meaning', pool: 'words' },
  favorites: { title: 'Favorites', summary: 'Everything that you starred', pool: 'favorites' },
};

const ASKING: Record<ItemType, string> = {
  letter: 'Which letter is this?',
  finalForm: 'Which final letter is this?',
  vowel: 'Which vowel is this?',
  syllable: 'How do you read this?',
  word: 'What does this mean?',
};

function asking(type: QuizType, itemType: ItemType): string {
  if (type === 'sounds') return itemType === 'vowel' ? 'Which vowel do you hear?' : 'Which letter starts this sound?';
  return type === 'finals' ? 'Which letter does this belong to?' : ASKING[itemType];
}

export function instruction(type: QuizType, { kind, item }: QuizQuestion): StatusLine {
  return { text: asking(type, item.itemType), icon: KINDS[kind].icon };
}
