import { parseTable, type Parsed } from '../../utils/progress/parseTable';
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

export interface Reading {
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

/** The only reader, at launch and after it. What is unchanged since `earlier`, or can't be read now, is taken from it. */
export async function readStored(storage: Storage, earlier?: Stored): Promise<Reading> {
  const { texts, readFailed } = await readTexts(storage);
  const found = parseWrites(texts[WRITE_AHEAD_KEY]) ?? oldResetWrites(texts[OLD_RESET_KEY]);
  const unfinished = found ?? (readFailed ? earlier?.unfinished : undefined);
  const latest = { ...texts, ...unfinished };
  const tables = Object.fromEntries(
    TABLE_KEYS.map((key) => [key, readTable(key, latest[key] ?? null, readFailed, earlier?.tables[key])]),
  ) as Stored['tables'];
  const values = { ...EMPTY_TABLES, ...Object.fromEntries(TABLE_KEYS.map((key) => [key, tables[key].value])) };
  return { stored: { tables, unfinished }, current: migrate(values, studyDay(new Date())), readFailed };
}
