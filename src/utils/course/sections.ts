import type { ItemType } from './course';

export interface Section {
  id: string;
  itemType: ItemType;
  title: string;
  summary: string;
  /** The Hebrew on its tile. */
  emblem: string;
}

/** In course order. The ids are stored in the Continue pointer. */
export const SECTION_OF: Record<ItemType, Section> = {
  letter: {
    id: 'alphabet',
    itemType: 'letter',
    title: 'Alphabet',
    summary: 'Every letter, in print and by hand',
    emblem: 'א',
  },
  finalForm: {
    id: 'finals',
    itemType: 'finalForm',
    title: 'Final Letters',
    summary: 'Shapes for the end of a word',
    emblem: 'ם',
  },
  vowel: {
    id: 'vowels',
    itemType: 'vowel',
    title: 'Vowels',
    summary: 'The dots and dashes around a letter',
    emblem: '◌ָ',
  },
  syllable: {
    id: 'syllables',
    itemType: 'syllable',
    title: 'Syllables',
    summary: 'A letter and a vowel together',
    emblem: 'בָּ',
  },
  word: { id: 'vocabulary', itemType: 'word', title: 'Vocabulary', summary: 'First words, by topic', emblem: 'לֵב' },
};

export const SECTIONS: Section[] = Object.values(SECTION_OF);

export function findSection(id: string | undefined): Section | undefined {
  return SECTIONS.find((section) => section.id === id);
}
