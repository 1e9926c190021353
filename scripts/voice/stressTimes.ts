// For the measuring scripts: reads a JSON array of ipa, and prints for each joined word when its stressed vowel is cut.
import { readFileSync } from 'node:fs';

import { LEAD_IN, overlap, samplesOf } from '../../src/utils/voice/joinWord';
import { OVERLAP, piecesOf, SAMPLE_RATE, STRESS } from '../../src/utils/voice/pieces';
import { readPieceFiles } from './pieceFiles';

const files = readPieceFiles();

function secondsToStress(ipa: string): number {
  const pieces = piecesOf(ipa);
  const before = pieces.slice(
    0,
    pieces.findIndex(([first]) => first?.startsWith(STRESS)),
  );
  return (LEAD_IN + overlap(before.map((piece) => samplesOf(piece, files))).length - OVERLAP / 2) / SAMPLE_RATE;
}

const words: string[] = JSON.parse(readFileSync(0, 'utf8'));
console.log(JSON.stringify(words.map(secondsToStress)));
