import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled file's bytes. "Downloading" one gives it a `file:` address, and needs no network. */
export async function readAsset(module: number): Promise<Uint8Array<ArrayBuffer>> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
