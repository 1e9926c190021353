import type icons from '../../../assets/fonts/icons.json';

export const ITEM_TYPES = ['letter', 'finalForm', 'vowel', 'syllable', 'word'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Anything with a clip. The clip is made from `ipa`. */
export interface Spoken {
  ipa: string;
  audioAsset: string;
}

/** One syllable of a word, as written. The last one keeps any space or punctuation that follows it. */
export interface Tile {
  hebrew: string;
  ipa: string;
  /** Played in turn. */
  clips: string[];
}

/** A word as it stands in a line or in a rule's example, with its maqaf or punctuation. */
export interface WordForm extends Spoken {
  hebrew: string;
  transliteration: string;
  meaning: string;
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
  /** One sentence for its lesson, which names no sign that comes later. */
  intro: string;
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
  /** One sentence for its lesson, which names no sign that comes later. */
  intro: string;
  explanation: string;
  exampleWordId: string;
}

export interface Vowel extends Spoken {
  id: string;
  order: number;
  name: string;
  mark: string;
  soundLabel: string;
  /** One sentence for its lesson, which names no sign that comes later. */
  intro: string;
  explanation: string;
  exampleSyllableIds: string[];
  /** A word that shows what a lone syllable can't, such as a silent shva. */
  exampleWordId?: string;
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
  icon: keyof typeof icons;
}

export interface Word extends WordForm {
  id: string;
  categoryId: string;
  /** The name of an icon in Fluent Emoji Flat. */
  picture?: string;
  note?: string;
  /** Meanings left off the card, which a quiz must not offer as wrong answers. */
  alsoMeans?: string[];
}

export interface Rule {
  id: string;
  title: string;
  /** A little Hebrew that stands for it. */
  emblem: string;
  explanation: string;
  examples: WordForm[];
}

export interface Line {
  id: string;
  hebrew: string;
  transliteration: string;
  meaning: string;
  words: WordForm[];
}

export interface Lesson {
  id: string;
  title: string;
  /** Item and rule ids, in order. */
  teaches: string[];
  wordIds: string[];
  lineIds: string[];
}

export interface Course {
  letters: Letter[];
  finalForms: FinalForm[];
  vowels: Vowel[];
  syllables: Syllable[];
  categories: Category[];
  words: Word[];
  lessons: Lesson[];
  rules: Rule[];
  lines: Line[];
  /** Every syllable sound that has a clip. */
  tiles: Spoken[];
}
