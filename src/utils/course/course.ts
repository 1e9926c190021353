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
  clip: string;
}

/** A word as it stands in a line or in a rule's example, with its maqaf or punctuation. */
export interface WordForm {
  hebrew: string;
  ipa: string;
  /** Only a word that has a card has one. */
  audioAsset?: string;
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
  audioAsset: string;
  categoryId: string;
  /** The name of an icon in Fluent Emoji Flat, or of two joined by `_`, the second drawn small in front. */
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
  /** Its everyday spelling without vowels. Only the page of signs has it. */
  unpointed?: string;
}

/** A story's sentences, or on a page of words a group with a heading, where each line is one word. */
export interface Paragraph {
  heading?: string;
  note?: string;
  lines: Line[];
}

/** Asked in Hebrew that the story's reader can read, and answered by picture. */
export interface StoryQuestion {
  prompt: Line;
  /** Each has a picture. Their Hebrew may come later on the path, so it is not for showing. */
  options: Word[];
  answerId: string;
}

export interface CourseText {
  id: string;
  kind: 'story' | 'words';
  title: string;
  afterLessonId: string;
  /** Names in assets/pictures. */
  pictures: string[];
  /** The whole text, with a line break between paragraphs. */
  hebrew: string;
  paragraphs: Paragraph[];
  /** Two for a story, to be asked in turn, since the second may give away the first. None for a page of words. */
  questions: StoryQuestion[];
}

/** Every word and form, by its spelling less punctuation and chanting marks (`withoutExtras`). */
export type Glossary = ReadonlyMap<string, WordForm>;

export interface Lesson {
  id: string;
  title: string;
  /** Item and rule ids, in order. */
  teaches: string[];
  wordIds: string[];
  /** By word id, how a Bible prints it, where the lesson teaches those marks. */
  printedAs?: Record<string, string>;
  /** Six words for the primer's row. Without them, it is syllables. */
  wordRow?: string;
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
  /** In the order of the lessons that they follow. */
  texts: CourseText[];
  glossary: Glossary;
}
