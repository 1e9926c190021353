import * as v from 'valibot';
import type { Storage } from './Storage';

/**
 * Only Android can write several keys at once. So such a change first goes whole into this one key, which counts as
 * saved and is read in their place until each has been written.
 */
export const WRITE_AHEAD_KEY = 'pendingWrites';

/** The text for each key, or null to remove it. */
export type Writes = Record<string, string | null>;

/** Android can't read a value past about 2 MB. This leaves some of that for the tables to grow. */
const MAX_RECORD_BYTES = 1_800_000;

export function fitsOneRecord(writes: Writes): boolean {
  return new TextEncoder().encode(JSON.stringify(writes)).length <= MAX_RECORD_BYTES;
}

const writesSchema = v.record(v.string(), v.nullable(v.string()));

/** A damaged record holds no writes, and is still there to clear. */
export function parseWrites(text: string | null | undefined): Writes | undefined {
  if (text === null || text === undefined) return undefined;
  try {
    return v.parse(writesSchema, JSON.parse(text));
  } catch {
    return {};
  }
}

function write(storage: Storage, [key, text]: [string, string | null]): Promise<void> {
  return text === null ? storage.removeItem(key) : storage.setItem(key, text);
}

/** Saves all of `writes` or none. Returns what `finishWrites` has yet to do, `unfinished` included. */
export async function commitWrites(storage: Storage, writes: Writes, unfinished?: Writes): Promise<Writes | undefined> {
  const entries = Object.entries(writes);
  if (!unfinished && entries.length <= 1) {
    if (entries[0]) await write(storage, entries[0]);
    return undefined;
  }
  const all = { ...unfinished, ...writes };
  await storage.setItem(WRITE_AHEAD_KEY, JSON.stringify(all));
  return all;
}

export async function finishWrites(storage: Storage, unfinished: Writes): Promise<void> {
  // Each must have ended before a failure starts another pass, or an old write could land on a newer one.
  const results = await Promise.allSettled(Object.entries(unfinished).map((entry) => write(storage, entry)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  await storage.removeItem(WRITE_AHEAD_KEY);
}
