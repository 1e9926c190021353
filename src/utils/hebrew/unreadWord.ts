import { MARK } from './hebrewText';
import type { TypedLetter } from './pastedWord';
import { unitsOf } from './spelling';

/** In characters, marks included. */
export const LONGEST_WORD = 120;
/** The Bible's longest word has eleven. */
const MOST_LETTERS = 24;

const MESSAGES = {
  noVowels: 'This word has no vowel marks, so its letters don’t show how it sounds.',
  tooFewVowels: 'Some of this word’s vowel marks are missing, so its letters don’t show how it sounds.',
  abbreviation: 'This is an abbreviation or a number. The little strokes show that it isn’t read as it is spelled.',
  unclear: 'This word’s marks don’t fit together. It may have a typing mistake.',
  tooLong: 'This is too long to be one word. Some spaces may be missing.',
  holdsTheName: 'This holds the letters of the name of God, so it isn’t sounded out. Some spaces may be missing.',
};

export interface UnreadWord {
  source: 'unread';
  reason: keyof typeof MESSAGES;
  /** For the learner. */
  message: string;
}

export const unread = (reason: UnreadWord['reason']): UnreadWord => ({
  source: 'unread',
  reason,
  message: MESSAGES[reason],
});

const isPointed = ({ letter, vowels, dagesh }: TypedLetter): boolean => vowels.length > 0 || (letter === 'ו' && dagesh);

/** The course's rules would read some of these, but in a pasted word a vowel left out is far likelier. */
export function hasGap(spelling: string): boolean {
  const units = unitsOf(spelling);
  const [beforeLast, last] = [units.at(-2), units.at(-1)];
  return (
    units[0]?.vowel === '' ||
    units.slice(0, -1).some(({ consonant, vowel }) => vowel === '' && !/^[אהי]$/.test(consonant)) ||
    (beforeLast?.consonant === 'ה' && beforeLast.vowel === '' && last?.vowel === '') ||
    (units.length > 1 && units.every(({ vowel }) => vowel === '' || vowel === MARK.shva)) ||
    (beforeLast?.vowel === MARK.shva && last?.vowel === '' && /[ךהי]/.test(last.consonant))
  );
}

/** What keeps a word from being read without a guess, given its letters as typed and as mended. */
export function pointingProblem(
  typed: TypedLetter[],
  mended: TypedLetter[],
  lacksHolam: boolean,
): UnreadWord | undefined {
  if (typed.length > MOST_LETTERS) return unread('tooLong');
  if (!lacksHolam && !typed.some(isPointed)) return unread('noVowels');
  return mended.some(({ vowels }) => vowels.length > 1) ? unread('unclear') : undefined;
}
