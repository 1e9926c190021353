import { SILENCE, STRESS, type Piece } from '../../src/utils/voice/pieces';
import { CONSONANTS, VOWELS } from './phonemes';

/** A made-up word for the model to say, and the pieces to cut from it. */
export interface Carrier {
  sounds: string[];
  /** Each piece, as the places of its first and last sounds. The silences are at -1 and `sounds.length`. */
  cuts: [first: number, last: number][];
}

const stressed = (vowel: string): string => STRESS + vowel;
const carrier = (sounds: string[], ...cuts: Carrier['cuts']): Carrier => ({ sounds, cuts });

/** An unstressed vowel is said twice over, so that it reaches its own quality whatever its neighbours. */
function syllableCarriers(c: string, v: string): Carrier[] {
  if (c === 'ʔ') {
    return [
      carrier([v, c, stressed(v)], [-1, 0], [0, 1], [1, 2], [2, 3]),
      carrier([stressed(v), c, v], [-1, 0], [0, 1], [1, 2], [2, 3]),
    ];
  }
  const last: Carrier['cuts'] = c === 'h' ? [] : [[4, 6]];
  return [
    carrier([c, v, v, c, stressed(v), c], [-1, 1], [2, 3], [3, 4], ...last),
    carrier([c, stressed(v), c, v, v, c], [-1, 1], [1, 2], [2, 3], ...last),
  ];
}

function glideCarriers(v: string): Carrier[] {
  return [v, stressed(v)].map((first) => carrier(['t', first, 'a', 'χ', 'a'], [1, 2]));
}

function clusterCarriers(c: string): Carrier[] {
  const last: Carrier['cuts'] = c === 'h' ? [] : [[5, 6]];
  return [
    carrier([c, stressed('e'), c, 'e', 'e', c], [-1, 0], ...last),
    ...CONSONANTS.map((next) => carrier(['e', c, next, 'e'], [1, 2])),
  ];
}

/** Between them, these hold every piece once. */
export const CARRIERS: Carrier[] = [
  ...CONSONANTS.flatMap((c) => VOWELS.flatMap((v) => syllableCarriers(c, v))),
  ...VOWELS.filter((v) => v !== 'a').flatMap(glideCarriers),
  ...CONSONANTS.filter((c) => c !== 'ʔ').flatMap(clusterCarriers),
];

export function pieceAt({ sounds }: Carrier, [first, last]: Carrier['cuts'][number]): Piece {
  return [SILENCE, ...sounds, SILENCE].slice(first + 1, last + 2);
}

export const everyPiece = (): Piece[] => CARRIERS.flatMap((one) => one.cuts.map((cut) => pieceAt(one, cut)));
