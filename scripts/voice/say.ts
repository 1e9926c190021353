// Says sounds for the measuring scripts. Standard input is a JSON object that gives each WAV file's path its ipa.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { joinWord, wavOf } from '../../src/utils/voice/joinWord';
import { soundsOf } from '../../src/utils/voice/pieces';
import { loadSpeaker } from './kokoro';
import { master } from './mastering';
import { phonemesOf } from './phonemes';
import { readPieceFiles } from './pieceFiles';
import { writeScore } from './score';

/** `voice` is "joined", "whole" for the model in the course's voice, or the name of another Kokoro voice. */
async function loadVoice(voice: string): Promise<(ipa: string) => Promise<Float32Array>> {
  if (voice === 'joined') {
    const files = readPieceFiles();
    return async (ipa) => joinWord(ipa, files);
  }
  const speak = await loadSpeaker(voice === 'whole' ? undefined : voice);
  return async (ipa) => master(await speak(writeScore(phonemesOf(soundsOf(ipa)))));
}

async function main(): Promise<void> {
  const { voice } = parseArgs({ options: { voice: { type: 'string', default: 'joined' } } }).values;
  const sounds: Record<string, string> = JSON.parse(readFileSync(0, 'utf8'));
  const say = await loadVoice(voice);
  for (const [path, ipa] of Object.entries(sounds)) writeFileSync(path, wavOf(await say(ipa)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
