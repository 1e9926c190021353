import { MARK } from './hebrewText';
import { lettersOnly, type PastedWord, type TypedLetter } from './pastedWord';

export interface NameReading {
  /** The syllables of any prefixes and of the word that is said in its place. */
  syllables: string[];
}

/** Prefixes, then the four letters, two or three yods, or he. The letters are escaped, so that no file spells the Name. */
const NAME = /^(ו?[שד]?[בכלמה]?)(\u05D9\u05D4\u05D5\u05D4|\u05D9{2,3}|\u05D4)$/;
const PREFIX_SOUNDS: Record<string, string> = { ו: 'v', ב: 'b', כ: 'k', ל: 'l', ד: 'd', מ: 'm', ש: 'ʃ', ה: 'h' };
const SHORT_NAME_VOWELS: string[] = [MARK.shva, MARK.kamatz, MARK.kamatzKatan, MARK.hatafKamatz];

/** Other points make a word of its own, such as מַה or שֶׂה before a closing quotation mark. */
function isPointedAsPrefix({ letter, vowels, dot }: TypedLetter): boolean {
  const fitting: string[] = 'מש'.includes(letter) ? [MARK.tsere, MARK.segol] : [MARK.patach, MARK.shva];
  return dot !== MARK.sinDot && vowels.every((vowel) => fitting.includes(vowel));
}

function isShortName(name: TypedLetter[], prefixes: TypedLetter[]): boolean {
  const [first] = name;
  if (!first || !prefixes.every(isPointedAsPrefix)) return false;
  if (first.letter === 'ה') return first.geresh && !first.dagesh && first.vowels.length === 0;
  const vowels = name.flatMap((typed) => typed.vowels);
  return lettersOnly(prefixes) !== 'ה' && vowels.every((vowel) => SHORT_NAME_VOWELS.includes(vowel));
}

function prefixSyllable(
  { letter, dagesh, vowels }: TypedLetter,
  isFirst: boolean,
  next: TypedLetter | undefined,
): string {
  if (letter === 'ו' && next && 'במ'.includes(next.letter)) return 'u';
  const isSoft = !dagesh && (!isFirst || vowels.length > 0);
  const consonant = isSoft && letter === 'ב' ? 'v' : isSoft && letter === 'כ' ? 'χ' : PREFIX_SOUNDS[letter];
  return consonant + (letter === 'ה' ? 'a' : 'e');
}

/** How a word is said if it is the Name, in any of the ways that books print it. */
export function readName({ letters }: PastedWord): NameReading | undefined {
  const prefixCount = NAME.exec(lettersOnly(letters))?.[1]?.length;
  if (prefixCount === undefined) return undefined;
  const [prefixes, name] = [letters.slice(0, prefixCount), letters.slice(prefixCount)];
  if (name.length < 4 && !isShortName(name, prefixes)) return undefined;
  const isElohim = name.length === 4 && name[2]?.vowels.includes(MARK.hirik) === true;
  const [opening, ...rest] = isElohim ? ['e', 'lo', 'him'] : ['a', 'do', 'naj'];
  const before = prefixes.map((typed, index) => prefixSyllable(typed, index === 0, prefixes[index + 1]));
  // After ו, ב, כ, ל and ד the aleph falls silent: "ladonay", but "me'adonay".
  const swallowed = /[ובכלד]$/.test(lettersOnly(prefixes)) ? (before.pop() ?? '').slice(0, -1) : '';
  return { syllables: [...before, swallowed + opening, ...rest] };
}
