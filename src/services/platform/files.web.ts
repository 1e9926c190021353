import { getDocumentAsync } from 'expo-document-picker';
import type { FileSaver, PickedFile } from './files';

/** Safari asks before it downloads, and needs the address until then. */
const KEPT_MS = 600_000;

const download: FileSaver = async (name, json) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return 'offered';
};

export const FILE_SAVERS = { save: download };

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
