import { TABLE_KEYS, type TableKey } from '../../utils/userData';
import { isDamagedCopyOf } from './damagedCopies';
import type { Storage } from './Storage';

/** Removing several keys is not atomic on iOS or the web, so this names them until all are gone. */
export const RESET_MARKER = 'resetInProgress';

export function tablesInMarker(text: string | null | undefined): TableKey[] {
  return TABLE_KEYS.filter((key) => text?.includes(JSON.stringify(key)));
}

export async function eraseTables(storage: Storage, keys: TableKey[]): Promise<void> {
  // A full disk refuses the marker, and must not block the one action that frees space.
  await storage.setItem(RESET_MARKER, JSON.stringify(keys)).catch(() => undefined);
  const copies = (await storage.getAllKeys()).filter((stored) => keys.some((key) => isDamagedCopyOf(stored, key)));
  // First, so that even without the marker no best score outlives its attempt.
  await storage.removeItem('bestScores');
  await storage.multiRemove([...keys, ...copies]);
  await storage.removeItem(RESET_MARKER);
}
