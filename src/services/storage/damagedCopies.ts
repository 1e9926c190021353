import type { TableKey } from '../../utils/progress/userData';
import type { Storage } from './Storage';

/** At three bytes a character, a part stays under 1 MB. */
const PART_LENGTH = 300_000;

export function isDamagedCopyOf(storedKey: string, key: TableKey): boolean {
  return storedKey.startsWith(`damaged:${key}:`);
}

function fingerprint(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  return hash.toString(36);
}

/** A copy is named after its text, so a retry adds no second one and later damage overwrites no earlier one. */
export async function keepDamagedCopy(storage: Storage, key: TableKey, text: string): Promise<void> {
  const name = `damaged:${key}:${fingerprint(text)}`;
  for (let part = 0; part * PART_LENGTH < text.length; part += 1) {
    await storage.setItem(`${name}:${part}`, text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH));
  }
}
