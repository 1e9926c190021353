import { MARK } from './hebrewText';
import { withoutUnseen } from './tokens';
import { CHANT_MARK, GERESH, SOF_PASUK, VOWEL_MARK } from './spelling';

/** A letter with all that was typed on it, in whatever order. */
export interface TypedLetter {
  letter: string;
  vowels: string[];
  dagesh: boolean;
  /** Shin's or sin's dot, or empty. */
  dot: string;
  /** Meteg and chanting marks. */
  chant: string;
  geresh: boolean;
}

export interface PastedWord {
  letters: TypedLetter[];
  /** It has the single stroke of a word that is cut short. */
  isShortened: boolean;
  /** It has a double stroke before its last letter. */
  isAcronym: boolean;
  /** A maqaf or a hyphen joins it to the next word. */
  isJoined: boolean;
  /** A sof pasuk follows it, or a colon that stands for one, as it does after a meteg or a chanting mark. */
  endsVerse: boolean;
}

const LIGATURES: Record<string, string> = { '\u05EF': 'יי', '\u05F0': 'וו', '\u05F1': 'וי', '\u05F2': 'יי' };
const CLUSTER = /[\u05D0-\u05EA][^\u05D0-\u05EA]*/g;
export const TAKES_GERESH = 'גזצץ';
/** Pointed words that are cut short with a stroke: "and so on". */
const CUT_SHORT = /^ו?(?:כו|גו)$/;
/** The commonest words that a quotation from before the paste could end in. */
const ENDS_IN_TS = /(?:ארץ|עץ)$/;

/** Sin's dot or an upper dot on a bare vav. A Bible's own upper dots come in runs. */
const LOOK_ALIKE_HOLAM = /([^\u05C4])ו[\u05C2\u05C4](?![\u05B0-\u05BC])/g;

/** Plain letters and marks, with ' for every single stroke and " for every double one. */
function plainForm(word: string): string {
  return withoutUnseen(word)
    .normalize('NFKD')
    .replace(/[\u05EF-\u05F2]/g, (ligature) => LIGATURES[ligature] ?? ligature)
    .replace(LOOK_ALIKE_HOLAM, `$1ו${MARK.holam}`)
    .replace(/[‘’\u05F3]/g, "'")
    .replace(/[“”„\u05F4]|''/g, '"');
}

function typedLetter(cluster: string): TypedLetter {
  const [letter = '', ...marks] = new Set(cluster);
  return {
    letter,
    vowels: marks.filter((mark) => VOWEL_MARK.test(mark)),
    dagesh: marks.includes(MARK.dagesh),
    dot: letter === 'ש' ? (marks.find((mark) => mark === MARK.shinDot || mark === MARK.sinDot) ?? '') : '',
    chant: marks.filter((mark) => CHANT_MARK.test(mark)).join(''),
    geresh: marks.includes("'"),
  };
}

export const lettersOnly = (letters: TypedLetter[]): string => letters.map(({ letter }) => letter).join('');

/** Keyboards have no geresh, so an apostrophe after the last letter may stand for one, or may close a quotation. */
function endsInGeresh(word: string, letters: TypedLetter[], isQuoted: boolean): boolean {
  if (/^[^\u05D0-\u05EA]*['‘’]/.test(word)) return false;
  return (
    word.includes(GERESH) ||
    letters.length === 1 ||
    letters.every(({ vowels }) => vowels.length === 0) ||
    (!isQuoted && /[גזצץ]$/.test(lettersOnly(letters)) && !ENDS_IN_TS.test(lettersOnly(letters))) ||
    CUT_SHORT.test(lettersOnly(letters))
  );
}

/** Takes one word token apart. */
export function parseWord(word: string, isQuoted = false): PastedWord {
  const plain = plainForm(word);
  const clusters = plain.match(CLUSTER) ?? [];
  const letters = clusters.map(typedLetter);
  const last = letters.at(-1);
  const isShortened = letters.some(
    (typed) =>
      typed.geresh && !TAKES_GERESH.includes(typed.letter) && (typed !== last || endsInGeresh(word, letters, isQuoted)),
  );
  if (last && TAKES_GERESH.includes(last.letter)) last.geresh &&= endsInGeresh(word, letters, isQuoted);
  return {
    letters,
    isShortened,
    isAcronym: (clusters.at(-2) ?? '').includes('"'),
    isJoined: /[-\u2010\u05BE]$/.test(plain),
    endsVerse: plain.includes(SOF_PASUK) || (plain.includes(':') && CHANT_MARK.test(plain)),
  };
}
