export const ITEM_TYPES = ['letter', 'finalForm', 'vowel', 'syllable', 'word'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Anything with a clip. The clip is made from `ipa`. */
export interface Spoken {
  ipa: string;
  audioAsset: string;
}

/** One way to read a letter, spoken with the vowel "a". Bet, kaf, pe and shin have two. */
export interface Consonant extends Spoken {
  id: string;
  name: string;
  glyph: string;
  /** Empty for aleph and ayin. */
  phoneme: string;
  transliteration: string;
}

/** A letter's own clip is its name. */
export interface Letter extends Spoken {
  id: string;
  order: number;
  name: string;
  hebrewName: string;
  glyph: string;
  handwrittenAsset: string;
  transliteration: string;
  explanation: string;
  sounds: Consonant[];
  finalFormId?: string;
  /** How its sound often comes out in speech, which a quiz must not offer as a wrong answer. */
  alsoReads?: string;
}

export interface FinalForm extends Spoken {
  id: string;
  baseLetterId: string;
  name: string;
  hebrewName: string;
  glyph: string;
  handwrittenAsset: string;
  transliteration: string;
  explanation: string;
  exampleWordId: string;
}

export interface Vowel extends Spoken {
  id: string;
  order: number;
  name: string;
  mark: string;
  soundLabel: string;
  explanation: string;
  exampleSyllableIds: string[];
  /** A rarer reading, which a quiz must not offer as a wrong answer. */
  alsoReads?: string;
}

export interface Syllable extends Spoken {
  id: string;
  letterId: string;
  consonantId: string;
  vowelId: string;
  text: string;
  transliteration: string;
}

export interface Category {
  id: string;
  order: number;
  title: string;
  icon: string;
}

export interface Word extends Spoken {
  id: string;
  categoryId: string;
  hebrew: string;
  transliteration: string;
  meaning: string;
  note?: string;
  /** Meanings left off the card, which a quiz must not offer as wrong answers. */
  alsoMeans?: string[];
}

export interface Course {
  letters: Letter[];
  finalForms: FinalForm[];
  vowels: Vowel[];
  syllables: Syllable[];
  categories: Category[];
  words: Word[];
}
