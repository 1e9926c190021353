import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

let isSheetOpen = false;

/** The modules reject a second sheet, which a double tap would ask for. */
async function showAlone<Result>(show: () => Promise<Result>): Promise<Result | undefined> {
  if (isSheetOpen) return undefined;
  isSheetOpen = true;
  return show().finally(() => (isSheetOpen = false));
}

/** Hands a file to the learner. Neither a share sheet nor a browser tells whether it was kept. */
export async function offerJsonFile(name: string, json: string): Promise<void> {
  await showAlone(async () => {
    const file = new File(Paths.cache, name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  });
}

/** Any file, since a renamed copy has another type. Undefined if the learner cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // Android would copy even a film before its size could be refused, and can read the original.
  const picked = await showAlone(() => getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' }));
  return picked?.assets?.[0] && new File(picked.assets[0].uri);
}
