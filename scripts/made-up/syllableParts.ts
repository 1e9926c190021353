import type { Course } from '../../src/utils/course/course';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { signsOf, type Sign } from '../../src/utils/exercise/signs';

/** A written syllable, cut at the places where one sign can be swapped for another. */
export interface Parts {
  /** A letter with a silent shva before the onset, as in גְּבִי. */
  lead: string;
  leadSound: string;
  onset: Sign;
  /** The onset has a dagesh that changes no sound. */
  hasPlainDagesh: boolean;
  vowel: Sign;
  vowelSound: string;
  /** What is written after the vowel and before the coda. */
  rest: string;
  /** Empty where `rest` is silent. */
  restSound: string;
  coda?: Sign;
  codaHasShva: boolean;
}

const WRITTEN =
  /^([א-ת]\u05B0[\u05BC\u05C1\u05C2]*)?([א-ת])([\u05B0-\u05BB]?)(\u05BC?)([\u05C1\u05C2]?)(ו[\u05B9\u05BC])?(.*)$/;
const SPOKEN = /^([^aeiou]*)([aeiou])(.*)$/;
const CODA = /^([איע]?)([^\u05B0-\u05C7])(\u05B0?)([\u05C1\u05C2]?)$/;

const OPEN_LETTERS = 'אהויע';

/** Hebrew closes no syllable with these sounds, or spells them there by a rule of its own. */
export const canClose = ({ role, text }: Sign): boolean =>
  role !== 'vowel' && !OPEN_LETTERS.includes(text.charAt(0)) && !text.includes(MARK.dagesh);

/** Undefined for a syllable that is not read letter by letter, such as the end of תַּפּוּחַ. */
export function partsOf(course: Course, { hebrew, ipa }: { hebrew: string; ipa: string }): Parts | undefined {
  const signWritten = (text: string): Sign | undefined => signsOf(course).find((sign) => sign.text === text);
  const [, lead = '', letter = '', mark = '', dagesh = '', dot = '', vav = '', tail = ''] = WRITTEN.exec(hebrew) ?? [];
  const [, opening = '', vowelSound = '', tailSound = ''] = SPOKEN.exec(ipa.replace(/[ʔˈ]/g, '')) ?? [];
  const hard = dagesh ? signWritten(letter + dagesh) : undefined;
  const onset = hard ?? signWritten(letter + dot);
  const vowel = signWritten(mark + vav);
  if (onset?.role !== 'consonant' || hard?.role === 'vowel' || !vowel?.sounds.includes(vowelSound)) return undefined;
  const leadSound = opening.slice(0, opening.length - onset.sound.length);
  if (leadSound + onset.sound !== opening || !lead !== !leadSound) return undefined;

  const start = { lead, leadSound, onset, hasPlainDagesh: dagesh !== '' && !hard, vowel, vowelSound };
  const [, rest = '', codaLetter = '', shva = '', codaDot = ''] = CODA.exec(tail) ?? [];
  const coda = signWritten(codaLetter + codaDot);
  return coda && canClose(coda) && coda.sound === tailSound
    ? { ...start, rest, restSound: '', coda, codaHasShva: shva !== '' }
    : { ...start, rest: tail, restSound: tailSound, codaHasShva: false };
}

export function soundOf({ leadSound, onset, vowelSound, restSound, coda }: Parts): string {
  return leadSound + onset.sound + vowelSound + restSound + (coda?.sound ?? '');
}

export function spellingOf({ lead, onset, hasPlainDagesh, vowel, rest, coda, codaHasShva }: Parts): string {
  const opening = lead + onset.text + (hasPlainDagesh ? MARK.dagesh : '') + vowel.text;
  return (opening + rest + (coda?.text ?? '') + (codaHasShva ? MARK.shva : '')).normalize('NFC');
}
