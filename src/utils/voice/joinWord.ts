import { decode } from 'qoa-format';
import { encode } from 'wav-encoder';

import index from '../../../assets/voice/index.json';
import { loudnessOf } from './loudness';
import { fileOf, nameOf, OVERLAP, piecesOf, SAMPLE_RATE, type Piece } from './pieces';

/** The bytes of each file that `pieceFilesOf` names. */
export type PieceFiles = ReadonlyMap<string, Uint8Array>;

export const LEAD_IN = 0.02 * SAMPLE_RATE;
/** Some players stop early, and would cut the last consonant. */
const TAIL = 0.1 * SAMPLE_RATE;

/** Throws if the voice has no such piece, or if its file is missing, cut short or something else. */
export function samplesOf(piece: Piece, files: PieceFiles): Float32Array {
  const [start, end] = (index as Record<string, number[]>)[nameOf(piece)] ?? [];
  const file = files.get(fileOf(piece));
  if (end === undefined || !file) throw new Error(`The voice has no piece "${nameOf(piece)}"`);
  return decode(file.subarray(start, end)).channelData[0];
}

export function overlap(pieces: Float32Array[]): Float32Array {
  const joined = new Float32Array(pieces.reduce((sum, { length }) => sum + length - OVERLAP, OVERLAP));
  let start = 0;
  for (const piece of pieces) {
    for (let at = 0; at < OVERLAP; at += 1) joined[start + at] = (joined[start + at] ?? 0) + (piece[at] ?? 0);
    joined.set(piece.subarray(OVERLAP), start + OVERLAP);
    start += piece.length - OVERLAP;
  }
  return joined;
}

/** Says any word as one sound, as loud as a card's clip. */
export function joinWord(ipa: string, files: PieceFiles): Float32Array {
  const speech = overlap(piecesOf(ipa).map((piece) => samplesOf(piece, files)));
  const { gain } = loudnessOf(speech);
  const word = new Float32Array(LEAD_IN + speech.length + TAIL);
  for (let at = 0; at < speech.length; at += 1) word[LEAD_IN + at] = gain * (speech[at] ?? 0);
  return word;
}

export function wavOf(samples: Float32Array): Uint8Array {
  return new Uint8Array(encode.sync({ sampleRate: SAMPLE_RATE, channelData: [samples] }));
}
