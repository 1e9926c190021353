import { MARK } from './hebrewText';

export const HOLAM_MALE = `ו${MARK.holam}`;
export const SHURUK = `ו${MARK.dagesh}`;
export const MAQAF = '\u05BE';
export const SOF_PASUK = '\u05C3';
export const GERESH = '\u05F3';
/** A small circle above a letter. Whatever a book puts on a shva to show that it is said becomes this. */
export const SPOKEN_SHVA = '\u05AF';
/** Rafe, which is never kept from a paste, stands in for what shows that a shva is silent. */
export const SILENT_SHVA = '\u05BF';
export const VOWEL_MARK = /[\u05B0-\u05BB\u05C7]/;
/** Meteg and the chanting marks. */
export const CHANT_MARK = /[\u0591-\u05AF\u05BD]/;

/** A letter with its vowel, which may be a mark or a whole וֹ or וּ. */
export interface Unit {
  /** As printed, with whatever follows it before the next letter. */
  text: string;
  /** The letter with its dagesh, shin's dot or geresh. */
  consonant: string;
  /** Empty where it has none. */
  vowel: string;
}

/** Each keeps its maqaf or punctuation. */
export function printedWords(text: string): string[] {
  return text.match(/[^ \u05BE]+\u05BE?/g) ?? [];
}

/** Keeps only what is read: letters, points and geresh. */
export function withoutExtras(text: string): string {
  return text.replace(/[^\u05B0-\u05BC\u05C1\u05C2\u05C7\u05D0-\u05EA\u05F3]/g, '');
}

/** Cuts one word. */
export function unitsOf(word: string): Unit[] {
  const units: Unit[] = [];
  for (const text of word.match(/[\u05D0-\u05EA][^\u05D0-\u05EA]*/g) ?? []) {
    const pointed = withoutExtras(text);
    const previous = units.at(-1);
    if (previous?.vowel === '' && (pointed === HOLAM_MALE || pointed === SHURUK)) {
      previous.text += text;
      previous.vowel = pointed;
    } else if (!previous && pointed === SHURUK) {
      units.push({ text, consonant: '', vowel: SHURUK });
    } else {
      const vowel = VOWEL_MARK.exec(pointed)?.[0] ?? '';
      units.push({ text, consonant: pointed.replace(vowel, ''), vowel });
    }
  }
  return units;
}

/** A verb such as "they raised him" has the same letters, with a shuruk and the ending "hu" or "ha". */
const VERB_ENDING = /\u05D5\u05BC[\u0591-\u05AF\u05BD]*\u05D4(?=\u05D5\u05BC|\u05B8)/g;

/** Whether its letters hold yod, he, vav, he in a row: the Name, which the app never prints. */
export function spellsTheName(text: string): boolean {
  return /\u05D9\u05D4\u05D5\u05D4/.test(text.replace(VERB_ENDING, ' ').replace(/[^\u05D0-\u05EA ]/g, ''));
}
