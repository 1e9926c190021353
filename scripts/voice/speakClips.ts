import { join } from 'node:path';

import type { Clip } from './clips';
import { loadSpeaker } from './kokoro';
import { writeM4a } from './m4a';
import { master } from './mastering';
import { takeOf } from './parts';
import { writeScore } from './score';

/** The average of a Portuguese, a French and an Italian voice. docs/voice.md compares the candidates. */
const COURSE_VOICE = 'pf_dora+ff_siwis+if_sara';

interface SpeakOptions {
  voice?: string;
  onWritten?: (clip: Clip) => void;
}

/** Writes each clip into `folder`. A bad `ipa` fails before the model is loaded or any file is touched. */
export async function speakClips(
  clips: Clip[],
  folder: string,
  { voice = COURSE_VOICE, onWritten }: SpeakOptions,
): Promise<void> {
  if (clips.length === 0) return;
  const jobs = clips.map((clip) => ({ clip, ...takeOf(clip.ipa, clip.itemId) }));
  const speak = await loadSpeaker(voice);
  for (const [index, { clip, phonemes, cut }] of jobs.entries()) {
    writeM4a(join(folder, clip.file), master(await speak(writeScore(phonemes)), cut));
    onWritten?.(clip);
    console.log(`[${index + 1}/${jobs.length}] ${clip.file}  ${clip.ipa}`);
  }
}
