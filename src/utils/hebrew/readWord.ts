import type { Glossary, Tile } from '../course/course';
import { clipOf, joinedClip, syllableClip } from '../voice/clips';
import { MARK } from './hebrewText';
import { helpLinks } from './helpLinks';
import { markedStress } from './markedStress';
import { withMissingMarks } from './missingMarks';
import { otherReadings, type OtherReading } from './otherReadings';
import { parseWord, type PastedWord, type TypedLetter } from './pastedWord';
import { readByRule } from './readByRule';
import { readAs, type ReadUnit } from './readingRules';
import { spellsTheName, SPOKEN_SHVA, unitsOf, withoutExtras } from './spelling';
import { syllablesOf, wordIpa } from './splitWord';
import { mendPointing, spellingOf } from './standardSpelling';
import { stressByPattern } from './stressPatterns';
import { readName, type NameReading } from './theName';
import { stressFromEnd, transliterate, withStress } from './transliteration';
import { hasGap, LONGEST_WORD, pointingProblem, unread, type UnreadWord } from './unreadWord';
import type { Setting } from './wordSettings';

export interface WordReading {
  source: 'course' | 'rule' | 'name';
  /** With ˈ only where the stress is known. */
  ipa: string;
  transliteration: string;
  /** 1 is the last vowel. Null where no stress is shown, as in a word of one syllable. */
  stressFromEnd: number | null;
  /** In standard spelling, without chanting marks or punctuation. The Name has none. */
  tiles: Tile[];
  clip: string;
  meaning?: string;
  ruleIds: string[];
  otherReadings: OtherReading[];
  /** A vowel that the tiles show, and the text lacks. */
  supplied?: 'holam' | 'vowel';
}

const NO_DOT = /ש(?![^א-ת]*[\u05C1\u05C2])/g;
const NO_DOT_NOTE = 'The ש has no dot here, so it may be “sh” or “s”.';

const said = (ipa: string): Pick<WordReading, 'ipa' | 'transliteration' | 'stressFromEnd' | 'clip'> => ({
  ipa,
  transliteration: transliterate(ipa),
  stressFromEnd: stressFromEnd(ipa),
  clip: joinedClip(ipa),
});

function nameReading({ syllables }: NameReading, word: PastedWord): WordReading {
  const ipa = withStress(syllables, 1);
  const ruleIds = ['r_name', ...helpLinks([], word)];
  return { source: 'name', ...said(ipa), tiles: [], meaning: 'the name of God', ruleIds, otherReadings: [] };
}

function readingOf(units: ReadUnit[], ipa: string, word: PastedWord): WordReading {
  const tiles = syllablesOf(units).map((syllable) => ({
    hebrew: withoutExtras(syllable.hebrew),
    ipa: syllable.ipa,
    clip: syllableClip(syllable.ipa),
  }));
  return { source: 'rule', ...said(ipa), tiles, ruleIds: helpLinks(units, word), otherReadings: [] };
}

/** Counted from the end. */
function stressFromMarks(units: ReadUnit[], word: PastedWord): number | undefined {
  const syllables = syllablesOf(units).map(({ hebrew }) => hebrew);
  const index = markedStress(syllables, word);
  if (index === undefined || syllables.length === 1) return undefined;
  const endsInGlide = units.at(-1)?.rules.some((rule) => rule === 'r_patach_first' || rule === 'r_patach_alone');
  return Math.max(syllables.length - index, endsInGlide ? 2 : 1);
}

/** Undefined if the course lacks the word, or if its marks show it to be another word with the same points. */
function courseReading(spelling: string, word: PastedWord, glossary: Glossary): WordReading | undefined {
  const entry = glossary.get(withoutExtras(spelling).replaceAll(MARK.kamatzKatan, MARK.kamatz));
  const units = entry && readAs(spelling, entry.transliteration)?.flat();
  if (!entry || !units) return undefined;
  const marked = stressFromMarks(units, word);
  const metegSaysA = units.some(
    ({ text, rules }, index) =>
      rules.includes('r_kamatz_o') && text.includes(MARK.meteg) && units[index + 1]?.vowel === MARK.shva,
  );
  const dropsMarkedShva = units.some(({ text, ipa }) => text.includes(SPOKEN_SHVA) && !ipa.endsWith('e'));
  if (metegSaysA || dropsMarkedShva || (marked !== undefined && marked !== stressFromEnd(entry.ipa))) return undefined;
  return { ...readingOf(units, entry.ipa, word), source: 'course', clip: clipOf(entry), meaning: entry.meaning };
}

