import { MARK } from './hebrewText';
import { lettersOnly, type PastedWord, type TypedLetter } from './pastedWord';

export interface NameReading {
  /** The syllables of any prefixes and of the word that is said in its place. */
  syllables: string[];
  isElohim: boolean;
}

/** Prefixes, then the four letters, two or three yods, or he. The letters are escaped, so that no file spells the Name. */
const NAME = /^(ו?[שד]?[בכלמה]?)(\u05D9\u05D4\u05D5\u05D4|\u05D9{2,3}|\u05D4)$/;
const PREFIX_SOUNDS: Record<string, string> = { ו: 'v', ב: 'b', כ: 'k', ל: 'l', ד: 'd', מ: 'm', ש: 'ʃ', ה: 'h' };

function isShortName(name: TypedLetter[], prefixes: TypedLetter[]): boolean {
  const [first, ...others] = name;
  // A kamatz before it makes a word of its own, such as מָה at the end of a quotation.
  if (!first || first.dagesh || prefixes.some(({ vowels }) => vowels.includes(MARK.kamatz))) return false;
  if (first.letter === 'ה') return first.geresh && first.vowels.length === 0;
  const vowels = [first, ...others].flatMap((typed) => typed.vowels);
  return lettersOnly(prefixes) !== 'ה' && vowels.every((vowel) => vowel === MARK.shva || vowel === MARK.kamatz);
}

function prefixSyllable({ letter, dagesh, vowels }: TypedLetter, isFirst: boolean, nextLetter = ''): string {
  if (letter === 'ו' && 'במ'.includes(nextLetter || 'none')) return 'u';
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
  const before = prefixes.map((typed, index) => prefixSyllable(typed, index === 0, prefixes[index + 1]?.letter));
  // After ו, ב, כ, ל and ד the aleph falls silent: "ladonay", but "me'adonay".
  const swallowed = /[ובכלד]$/.test(lettersOnly(prefixes)) ? (before.pop() ?? '').slice(0, -1) : '';
  return { syllables: [...before, swallowed + opening, ...rest], isElohim };
}
