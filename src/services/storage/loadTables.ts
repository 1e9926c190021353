import { foldAttempts } from '../../utils/foldAttempts';
import { parseTable } from '../../utils/parseTable';
import { withAttempt } from '../../utils/scoring';
import { EMPTY_TABLES, TABLE_KEYS, type TableKey, type Tables } from '../../utils/userData';
import { RESET_MARKER, tablesInMarker } from './eraseTables';
import type { Storage } from './Storage';

export interface Loaded {
  tables: Tables;
  texts: Map<string, string | null>;
  readFailed: boolean;
  /** Tables whose stored text holds more than could be read. */
  damaged: TableKey[];
  /** Tables that differ from their stored text for any reason. */
  unsaved: TableKey[];
  /** Tables that an interrupted reset still has to erase. */
  resetting: TableKey[];
}

async function readTexts(storage: Storage): Promise<Pick<Loaded, 'texts' | 'readFailed'>> {
  const keys = [...TABLE_KEYS, RESET_MARKER];
  try {
    return { texts: new Map(await storage.multiGet(keys)), readFailed: false };
  } catch {
    // One unreadable value fails the whole call. These reads can't clear the failure: iOS now reports that value missing.
    const pairs = keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const);
    return { texts: new Map(await Promise.all(pairs)), readFailed: true };
  }
}

export async function loadTables(storage: Storage): Promise<Loaded> {
  const { texts, readFailed } = await readTexts(storage);
  const resetting = tablesInMarker(texts.get(RESET_MARKER));
  const parsed = TABLE_KEYS.filter((key) => !resetting.includes(key)).map((key) => ({
    key,
    ...parseTable(key, texts.get(key) ?? null),
  }));
  const stored: Tables = { ...EMPTY_TABLES, ...Object.fromEntries(parsed.map(({ key, value }) => [key, value])) };
  const tables: Tables = {
    ...stored,
    quizAttempts: foldAttempts(stored.quizAttempts),
    // The app may have died between saving an attempt and saving its best score.
    bestScores: stored.quizAttempts.reduce(withAttempt, stored.bestScores),
  };
  const damaged = parsed.filter((table) => table.damaged).map(({ key }) => key);
  const unsaved = TABLE_KEYS.filter((key) => damaged.includes(key) || tables[key] !== stored[key]);
  return { tables, texts, readFailed, damaged, unsaved, resetting };
}
