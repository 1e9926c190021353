// Says any clips in any Kokoro voice, for the measuring scripts. Standard input is a JSON array of clips.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Clip } from './clips';
import { speakClips } from './speakClips';

async function main(): Promise<void> {
  const { folder, voice } = parseArgs({ options: { folder: { type: 'string' }, voice: { type: 'string' } } }).values;
  if (!folder) throw new Error('Usage: npm run say -- --folder <folder> [--voice <name>] < clips.json');
  const clips: Clip[] = JSON.parse(readFileSync(0, 'utf8'));
  await speakClips(clips, folder, { voice });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
