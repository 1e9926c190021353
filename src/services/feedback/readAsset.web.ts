import { Asset } from 'expo-asset';

/** A missing file gives the host's error page, which whatever decodes it will reject. */
export async function readAsset(module: number): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(module).uri);
  return new Uint8Array(await response.arrayBuffer());
}
