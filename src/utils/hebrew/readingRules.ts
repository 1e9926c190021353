import { MARK } from './hebrewText';
import { GERESH, HOLAM_MALE, printedWords, SHURUK, spellsTheName, unitsOf, withoutExtras, type Unit } from './spelling';
import { transliterate } from './transliteration';

/** The rules in rules.json that decide how a letter is read. */
export type ReadingRule =
  | 'r_silent_aleph'
  | 'r_closed_syllable'
  | 'r_plain_dagesh'
  | 'r_silent_he'
  | 'r_hirik_yod'
  | 'r_tsere_yod'
  | 'r_ending_ay'
  | 'r_ending_av'
  | 'r_ending_kha'
  | 'r_silent_shva'
  | 'r_first_shva'
  | 'r_spoken_shva'
  | 'r_first_shuruk'
  | 'r_vav_vo'
  | 'r_patach_first'
  | 'r_patach_alone'
  | 'r_kamatz_o'
  | 'r_holam_shin'
  | 'r_geresh'
  | 'r_name';

interface Sound {
  ipa: string;
  rules: ReadingRule[];
}

/** A letter and its vowel, read one way. */
export type ReadUnit = Unit & Sound;

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  א: '', ב: 'v', ג: 'ɡ', ד: 'd', ה: 'h', ו: 'v', ז: 'z', ח: 'χ', ט: 't', י: 'j', כ: 'χ', ך: 'χ', ל: 'l', מ: 'm',
  ם: 'm', נ: 'n', ן: 'n', ס: 's', ע: '', פ: 'f', ף: 'f', צ: 'ts', ץ: 'ts', ק: 'k', ר: 'ʁ', ת: 't',
  'ש\u05C1': 'ʃ', 'ש\u05C2': 's', 'ג׳': 'ʤ', 'ז׳': 'ʒ', 'צ׳': 'ʧ', 'ץ׳': 'ʧ',
};
const WITH_DAGESH: Record<string, string> = { ב: 'b', כ: 'k', ך: 'k', פ: 'p' };
/** The sounds of the marks from shva (U+05B0) to kubutz (U+05BB), in code order. */
const MARK_SOUNDS = 'eeaoieeaaoou';
const DOTTED_HE = `ה${MARK.dagesh}`;
/** How a prayer book writes the Name. */
export const NAME = `י${MARK.shva}י${MARK.kamatz}`;

const sound = (ipa: string, ...rules: ReadingRule[]): Sound => ({ ipa, rules });
const isBare = (unit: Unit | undefined, letter: string): boolean => unit?.consonant === letter && unit.vowel === '';

function consonantSound({ consonant, vowel }: Unit): Sound | undefined {
  const letter = consonant.replace(MARK.dagesh, '');
  const hard = letter === consonant ? undefined : WITH_DAGESH[letter];
  const ipa = hard ?? CONSONANTS[letter];
  if (ipa === undefined) return undefined;
  const rules: ReadingRule[] = [];
  if (letter !== consonant && !hard) rules.push('r_plain_dagesh');
  if (letter.endsWith(GERESH)) rules.push('r_geresh');
  if (letter === 'ך' && vowel === MARK.kamatz) rules.push('r_ending_kha');
  if (letter === 'ו' && [MARK.holam, MARK.holamForVav, HOLAM_MALE, SHURUK].includes(vowel)) rules.push('r_vav_vo');
  return { ipa, rules };
}

function shvaSounds(index: number, count: number): Sound[] {
  if (count === 1) return [sound('e')];
  if (index === count - 1) return [sound('', 'r_silent_shva')];
  return [sound('', index === 0 ? 'r_first_shva' : 'r_silent_shva'), sound('e', 'r_spoken_shva')];
}

