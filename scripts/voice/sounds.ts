import type { Consonant, Vowel } from './phonemes';

/**
 * Loudness in each 25 ms frame of a sound, so its length is the sound's length. The scale is Kokoro's log energy:
 * silence is -10, a closed mouth about -3, a fricative 3 to 5, and a vowel 8.
 */
export type Shape = number[];

/** Three of Kokoro's tokens, whose average is the sound. A mix gives a sound that lies between them. */
export type Blend = `${string}${string}${string}`;

export interface ConsonantSound {
  blend: Blend;
  voiced: boolean;
  first: Shape;
  middle: Shape;
  last: Shape;
}

export const SILENCE = -10;

export const VOWEL_BLENDS: Record<Vowel, Blend> = { a: 'aaa', e: 'eɛɛ', i: 'iii', o: 'ooɔ', u: 'uuu' };

export const VOWEL_SHAPES = {
  stressed: { middle: [8, 8.5, 8.6, 8.4, 8.2, 7.7], last: [8, 8.5, 8.6, 8.5, 8.4, 8.2, 7.8, 6.8, 5, 2] },
  unstressed: { middle: [7.2, 7.7, 7.7, 7.2], last: [7.2, 7.7, 7.6, 7, 5.5, 2] },
} satisfies Record<string, Record<string, Shape>>;

// prettier-ignore
export const CONSONANT_SOUNDS: Record<Consonant, ConsonantSound> = {
  b: { blend: 'bbb', voiced: true, first: [4, 4, 4, 5], middle: [4.5, 3.5, 5], last: [5, 3, 3, 4, 0] },
  d: { blend: 'ddd', voiced: true, first: [4, 4, 4, 5], middle: [4.5, 3.5, 5], last: [5, 3, 3, 4, 0] },
  ɡ: { blend: 'ɡɡɡ', voiced: true, first: [4, 4, 3, 5], middle: [4.5, 3, 5], last: [5, 3, 3, 4, 0] },
  p: { blend: 'ppp', voiced: false, first: [-7, 3], middle: [1, -3, -2, 3], last: [2, -3, -4, 0, 2, -3] },
  t: { blend: 'ttt', voiced: false, first: [-6, 4], middle: [1, -3, -2, 3], last: [2, -3, -4, 0, 2, -3] },
  k: { blend: 'kkk', voiced: false, first: [-7, 3, 4], middle: [1, -3, 0, 4], last: [2, -3, -4, 0, 2, -3] },
  ts: { blend: 'ʦʦʦ', voiced: false, first: [-7, 1, 5, 5, 5], middle: [-1, -2, 2, 5, 5, 5], last: [-1, -2, 2, 5, 5, 4, 3, -1] },
  f: { blend: 'fff', voiced: false, first: [3, 3, 3, 3, 3], middle: [3, 3, 3, 3], last: [3, 3, 3, 3, 2, 0, -3] },
  s: { blend: 'sss', voiced: false, first: [4, 5, 5, 5, 5, 5], middle: [5, 5, 5, 5, 5], last: [5, 5, 5, 5, 4, 2, -1] },
  ʃ: { blend: 'ʃʃʃ', voiced: false, first: [5, 6, 6, 6, 6, 6], middle: [6, 6, 6, 6, 6], last: [6, 6, 6, 6, 5, 3, 0] },
  χ: { blend: 'xxʁ', voiced: false, first: [3, 4, 5, 5, 5, 5], middle: [5, 5, 5, 5, 5], last: [5, 5, 5, 4, 4, 2, -1] },
  h: { blend: 'hhh', voiced: false, first: [1, 3, 4, 5], middle: [5, 5, 5], last: [4, 2, -1] },
  v: { blend: 'vvv', voiced: true, first: [5, 5, 5, 5], middle: [5.5, 4.5, 5.5], last: [5, 5, 4, 3, 0] },
  z: { blend: 'zzz', voiced: true, first: [5, 6, 6, 6, 6], middle: [6, 6, 6, 6], last: [6, 6, 6, 5, 3, 0] },
  m: { blend: 'mmm', voiced: true, first: [6, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 6, 4, 1] },
  n: { blend: 'nnn', voiced: true, first: [6, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 7, 6, 4, 1] },
  l: { blend: 'lll', voiced: true, first: [6, 7, 7, 7], middle: [7, 7, 7], last: [7, 7, 6, 4, 1] },
  j: { blend: 'jjj', voiced: true, first: [6, 7, 7, 7], middle: [7, 7, 7], last: [7, 6, 4, 1] },
  ʁ: { blend: 'ʁɾɾ', voiced: true, first: [6, 6, 7], middle: [7, 6, 7], last: [7, 6, 4, 1] },
  // Kokoro learnt ʔ from English, as a kind of t. A word break with a dip in loudness is nearer.
  ʔ: { blend: '   ', voiced: true, first: [4, 4], middle: [4, 4], last: [4, 1] },
};
