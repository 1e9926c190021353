import { Asset } from 'expo-asset';
import { CLIP_LIMIT_MS } from './speakerContract';

/** A missing file gives the host's error page, which whatever decodes it will reject. */
export async function readAsset(module: number): Promise<Uint8Array<ArrayBuffer>> {
  // A browser lets a stalled download wait for ever, and every later tap would wait with it.
  const download = new AbortController();
  setTimeout(() => download.abort(), CLIP_LIMIT_MS);
  const response = await fetch(Asset.fromModule(module).uri, { signal: download.signal });
  return new Uint8Array(await response.arrayBuffer());
}
