import * as v from 'valibot';
import {
  bestScoreSchema,
  continuePointerSchema,
  EMPTY_TABLES,
  favoriteSchema,
  itemProgressSchema,
  lastRestoreSchema,
  quizAttemptSchema,
  settingsSchema,
  studyDaySchema,
  type TableKey,
  type Tables,
} from './userData';
import { lessonRecordSchema } from '../lesson/lessonRecords';
import { mixUpSchema, skillRecordSchema, practiceSchema } from '../review/reviewRecords';
import { count } from './fields';
import { ownTextSchema, readingSchema } from './textRecords';

/** Records of a kind that a later version added, in their table's own shape. They are never shown, and saved again. */
type UnknownRecords = object;

export interface Parsed<Value> {
  value: Value;
  unknown?: UnknownRecords;
  /** Some or all of the text is in neither of the above. */
  damaged: boolean;
  /** How many records that is, unless the text is no table at all. */
  damagedCount?: number;
}

type Verdict = 'good' | 'unknown' | 'damaged';

// Records are checked, not rebuilt, so that fields which this version doesn't know survive a save.

function verdictOn(record: unknown, schema: v.GenericSchema): Verdict {
  const { issues } = v.safeParse(schema, record);
  if (!issues) return 'good';
  return issues.some(({ type, input }) => type === 'picklist' && typeof input === 'string') ? 'unknown' : 'damaged';
}

function byVerdict<Part>(parts: Part[], judge: (part: Part) => Verdict): Record<Verdict, Part[]> {
  const piles: Record<Verdict, Part[]> = { good: [], unknown: [], damaged: [] };
  for (const part of parts) piles[judge(part)].push(part);
  return piles;
}

function damageOf({ length }: unknown[]): Pick<Parsed<unknown>, 'damaged' | 'damagedCount'> {
  return { damaged: length > 0, damagedCount: length };
}

function goodElements<Element>(json: unknown, schema: v.GenericSchema<Element>): Parsed<Element[]> {
  if (!Array.isArray(json)) return { value: [], damaged: true };
  const { good, unknown, damaged } = byVerdict<Element>(json, (element) => verdictOn(element, schema));
  return { value: good, unknown: unknown.length > 0 ? unknown : undefined, ...damageOf(damaged) };
}

function goodFields<Value extends object>(
  json: unknown,
  defaults: Value,
  schemaOf: (name: string) => v.GenericSchema,
): Parsed<Value> {
  if (typeof json !== 'object' || json === null || Array.isArray(json)) return { value: defaults, damaged: true };
  const { good, unknown, damaged } = byVerdict(Object.entries(json), ([name, field]) =>
    verdictOn(field, schemaOf(name)),
  );
  return {
    value: { ...defaults, ...Object.fromEntries(good) },
    unknown: unknown.length > 0 ? Object.fromEntries(unknown) : undefined,
    ...damageOf(damaged),
  };
}

function fieldsOf({ entries }: { entries: Record<string, v.GenericSchema> }): (name: string) => v.GenericSchema {
  const schemas = new Map(Object.entries(entries));
  return (name) => schemas.get(name) ?? v.unknown();
}

const PARSERS: { [Key in TableKey]: (json: unknown) => Parsed<Tables[Key]> } = {
  format: (json) => {
    const { value, ...damage } = goodElements([json], count);
    return { value: value[0] ?? EMPTY_TABLES.format, ...damage };
  },
  quizAttempts: (json) => goodElements(json, quizAttemptSchema),
  bestScores: (json) => goodFields(json, {}, () => bestScoreSchema),
  progress: (json) => goodFields(json, {}, () => itemProgressSchema),
  lessons: (json) => goodFields(json, {}, () => lessonRecordSchema),
  schedule: (json) => goodFields(json, {}, () => skillRecordSchema),
  mixUps: (json) => goodElements(json, mixUpSchema),
  practice: (json) => goodFields(json, EMPTY_TABLES.practice, fieldsOf(practiceSchema)),
  ownTexts: (json) => goodElements(json, ownTextSchema),
  readings: (json) => goodFields(json, {}, () => readingSchema),
  favorites: (json) => goodElements(json, favoriteSchema),
  continue: (json) => {
    const { value, unknown, ...damage } = goodElements([json], continuePointerSchema);
    return { value: value[0] ?? null, unknown: unknown && (json as object), ...damage };
  },
  studyDays: (json) => {
    const { value, ...damage } = goodElements(json, studyDaySchema);
    return { value: [...new Set(value)].sort(), ...damage };
  },
  settings: (json) => goodFields(json, EMPTY_TABLES.settings, fieldsOf(settingsSchema)),
  lastRestore: (json) => goodFields(json, EMPTY_TABLES.lastRestore, fieldsOf(lastRestoreSchema)),
};

export function parseTable<Key extends TableKey>(key: Key, text: string | null): Parsed<Tables[Key]> {
  if (text === null) return { value: EMPTY_TABLES[key], damaged: false };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { value: EMPTY_TABLES[key], damaged: true };
  }
  return PARSERS[key](json);
}

/** Null for a table with nothing in it. */
export function printTable(key: TableKey, value: Tables[TableKey], unknown?: UnknownRecords): string | null {
  if (!unknown) return value === EMPTY_TABLES[key] ? null : JSON.stringify(value);
  if (key === 'continue') return JSON.stringify(value ?? unknown);
  return JSON.stringify(Array.isArray(value) ? [unknown, value].flat() : Object.assign({}, unknown, value));
}
