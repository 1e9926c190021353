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

function syllableCarriers(c: string, v: string): Carrier[] {
  if (c === 'ʔ') {
    return [
      carrier([v, c, stressed(v)], [-1, 0], [0, 1], [1, 2], [2, 3]),
      carrier([stressed(v), c, v], [-1, 0], [0, 1], [1, 2], [2, 3]),
    ];
  }
  const last: Carrier['cuts'] = c === 'h' ? [] : [[3, 5]];
  if (process.env.NEUTRAL) {
    const n = process.env.NEUTRAL;
    return [
      carrier([c, v, n, stressed(v), c], [-1, 1], ...last),
      carrier([c, stressed(v), n, v, c], [-1, 1], ...last),
      carrier([n, v, c, stressed(v), n], [1, 2], [2, 3]),
      carrier([n, stressed(v), c, v, n], [1, 2], [2, 3]),
    ];
  }
  return [
    carrier([c, v, c, stressed(v), c], [-1, 1], [1, 2], [2, 3], ...last),
    carrier([c, stressed(v), c, v, c], [-1, 1], [1, 2], [2, 3], ...last),
  ];
}

function glideCarriers(v: string): Carrier[] {
  return [v, stressed(v)].map((first) => carrier(['t', first, 'a', 'χ', 'a'], [1, 2]));
}

function clusterCarriers(c: string): Carrier[] {
  return [
    carrier([c, c === 't' ? 'k' : 't', 'e', 't', stressed('e'), c === 't' ? 's' : 't', c], [-1, 0], [6, 7]),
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
