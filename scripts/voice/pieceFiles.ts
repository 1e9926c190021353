import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PieceFiles } from '../../src/utils/voice/joinWord';

export const PIECES_FOLDER = join(__dirname, '..', '..', 'assets', 'voice');

export function readPieceFiles(): PieceFiles {
  return new Map(readdirSync(PIECES_FOLDER).map((name) => [name, readFileSync(join(PIECES_FOLDER, name))]));
}
