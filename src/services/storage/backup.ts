import * as v from 'valibot';
import { parseTable } from '../../utils/progress/parseTable';
import { EMPTY_TABLES, TABLE_KEYS, type TableKey, type Tables } from '../../utils/progress/userData';
import { readTables, textWith } from './readStored';
import { fitsOneRecord, type Writes } from './writeAhead';

// A copy of the learner's progress as one JSON text. docs/stored-format.md describes it.

const APP = 'hebrew-reading';
const headerSchema = v.looseObject({ app: v.literal(APP) });

/** `lastRestore` is this device's own affair. */
const FILE_KEYS: TableKey[] = TABLE_KEYS.filter((key) => key !== 'lastRestore');
const KNOWN_NAMES: string[] = ['app', 'savedAt', ...TABLE_KEYS];

export interface Backup {
  savedAt?: string;
  /** In today's format. */
  tables: Tables;
  /** The same as they are to be stored, with the records that only a later version can show. */
  texts: Writes;
  damagedRecords: number;
  /** Those of which nothing can be read. */
  damagedTables: number;
}

export type BackupFault = 'empty' | 'notText' | 'broken' | 'foreign' | 'holdsTooMuch';

export function printBackup(texts: Writes, savedAt: string): string {
  const { laterTables } = parseTable('lastRestore', texts.lastRestore ?? null).value;
  const tables = FILE_KEYS.map((key) => [key, texts[key] ? JSON.parse(texts[key]) : EMPTY_TABLES[key]]);
  return JSON.stringify({ app: APP, savedAt, ...Object.fromEntries(tables), ...laterTables });
}

/** Storage holds an empty table as no text. */
function storedText(key: TableKey, json: unknown): string | null {
  const text = JSON.stringify(json);
  return json === undefined || text === JSON.stringify(EMPTY_TABLES[key]) ? null : text;
}

function backupOf(file: Record<string, unknown>): Backup {
  const laterTables = Object.fromEntries(Object.entries(file).filter(([name]) => !KNOWN_NAMES.includes(name)));
  const { stored, current } = readTables(Object.fromEntries(FILE_KEYS.map((key) => [key, storedText(key, file[key])])));
  const damage = Object.values(stored.tables).filter(({ damaged }) => damaged);
  return {
    savedAt: typeof file.savedAt === 'string' && Date.parse(file.savedAt) > 0 ? file.savedAt : undefined,
    tables: { ...current, lastRestore: { restoredAt: null, laterTables } },
    texts: Object.fromEntries(FILE_KEYS.map((key) => [key, textWith(key, current[key], stored.tables[key])])),
    damagedRecords: damage.reduce((sum, { damagedCount = 0 }) => sum + damagedCount, 0),
    damagedTables: damage.filter(({ damagedCount }) => !damagedCount).length,
  };
}

/** The text of every table once `backup` is restored. With no time, there is nothing to undo. */
export function restoredTexts({ texts, tables }: Backup, restoredAt: string | null): Writes {
  return { ...texts, lastRestore: storedText('lastRestore', { ...tables.lastRestore, restoredAt }) };
}

export function parseBackup(text: string): Backup | BackupFault {
  if (text.trim() === '') return 'empty';
  try {
    const file: unknown = JSON.parse(text);
    if (!v.is(headerSchema, file)) return 'foreign';
    const backup = backupOf(file);
    return fitsOneRecord(restoredTexts(backup, null)) ? backup : 'holdsTooMuch';
  } catch {
    return text.trimStart().startsWith('{') ? 'broken' : 'foreign';
  }
}

export function readBackup(bytes: Uint8Array): Backup | BackupFault {
  let text: string;
  try {
    // As a stream, a file that is cut in the middle of a Hebrew letter is still text.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return 'notText';
  }
  return parseBackup(text);
}
