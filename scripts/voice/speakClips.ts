import { join } from 'node:path';

import type { Clip } from './clipPlan';
import { loadSpeaker } from './kokoro';
import { writeM4a } from './m4a';
import { master } from './mastering';
import { parseIpa } from './phonemes';
import { writeScore } from './score';

/** Writes each clip into `folder`. A bad `ipa` fails before the model is loaded or any file is touched. */
export async function speakClips(clips: Clip[], folder: string, onWritten: (clip: Clip) => void): Promise<void> {
  if (clips.length === 0) return;
  const jobs = clips.map((clip) => ({ clip, phonemes: parseIpa(clip.ipa, clip.itemId) }));
  const speak = await loadSpeaker();
  for (const [index, { clip, phonemes }] of jobs.entries()) {
    writeM4a(join(folder, clip.file), master(await speak(writeScore(phonemes))));
    onWritten(clip);
    console.log(`[${index + 1}/${jobs.length}] ${clip.file}  ${clip.ipa}`);
  }
}
