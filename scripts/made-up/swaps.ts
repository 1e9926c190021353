import { MARK } from '../../src/utils/hebrew/hebrewText';
import { soundAlike } from '../../src/utils/exercise/fairness';
import { hasVav, type Sign } from '../../src/utils/exercise/signs';
import { canClose, type Parts } from './syllableParts';

export const SLOTS = ['onset', 'vowel', 'coda'] as const;
export type Slot = (typeof SLOTS)[number];

/** Where a syllable stands in its word. */
export interface Position {
  isFirst: boolean;
  isLast: boolean;
  /** The next letter has a dagesh, which closes this syllable too. */
  isBeforeDagesh: boolean;
}

const FINAL_FORMS_OF = 'כמנפצ';
const TAKE_NO_DAGESH = 'אהוחער';
export const SOFT = ['ב', 'כ', 'פ'];
/** Before another consonant, speech turns each of a pair into the other: סָבְתָא is said "safta". */
const VOICING_PAIRS = ['vf', 'ɡk', 'dt', 'zs'];
const SEGOL = '\u05B6';
/** Shva and the hatafs. */
const SHORT_VOWEL = /[\u05B0-\u05B3]/;

/** The silent letters that follow each vowel that a word can end in, after an original that ends in aleph or not. */
const ENDINGS: Record<string, string> = { [MARK.kamatz]: 'ה', [SEGOL]: 'ה', [MARK.hirik]: 'י', וֹ: '', וּ: '' };
const ALEPH_ENDINGS: Record<string, string> = {
  [MARK.kamatz]: 'א',
  [MARK.tsere]: 'א',
  [MARK.holam]: 'א',
  [MARK.hirik]: 'יא',
  וֹ: 'א',
  וּ: 'א',
};

export const isHataf = ({ text }: Sign): boolean => /[\u05B1-\u05B3]/.test(text);
export const takesDageshFirst = ({ text }: Sign): boolean => 'גדת'.includes(text);

function withOnset(parts: Parts, onset: Sign, { isFirst }: Position): Parts | undefined {
  if (onset.role !== 'consonant' || (parts.lead && onset.sounds.includes(''))) return undefined;
  // No word starts soft, but the dot is worth asking about wherever it stands.
  if (isFirst && !parts.lead && SOFT.includes(onset.text) && onset.itemId !== parts.onset.itemId) return undefined;
  // Between vowels a "y" is hardly heard: "mayim" and "ma'im".
  const pair = [onset, parts.onset];
  if (!isFirst && pair.some(({ text }) => text === 'י') && pair.some(({ sounds }) => sounds.includes('')))
    return undefined;
  const keepsDagesh = parts.hasPlainDagesh && ![...TAKE_NO_DAGESH, ...SOFT].includes(onset.text.charAt(0));
  return { ...parts, onset, hasPlainDagesh: isFirst && !parts.lead ? takesDageshFirst(onset) : keepsDagesh };
}

function withVowel(parts: Parts, vowel: Sign, { isLast, isBeforeDagesh }: Position): Parts | undefined {
  if (isHataf(vowel) && isHataf(parts.vowel)) return { ...parts, vowel, vowelSound: vowel.sound };
  if (vowel.role !== 'vowel' || SHORT_VOWEL.test(vowel.text) || !/^(?:ה|י?א?)$/.test(parts.rest)) return undefined;
  if (parts.restSound) return undefined;
  const swapped = { ...parts, vowel, vowelSound: vowel.sound };
  if (isLast && !parts.coda) {
    const rest = (parts.rest.endsWith('א') ? ALEPH_ENDINGS : ENDINGS)[vowel.text];
    return rest === undefined ? undefined : { ...swapped, rest };
  }
  // Inside a word, a closed syllable has a short vowel, and its kamatz would be read "o".
  if ((parts.coda || isBeforeDagesh) && !isLast && (vowel.text === MARK.kamatz || hasVav(vowel))) return undefined;
  return { ...swapped, rest: parts.rest.replace('י', '') };
}

export const canEndWord = (sign: Sign): boolean => canClose(sign) && !FINAL_FORMS_OF.includes(sign.text);

function withCoda(parts: Parts, coda: Sign, { isLast }: Position): Parts | undefined {
  const old = parts.coda?.sound;
  if (old === undefined || !canClose(coda)) return undefined;
  if (isLast) return canEndWord(coda) ? { ...parts, coda, codaHasShva: coda.text === 'ך' } : undefined;
  const isVoicingPair = VOICING_PAIRS.some((pair) => pair === old + coda.sound || pair === coda.sound + old);
  return coda.role === 'final' || isVoicingPair ? undefined : { ...parts, coda };
}

const SWAPS = { onset: withOnset, vowel: withVowel, coda: withCoda };

/** The syllable with another sign in one slot. Undefined if it could sound the same, or Hebrew would not spell it so. */
export function swap(parts: Parts, slot: Slot, sign: Sign, position: Position): Parts | undefined {
  const old = parts[slot];
  return old && !soundAlike(old, sign) ? SWAPS[slot](parts, sign, position) : undefined;
}
