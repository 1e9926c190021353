import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';

/** Safari asks before it downloads, and needs the address until then. */
const KEPT_MS = 600_000;

export async function offerJsonFile(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
