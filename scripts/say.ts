// Reads text as `read:json` does, and writes its nth word to <folder>/<n>.wav, joined as the app joins it.
import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { joinWord, wavOf } from '../src/utils/voice/joinWord';
import { readPieceFiles } from './voice/pieceFiles';

function readWords(): { ipa: string | null }[] {
  const { status, stdout } = spawnSync('npm run -s read:json', {
    shell: true,
    stdio: ['inherit', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return status === 0 ? JSON.parse(stdout) : process.exit(1);
}

function main([name, ...extra]: string[]): void {
  if (!name || extra.length > 0) throw new Error('Usage: npm run -s say -- FOLDER < text.txt');
  const words = readWords();
  // npm runs a script in the project's root, wherever it was called.
  const folder = resolve(process.env.INIT_CWD ?? '', name);
  const files = readPieceFiles();
  mkdirSync(folder, { recursive: true });
  for (const [index, { ipa }] of words.entries()) {
    const path = join(folder, `${index + 1}.wav`);
    if (ipa) writeFileSync(path, wavOf(joinWord(ipa, files)));
    else rmSync(path, { force: true });
  }
}

try {
  main(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
