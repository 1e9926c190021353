import type { ItemType } from './course';

export interface Section {
  id: string;
  itemType: ItemType;
  title: string;
  /** The Hebrew on its tile. */
  emblem: string;
}

/** In course order. The ids are stored in the Continue pointer. */
export const SECTION_OF: Record<ItemType, Section> = {
  letter: {
    id: 'alphabet',
    itemType: 'letter',
    title: 'Alphabet',
    emblem: 'א',
  },
  finalForm: {
    id: 'finals',
    itemType: 'finalForm',
    title: 'Final Letters',
    emblem: 'ם',
  },
  vowel: {
    id: 'vowels',
    itemType: 'vowel',
    title: 'Vowels',
    emblem: 'אֶ',
  },
  syllable: {
    id: 'syllables',
    itemType: 'syllable',
    title: 'Syllables',
    emblem: 'בָּ',
  },
  word: { id: 'vocabulary', itemType: 'word', title: 'Vocabulary', emblem: 'לֵב' },
};

export const SECTIONS: Section[] = Object.values(SECTION_OF);

export function findSection(id: string | undefined): Section | undefined {
  return SECTIONS.find((section) => section.id === id);
}
