import type { Consonant, Vowel } from './phonemes';

/**
 * Loudness in each 25 ms frame of a sound, so its length is the sound's length. The scale is Kokoro's log energy:
 * silence is -10, a closed mouth about -3, a fricative 3 to 5, and a vowel 8.
 */
export type Shape = number[];

/** Three of Kokoro's tokens, whose average is the sound. A mix gives a sound that lies between them. */
export type Blend = string;

export type Place = 'first' | 'middle' | 'last';

export interface Sound {
  blend: Blend;
  voiced: boolean;
  /** Followed by a puff of air at the start of a word. Without it, an English speaker hears p as b. */
  aspirated?: true;
  /** Applied to the waveform, since the model follows the shape's loudness only loosely. */
  gain?: number;
  /** How many frames into its middle shape pieces meet, if not midway. */
  joint?: number;
  /** The sound's shape as the first, a middle or the last sound of an item. */
  first: Shape;
  middle: Shape;
  last: Shape;
}

export const NO_SOUND_LEVEL = -10;
export const ASPIRATION: Blend = 'ʰʰh';

/** Kokoro's plain e, o and u crowd together with their neighbours, so e and o are opened and u is closed. */
export const VOWEL_BLENDS: Record<Vowel, Blend> = { a: 'aaa', e: 'eɛɛ', i: 'iii', o: 'ɔɔɔ', u: 'uuy' };

/** A fully open a draws the stress to itself, and makes a prefix sound like a word of its own. */
export const UNSTRESSED_A: Blend = 'aɐɐ';

export const VOWEL_SOUNDS: Record<'stressed' | 'unstressed', Omit<Sound, 'blend'>> = {
  stressed: {
    voiced: true,
    first: [6, 8, 8.5, 8.6, 8.4, 8.2, 7.7],
    middle: [8, 8.5, 8.6, 8.4, 8.2, 7.7],
    last: [8, 8.5, 8.6, 8.5, 8.4, 8.3, 8.1, 7.8, 7.4, 7, 6.5],
  },
  unstressed: {
    voiced: true,
    // At full strength, an unstressed a is louder than a stressed i or u.
    gain: 0.75,
    first: [6, 7.5, 7.7, 7.7, 7.2],
    middle: [7.4, 7.7, 7.3],
    last: [7.2, 7.7, 7.6, 7.4, 7, 6.6, 6],
  },
};

const RELEASED_STOP: Shape = [1, -3, -4, 2, 4, 3, 1, -2];
/** A longer release turns into a vowel of its own. */
const RELEASED_VOICED_STOP: Shape = [5, 4, 4, 6, 4];

