import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** "offered": neither a share sheet nor a browser tells whether the file was kept. */
export type Handover = 'saved' | 'offered' | 'cancelled';
export type FileSaver = (name: string, json: string) => Promise<Handover>;

const JSON_TYPE = 'application/json';
/** From Android 11 the picker refuses the storage's root and Download, where it would start. */
const DOCUMENTS = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

let isSheetOpen = false;

/** The modules reject a second sheet, which a double tap would ask for. */
async function showAlone<Result>(show: () => Promise<Result>): Promise<Result | undefined> {
  if (isSheetOpen) return undefined;
  isSheetOpen = true;
  return show().finally(() => (isSheetOpen = false));
}

const share: FileSaver = async (name, json) => {
  const handover = await showAlone(async (): Promise<Handover> => {
    const file = new File(Paths.cache, name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
    return 'offered';
  });
  return handover ?? 'cancelled';
};

const saveInFolder: FileSaver = async (name, json) => {
  const folder = await showAlone(() => Directory.pickDirectoryAsync(DOCUMENTS)).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return 'cancelled';
  folder.createFile(name, JSON_TYPE).write(json);
  return 'saved';
};

/** Android's share sheet only sends, where that of iOS can save too. */
export const FILE_SAVERS: { save: FileSaver; send?: FileSaver; asksForFolder?: boolean } =
  Platform.OS === 'android' ? { save: saveInFolder, send: share, asksForFolder: true } : { save: share };

/** Any file, since a renamed copy has another type. Undefined if the learner cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // Android would copy even a film before its size could be refused, and can read the original.
  const picked = await showAlone(() => getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' }));
  return picked?.assets?.[0] && new File(picked.assets[0].uri);
}
