import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { listClips, planClips, type Manifest } from './clipPlan';
import { EFFECTS } from './effects';
import { loadSpeaker } from './kokoro';
import { writeM4a } from './m4a';
import { makePieces } from './makePieces';
import { PIECES_FOLDER } from './pieceFiles';
import { speakClips } from './speakClips';

const ROOT = join(__dirname, '..', '..');
const AUDIO_FOLDER = join(ROOT, 'assets', 'audio');
const MANIFEST_PATH = join(AUDIO_FOLDER, 'clips.json');

function readCatalogue(): object {
  return JSON.parse(execSync('npm run -s course:json', { cwd: ROOT, encoding: 'utf8', maxBuffer: Infinity }));
}

function readManifest(): Manifest {
  return existsSync(MANIFEST_PATH) ? JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) : {};
}

function writeManifest(manifest: Manifest): void {
  const sorted = Object.entries(manifest).sort(([a], [b]) => (a < b ? -1 : 1));
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(Object.fromEntries(sorted), null, 2)}\n`);
}

async function main(): Promise<void> {
  const { all: remakeAll, pieces } = parseArgs({
    options: { all: { type: 'boolean' }, pieces: { type: 'boolean' } },
  }).values;
  mkdirSync(AUDIO_FOLDER, { recursive: true });
  const files = new Set(readdirSync(AUDIO_FOLDER));
  const manifest = readManifest();
  const clips = listClips(readCatalogue());
  const { make, remove, warnings } = planClips(clips, manifest, files, { remakeAll });

  await speakClips(make, AUDIO_FOLDER, ({ file, ipa }) => {
    // Saved after each clip, so that an interrupted run resumes where it stopped.
    manifest[file] = { ipa };
    writeManifest(manifest);
  });
  for (const file of remove) {
    rmSync(join(AUDIO_FOLDER, file), { force: true });
    delete manifest[file];
    writeManifest(manifest);
    console.log(`Deleted ${file}`);
  }
  for (const [file, samples] of Object.entries(EFFECTS)) {
    if (remakeAll || !files.has(file)) writeM4a(join(AUDIO_FOLDER, file), samples);
  }
  if (remakeAll || pieces) await makePieces(await loadSpeaker(), PIECES_FOLDER);
  warnings.forEach((warning) => console.warn(warning));
  console.log(`Made ${make.length} of the course's ${clips.length} clips.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