function vowelSounds({ consonant, vowel }: Unit, index: number, units: Unit[]): Sound[] {
  const next = units[index + 1];
  switch (vowel) {
    case '':
      // Some books print one dot for a holam and the shin after it.
      if (next?.consonant === `ש${MARK.shinDot}`) return [sound('o', 'r_holam_shin')];
      // Inside a word, a consonant with no vowel takes a shva.
      return next ? [] : [sound('', 'r_closed_syllable')];
    case MARK.shva:
      return shvaSounds(index, units.length);
    case MARK.kamatz:
      return [sound('a'), sound('o', 'r_kamatz_o')];
    case MARK.kamatzKatan:
      return [sound('o', 'r_kamatz_o')];
    case MARK.holam:
      return [
        consonant.startsWith('ש') || next?.consonant.endsWith(MARK.shinDot) ? sound('o', 'r_holam_shin') : sound('o'),
      ];
    case HOLAM_MALE:
      return [sound('o')];
    case SHURUK:
      return [sound('u')];
    default:
      return [sound(MARK_SOUNDS.charAt(vowel.charCodeAt(0) - MARK.shva.charCodeAt(0)))];
  }
}

function bareYodSounds(vowelBefore: string, after: Unit[]): Sound[] {
  if (vowelBefore === MARK.hirik) return [sound('', 'r_hirik_yod')];
  if (vowelBefore === MARK.tsere) return [sound('j', 'r_tsere_yod'), sound('', 'r_tsere_yod')];
  if (vowelBefore === MARK.segol) return [sound('', 'r_tsere_yod')];
  if (vowelBefore === MARK.kamatz && after.length === 1 && isBare(after[0], 'ו')) return [sound('', 'r_ending_av')];
  return after.length === 0 ? [sound('j', 'r_ending_ay')] : [];
}

/** Every way that Modern Hebrew reads one unit, the plainest first. Spelling alone can't settle shva or kamatz. */
export function unitSounds(unit: Unit, index: number, units: Unit[]): Sound[] {
  const previous = units[index - 1];
  const endsWord = previous !== undefined && index === units.length - 1;
  if (unit.consonant === '') return [sound('u', 'r_first_shuruk')];
  if (previous && isBare(unit, 'י')) return bareYodSounds(previous.vowel, units.slice(index + 1));
  if (previous && (isBare(unit, 'א') || isBare(unit, 'ע'))) return [sound('', 'r_silent_aleph')];
  if (endsWord && (isBare(unit, 'ה') || isBare(unit, DOTTED_HE))) return [sound('', 'r_silent_he')];
  // Two words that have grown together keep the first one's silent end: יְפֵהפֶה.
  const followsLongVowel = previous?.vowel === MARK.tsere || previous?.vowel === MARK.kamatz;
  if (followsLongVowel && isBare(unit, 'ה')) return [sound('', 'r_silent_he')];
  if (endsWord && unit.vowel === MARK.patach && ['ח', 'ע', DOTTED_HE].includes(unit.consonant)) {
    return [unit.consonant === 'ח' ? sound('aχ', 'r_patach_first') : sound('a', 'r_patach_alone')];
  }
  const consonant = consonantSound(unit);
  if (!consonant) return [];
  return vowelSounds(unit, index, units).map(({ ipa, rules }) =>
    sound(consonant.ipa + ipa, ...consonant.rules, ...rules),
  );
}

function wordReadings(word: string): ReadUnit[][] {
  if (spellsTheName(word)) return [];
  if (withoutExtras(word) === NAME) return [[{ text: word, consonant: 'י', vowel: '', ...sound('adoˈnaj', 'r_name') }]];
  return unitsOf(word).reduce<ReadUnit[][]>(
    (readings, unit, index, units) => {
      const sounds = unitSounds(unit, index, units);
      return readings.flatMap((reading) => sounds.map((next) => [...reading, { ...unit, ...next }]));
    },
    [[]],
  );
}

const spell = (reading: ReadUnit[]): string => transliterate(reading.map(({ ipa }) => ipa).join(''));

/** How each word of a pointed text leads to its transliteration, or undefined if the two disagree. */
export function readAs(hebrew: string, transliteration: string): ReadUnit[][] | undefined {
  const [words, spellings] = [printedWords(hebrew), transliteration.split(' ')];
  const readings = words.map((word, index) =>
    wordReadings(word).find((reading) => spell(reading) === spellings[index]),
  );
  return words.length === spellings.length && readings.every((reading) => reading !== undefined) ? readings : undefined;
}

/** For text whose transliteration is known to fit; a test checks that of all the content. */
export function mustReadAs(hebrew: string, transliteration: string): ReadUnit[][] {
  const readings = readAs(hebrew, transliteration);
  if (!readings) throw new Error(`${hebrew} can't be read "${transliteration}".`);
  return readings;
}
