import { clusters, MARK } from './hebrewText';

/** What a learner needs, beyond the letter and vowel cards, to read a word. */
export type ReadingRule =
  'plainDagesh' | 'silentShva' | 'spokenShva' | 'silentHe' | 'silentLetter' | 'silentYod' | 'kamatzAsO' | 'patachFirst';

export interface RuleUse {
  rule: ReadingRule;
  /** The letter, with its marks, that the rule is about. */
  cluster: string;
}

interface Reading {
  sound: string;
  rules: ReadingRule[];
}

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  א: '', ב: 'v', ג: 'g', ד: 'd', ה: 'h', ו: 'v', ז: 'z', ח: 'kh', ט: 't', י: 'y', כ: 'kh', ך: 'kh', ל: 'l', מ: 'm',
  ם: 'm', נ: 'n', ן: 'n', ס: 's', ע: '', פ: 'f', ף: 'f', צ: 'ts', ץ: 'ts', ק: 'k', ר: 'r', ת: 't',
};
const WITH_DAGESH: Record<string, string> = { ב: 'b', כ: 'k', פ: 'p' };
const SHIN_DOTS: Record<string, string> = { '\u05C1': 'sh', '\u05C2': 's' };
/** The sounds of the marks from shva (U+05B0) to kubutz (U+05BB), in code order. */
const VOWEL_SOUNDS = 'eeaoieeaaoou';

const reading = (sound: string, ...rules: ReadingRule[]): Reading => ({ sound, rules });
const vowelMark = (cluster: string): string | undefined => /[\u05B0-\u05BB]/.exec(cluster)?.[0];

function consonantReading(cluster: string): Reading {
  const letter = cluster.charAt(0);
  const plain = CONSONANTS[letter] ?? SHIN_DOTS[cluster.slice(-1)] ?? '?';
  if (!cluster.includes(MARK.dagesh)) return reading(plain);
  const hard = WITH_DAGESH[letter];
  return hard ? reading(hard) : reading(plain, 'plainDagesh');
}

function vowelReadings(mark: string | undefined): Reading[] {
  if (!mark) return [reading('')];
  if (mark === MARK.shva) return [reading('', 'silentShva'), reading('e', 'spokenShva')];
  if (mark === MARK.kamatz) return [reading('a'), reading('o', 'kamatzAsO')];
  return [reading(VOWEL_SOUNDS.charAt(mark.charCodeAt(0) - MARK.shva.charCodeAt(0)))];
}

/** Every way that Modern Hebrew reads one cluster. Shva and kamatz have two, which spelling alone can't settle. */
function clusterReadings(cluster: string, previous: string | undefined, isLast: boolean): Reading[] {
  const previousMark = previous && vowelMark(previous);
  const followsBareLetter = previous !== undefined && !previousMark;
  if (cluster === `ו${MARK.holam}` && followsBareLetter) return [reading('o')];
  if (cluster === `ו${MARK.dagesh}` && followsBareLetter) return [reading('u')];
  if (cluster === 'י' && previousMark === MARK.hirik) return [reading('', 'silentYod')];
  if (cluster === 'י' && previousMark === MARK.tsere) return [reading('', 'silentYod'), reading('y')];
  if (cluster === 'ה' && isLast) return [reading('', 'silentHe')];
  if ((cluster === 'א' || cluster === 'ע') && (previousMark || isLast)) return [reading('', 'silentLetter')];
  if (cluster === `ח${MARK.patach}` && isLast && previous) return [reading('akh', 'patachFirst')];

  const consonant = consonantReading(cluster);
  return vowelReadings(vowelMark(cluster)).map((vowel) =>
    reading(consonant.sound + vowel.sound, ...consonant.rules, ...vowel.rules),
  );
}

function match(letters: string[], index: number, sounds: string): RuleUse[] | undefined {
  const cluster = letters[index];
  if (cluster === undefined) return sounds === '' ? [] : undefined;
  for (const { sound, rules } of clusterReadings(cluster, letters[index - 1], index === letters.length - 1)) {
    const rest = sounds.startsWith(sound) && match(letters, index + 1, sounds.slice(sound.length));
    if (rest) return [...rules.map((rule) => ({ rule, cluster })), ...rest];
  }
  return undefined;
}

/** The rules that lead from pointed text to its transliteration, or undefined if the two disagree. */
export function rulesToRead(hebrew: string, transliteration: string): RuleUse[] | undefined {
  const [words, readings] = [hebrew.split(' '), transliteration.replaceAll("'", '').split(' ')];
  const uses = words.map((word, index) => match(clusters(word), 0, readings[index] ?? ''));
  return words.length === readings.length && uses.every((use) => use !== undefined) ? uses.flat() : undefined;
}
