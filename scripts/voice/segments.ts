import { isVowel, type Phoneme } from './phonemes';
import { CONSONANT_SOUNDS, VOWEL_BLENDS, VOWEL_SOUNDS, type Blend, type Shape, type Sound } from './sounds';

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

export function placeInTime(phonemes: Phoneme[]): Segment[] {
  let end = LEAD_FRAMES;
  return phonemes.map(({ symbol, stressed }, index) => {
    const place = index === phonemes.length - 1 ? 'last' : index === 0 ? 'first' : 'middle';
    const sound: Sound = isVowel(symbol)
      ? { blend: VOWEL_BLENDS[symbol], ...VOWEL_SOUNDS[stressed ? 'stressed' : 'unstressed'] }
      : CONSONANT_SOUNDS[symbol];
    const aspirated = sound.aspirated === true && place === 'first' && isVowel(phonemes[1]?.symbol ?? '');
    const { blend, voiced, gain = 1, [place]: shape } = sound;
    const start = end;
    end += shape.length;
    return { symbol, stressed, blend, shape, gain, voiced, aspirated, start, end };
  });
}
