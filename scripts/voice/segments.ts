import { isVowel, type Phoneme } from './phonemes';
import {
  BRISK_CONSONANTS,
  BRISK_STRESSED_VOWEL,
  CONSONANT_SOUNDS,
  LIGHT_H,
  UNSTRESSED_A,
  VOWEL_BLENDS,
  VOWEL_SOUNDS,
  type Blend,
  type Shape,
  type Sound,
} from './sounds';

/** A phoneme with its sound and its place in time, in 25 ms frames. */
export interface Segment extends Phoneme {
  blend: Blend;
  shape: Shape;
  gain: number;
  voiced: boolean;
  aspirated: boolean;
  start: number;
  end: number;
}

/** The silence that the model is given before the first sound. */
export const LEAD_FRAMES = 4;

function soundOf({ symbol, stressed }: Phoneme, next: Phoneme | undefined, isBrisk: boolean): Sound {
  if (isVowel(symbol)) {
    if (!stressed) return { ...VOWEL_SOUNDS.unstressed, blend: symbol === 'a' ? UNSTRESSED_A : VOWEL_BLENDS[symbol] };
    return { ...VOWEL_SOUNDS.stressed, blend: VOWEL_BLENDS[symbol], ...(isBrisk && BRISK_STRESSED_VOWEL) };
  }
  if (isBrisk && symbol === 'h' && !next?.stressed) return { ...CONSONANT_SOUNDS.h, first: LIGHT_H };
  return { ...CONSONANT_SOUNDS[symbol], ...(isBrisk && BRISK_CONSONANTS[symbol]) };
}

export function placeInTime(phonemes: Phoneme[]): Segment[] {
  const isBrisk = phonemes.filter(({ symbol }) => isVowel(symbol)).length > 1;
  let end = LEAD_FRAMES;
  return phonemes.map((phoneme, index) => {
    const place = index === phonemes.length - 1 ? 'last' : index === 0 ? 'first' : 'middle';
    const sound = soundOf(phoneme, phonemes[index + 1], isBrisk);
    const aspirated = sound.aspirated === true && place === 'first' && isVowel(phonemes[1]?.symbol ?? '');
    const { blend, voiced, gain = 1, [place]: shape } = sound;
    const start = end;
    end += shape.length;
    return { ...phoneme, blend, shape, gain, voiced, aspirated, start, end };
  });
}

/** The frame at which pieces meet in a sound: early in a vowel, in the closure of a stop, and otherwise midway. */
export function jointOf({ symbol, stressed, start, end }: Segment): number {
  if (isVowel(symbol)) return start === LEAD_FRAMES ? start + 2.5 : start + (stressed ? 1.75 : 1.5);
  const { middle, joint = middle.length / 2 } = soundOf({ symbol, stressed }, undefined, true);
  // A first consonant has a length of its own, but ends as a middle one does.
  return start === LEAD_FRAMES ? end - (middle.length - joint) : start + joint;
}
