import { parseTable, printTable, type Parsed } from '../../utils/progress/parseTable';
import { studyDay } from '../../utils/progress/studyDays';
import { EMPTY_TABLES, TABLE_KEYS, type TableKey, type Tables } from '../../utils/progress/userData';
import { migrate, OLD_RESET_KEY, oldResetWrites } from './migrate';
import type { Storage } from './Storage';
import { parseWrites, WRITE_AHEAD_KEY, type Writes } from './writeAhead';

export interface StoredTable extends Parsed<Tables[TableKey]> {
  text: string | null;
}

/** What storage holds. */
export interface Stored {
  tables: Record<TableKey, StoredTable>;
  /** Saved ahead, but maybe not yet under their own keys. `tables` has them. */
  unfinished?: Writes;
}

export interface ReadResult {
  stored: Stored;
  /** The tables in today's format. Any that is not its stored `value` needs saving. */
  current: Tables;
  readFailed: boolean;
}

async function readTexts(storage: Storage): Promise<{ texts: Writes; readFailed: boolean }> {
  const keys = [...TABLE_KEYS, WRITE_AHEAD_KEY, OLD_RESET_KEY];
  try {
    return { texts: Object.fromEntries(await storage.multiGet(keys)), readFailed: false };
  } catch {
    // One unreadable value fails the whole call. These reads can't clear the failure: iOS now reports that value missing.
    const pairs = keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const);
    return { texts: Object.fromEntries(await Promise.all(pairs)), readFailed: true };
  }
}

function readTable(key: TableKey, text: string | null, readFailed: boolean, earlier?: StoredTable): StoredTable {
  if (earlier && (text === earlier.text || (text === null && readFailed))) return earlier;
  const parsed = parseTable(key, text);
  // A table that was read before it was damaged is the better copy.
  return parsed.damaged && earlier?.text ? { ...earlier, text, damaged: true } : { ...parsed, text };
}

/** The text that holds `value`, and all else that `stored` had. */
export function textWith(key: TableKey, value: Tables[TableKey], stored: StoredTable): string | null {
  return value === stored.value && !stored.damaged ? stored.text : printTable(key, value, stored.unknown);
}

/** The only reader of tables, from storage or from a file. What is unchanged since `earlier` is taken from it. */
export function readTables(texts: Writes, earlier?: Stored, readFailed = false): ReadResult {
  const tables = Object.fromEntries(
    TABLE_KEYS.map((key) => [key, readTable(key, texts[key] ?? null, readFailed, earlier?.tables[key])]),
  ) as Stored['tables'];
  const values = { ...EMPTY_TABLES, ...Object.fromEntries(TABLE_KEYS.map((key) => [key, tables[key].value])) };
  const damagedKeys = TABLE_KEYS.filter((key) => tables[key].damaged);
  return { stored: { tables }, current: migrate(values, studyDay(new Date()), damagedKeys), readFailed };
}

/** Reads storage, at launch and after it. What can't be read now is taken from `earlier`. */
export async function readStored(storage: Storage, earlier?: Stored): Promise<ReadResult> {
  const { texts, readFailed } = await readTexts(storage);
  const found = parseWrites(texts[WRITE_AHEAD_KEY]) ?? oldResetWrites(texts[OLD_RESET_KEY]);
  const unfinished = found ?? (readFailed ? earlier?.unfinished : undefined);
  const reading = readTables({ ...texts, ...unfinished }, earlier, readFailed);
  return { ...reading, stored: { ...reading.stored, unfinished } };
}