function ruleReading(spelling: string, word: PastedWord): WordReading | undefined {
  const reading = readByRule(unitsOf(spelling), word.isJoined);
  if (!reading) return undefined;
  const stress = stressFromMarks(reading.units, word) ?? (word.isAcronym ? null : stressByPattern(reading.shape));
  const ipa = wordIpa(reading.units, stress);
  return { ...readingOf(reading.units, ipa, word), otherReadings: otherReadings(reading, stress) };
}

/** The spellings that a word may stand for, the likelier first. A ש with no dot is shin, but for the listed words. */
function spellingsOf(letters: TypedLetter[], lacksHolam: boolean): string[] {
  const dotted = (spelling: string, dot: string): string => spelling.replace(NO_DOT, `ש${dot}`).normalize('NFC');
  const typed = spellingOf(letters);
  const mended = withMissingMarks(typed, lacksHolam);
  // Only sin loses its vowel along with its dot.
  const mayBeShin = letters.some(({ letter, dot, vowels }) => letter === 'ש' && !dot && vowels.length > 0);
  const asShin = mayBeShin ? [withMissingMarks(dotted(typed, MARK.shinDot), lacksHolam)] : [];
  return [...new Set([dotted(mended, MARK.shinDot), dotted(mended, MARK.sinDot), ...asShin])];
}

/** The likelier reading comes first, unless the course has only the other. */
function eitherShin(likelier: WordReading, rarer: WordReading): WordReading {
  const [main, other] =
    rarer.source === 'course' && likelier.source !== 'course' ? [rarer, likelier] : [likelier, rarer];
  const { ipa, transliteration } = other;
  return { ...main, otherReadings: [{ ipa, transliteration, note: NO_DOT_NOTE }, ...main.otherReadings] };
}

const holamCount = (text: string): number => text.replace(/[^\u05B9\u05BA]/g, '').length;
const vowelCount = (text: string): number => unitsOf(text).filter(({ vowel }) => vowel).length;

function suppliedIn(spelling: string, typed: TypedLetter[], mended: TypedLetter[]): WordReading['supplied'] {
  if (holamCount(spelling) > holamCount(spellingOf(typed))) return 'holam';
  return vowelCount(spelling) > vowelCount(spellingOf(mended)) ? 'vowel' : undefined;
}

function readPointed(word: PastedWord, glossary: Glossary, lacksHolam: boolean): WordReading | UnreadWord {
  const letters = mendPointing(word.letters, lacksHolam);
  if (spellsTheName(spellingOf(word.letters)) || spellsTheName(spellingOf(letters))) return unread('holdsTheName');
  const problem = pointingProblem(word.letters, letters, lacksHolam);
  if (problem) return problem;
  const [likelier, rarer] = spellingsOf(letters, lacksHolam).map((spelling) => {
    const reading = hasGap(spelling)
      ? undefined
      : (courseReading(spelling, word, glossary) ?? ruleReading(spelling, word));
    return reading && { ...reading, supplied: suppliedIn(spelling, word.letters, letters) };
  });
  if (!likelier) return unread('tooFewVowels');
  return rarer ? eitherShin(likelier, rarer) : likelier;
}

/** A holam with no vav to stand on, on a vav that may be a plain "v", or on a last vav that may have lost a shuruk. */
const DOUBTFUL_HOLAM = /[^ו]\u05B9|[\u05B4-\u05B8][^א-ת]*ו\u05BC?[\u05B9\u05BA]|\u05B9$/;

/** With little to show that holam is missing, it is supplied only where nothing else is likely. */
function isLikely(withHolam: WordReading | UnreadWord, asTyped: UnreadWord): boolean {
  if (withHolam.source !== 'rule') return withHolam.source === 'course';
  return asTyped.reason !== 'noVowels' && !DOUBTFUL_HOLAM.test(withHolam.tiles.map(({ hebrew }) => hebrew).join(''));
}

/** Reads one word token of any text: as the course reads it if it can, and otherwise by rule. */
export function readWord(token: string, glossary: Glossary, setting: Setting = {}): WordReading | UnreadWord {
  if (token.length > LONGEST_WORD) return unread('tooLong');
  const word = parseWord(token, setting.isQuoted);
  const name = readName(word);
  if (name) return nameReading(name, word);
  if (word.isShortened || (word.isAcronym && hasGap(spellingOf(word.letters)))) return unread('abbreviation');
  const reading = readPointed(word, glossary, setting.holam === 'lacking');
  if (setting.holam !== 'perhapsLacking' || reading.source !== 'unread') return reading;
  const withHolam = readPointed(word, glossary, true);
  return isLikely(withHolam, reading) ? withHolam : reading;
}
