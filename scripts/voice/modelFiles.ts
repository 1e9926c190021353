import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const REVISION = '1939ad2a8e416c0acfeecc08a694d14ef25f2231';
const CACHE_FOLDER = join(homedir(), '.cache', 'hebrew-reading-voice', REVISION);

async function download(name: string, path: string): Promise<void> {
  console.log(`Downloading ${name} of ${MODEL} to ${CACHE_FOLDER}`);
  const response = await fetch(`https://huggingface.co/${MODEL}/resolve/${REVISION}/${name}`).catch(() => undefined);
  if (!response?.ok || !response.body) {
    const reason = response ? `HTTP ${response.status}` : 'no connection';
    throw new Error(`Can't download ${name} (${reason}). Set KOKORO_DIR to a folder that holds a copy of ${MODEL}.`);
  }
  await mkdir(dirname(path), { recursive: true });
  // An interrupted download must not pass for the model next time.
  await writeFile(`${path}.part`, response.body);
  await rename(`${path}.part`, path);
}

/** A file of the model's repository, from KOKORO_DIR if that is set, and otherwise from Hugging Face. */
export async function readModelFile(name: string): Promise<Buffer> {
  if (process.env.KOKORO_DIR) return readFile(join(process.env.KOKORO_DIR, name));
  const path = join(CACHE_FOLDER, name);
  if (!existsSync(path)) await download(name, path);
  return readFile(path);
}

/** A voice's style vectors, which the kokoro-js package ships. */
export async function readVoiceFile(voice: string): Promise<Buffer> {
  return readFile(join(dirname(require.resolve('kokoro-js')), '..', 'voices', `${voice}.bin`));
}