// prettier-ignore
export const CONSONANT_SOUNDS: Record<Consonant, Sound> = {
  b: { blend: 'bbb', voiced: true, first: [4, 4, 4, 5], middle: [4.5, 3.5, 5], last: RELEASED_VOICED_STOP },
  d: { blend: 'ddd', voiced: true, first: [4, 4, 4, 5], middle: [4.5, 3.5, 5], last: RELEASED_VOICED_STOP },
  ɡ: { blend: 'ɡɡɡ', voiced: true, first: [4, 4, 3, 5], middle: [4.5, 3, 5], last: RELEASED_VOICED_STOP },
  p: { blend: 'ppp', voiced: false, joint: 2, aspirated: true, first: [-7, 5, 4], middle: [1, -4, -4, 2, 4], last: RELEASED_STOP },
  t: { blend: 'ttt', voiced: false, joint: 2, first: [-7, 5, 4], middle: [1, -4, -4, 2, 4], last: RELEASED_STOP },
  k: { blend: 'kkk', voiced: false, joint: 2, aspirated: true, first: [-7, 3, 4, 4], middle: [1, -4, -4, 2, 4], last: RELEASED_STOP },
  ts: { blend: 'ʦʣt', voiced: false, joint: 1.25, first: [-7, 1, 5, 5, 5], middle: [-1, -2, 2, 5, 5, 5], last: [-1, -2, 2, 5, 5, 4, 3, -1] },
  f: { blend: 'fff', voiced: false, gain: 1.6, first: [-1, 2, 3, 3, 3, 3], middle: [2, 2, 2, 2, 2], last: [4, 4, 4, 4, 3, 2, 0] },
  s: { blend: 'sss', voiced: false, first: [-1, 3, 5, 5, 5, 5, 5], middle: [5, 5, 5, 5, 5], last: [5, 5, 5, 5, 4, 2, -1] },
  ʃ: { blend: 'ʃʃʃ', voiced: false, first: [0, 4, 6, 6, 6, 6, 6], middle: [6, 6, 6, 6, 6], last: [6, 6, 6, 6, 5, 3, 0] },
  ʒ: { blend: 'ʒʒʒ', voiced: true, first: [3, 5, 6, 6, 6, 6], middle: [6, 6, 6, 6], last: [6, 6, 6, 5, 3, 0] },
  ʧ: { blend: 'ʧʧʧ', voiced: false, joint: 1.25, first: [-7, 1, 6, 6, 6], middle: [-1, -2, 2, 6, 6, 6], last: [-1, -2, 2, 6, 6, 5, 3, -1] },
  ʤ: { blend: 'ʤʤʤ', voiced: true, joint: 1.25, first: [4, 4, 4, 6, 6], middle: [4.5, 3.5, 6, 6], last: [5, 4, 4, 6, 6, 5, 3, 0] },
  // Kokoro has a χ token but never learnt it. Its French ʁ, without voice, is scraped in the same place.
  χ: { blend: 'xʁʁ', voiced: false, gain: 2, first: [-3, 1, 3, 4, 5, 5, 4], middle: [5, 5, 5, 5, 5], last: [5, 5, 5, 5, 5, 4, 3, 0] },
  h: { blend: 'hhh', voiced: true, first: [-3, 1, 4, 5, 6], middle: [7.5, 7.5], last: [4, 2, -1] },
  v: { blend: 'vvv', voiced: true, first: [3, 5, 5, 5, 5], middle: [5.5, 4.5, 5.5], last: [5, 5, 5, 4, 3, 0] },
  z: { blend: 'zzz', voiced: true, first: [3, 5, 6, 6, 6, 6], middle: [6, 6, 6, 6], last: [6, 6, 6, 5, 3, 0] },
  m: { blend: 'mmm', voiced: true, first: [4, 7, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 7, 7, 6, 6] },
  n: { blend: 'nnn', voiced: true, first: [4, 7, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 7, 7, 6, 6] },
  l: { blend: 'lll', voiced: true, first: [4, 7, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 7, 7, 6] },
  j: { blend: 'jjj', voiced: true, first: [4, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 6, 5] },
  // Kokoro's plain ʁ is breathy, and is heard as χ or h. A light roll keeps resh apart from both.
  ʁ: { blend: 'ʁrɾ', voiced: true, first: [2, 6, 7, 6, 7], middle: [7, 6, 7], last: [7, 6, 6, 6, 5] },
  // Kokoro's ʔ is heard as t. A word break with a dip in loudness is nearer.
  ʔ: { blend: '   ', voiced: true, first: [4, 4], middle: [3, 0, 4], last: [4, 1] },
};

/** Shorter shapes for items of several syllables. At the pace of a lone syllable, a word falls apart into two. */
export const BRISK_STRESSED_VOWEL: Record<Place, Shape> = {
  first: [6, 8, 8.5, 8.4, 8.2, 7.7],
  middle: [8, 8.5, 8.6, 8.2, 7.7],
  last: [8, 8.5, 8.6, 8.4, 8.1, 7.6, 7, 6.5],
};

/** A first b, d or ɡ keeps its length: with less voice before the burst, d is heard as t and ɡ as k. */
export const BRISK_CONSONANTS: Partial<Record<Consonant, Partial<Record<Place, Shape>>>> = {
  s: { first: [-1, 5, 5, 5, 5] },
  ʃ: { first: [0, 6, 6, 6, 6] },
  χ: { first: [-3, 4, 5, 5, 4] },
  v: { first: [3, 5, 5] },
  z: { first: [3, 6, 6, 6] },
  m: { first: [4, 7, 7] },
  n: { first: [4, 7, 7] },
  l: { first: [4, 7, 7] },
  j: { first: [4, 7, 7], middle: [7, 7] },
  ʁ: { first: [2, 6, 7] },
};

/** A first h before an unstressed vowel, as in "ha-", is a short breath that swells. A full one is heard as kh. */
export const LIGHT_H: Shape = [6, 7];
