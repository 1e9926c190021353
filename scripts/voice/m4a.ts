import { spawnSync } from 'node:child_process';
import { renameSync } from 'node:fs';

import { SAMPLE_RATE } from '../../src/utils/voice/pieces';

/** Encodes mono AAC with ffmpeg. The same samples give the same bytes. */
export function writeM4a(path: string, samples: Float32Array): void {
  const partPath = `${path}.part`;
  const source = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-'];
  const codec = ['-c:a', 'aac', '-b:a', '56k', '-bitexact', '-movflags', '+faststart', '-f', 'ipod'];
  const { error, status, stderr } = spawnSync('ffmpeg', ['-v', 'error', '-y', ...source, ...codec, partPath], {
    input: samples,
  });
  if (error) throw new Error(`Can't run ffmpeg, which must be on the PATH: ${error.message}`);
  if (status !== 0) throw new Error(`ffmpeg failed on ${path}: ${stderr}`);
  renameSync(partPath, path);
}
