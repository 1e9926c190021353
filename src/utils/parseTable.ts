import * as v from 'valibot';
import {
  bestScoreSchema,
  continuePointerSchema,
  EMPTY_TABLES,
  favoriteSchema,
  itemProgressSchema,
  lessonRecordSchema,
  mixUpSchema,
  quizAttemptSchema,
  settingsSchema,
  skillRecordSchema,
  studyDaySchema,
  type TableKey,
  type Tables,
} from './userData';

/** `damaged` says that some or all of the stored text is missing from `value`. */
export interface Parsed<Value> {
  value: Value;
  damaged: boolean;
}

// Records are checked, not rebuilt, so that fields which this version doesn't know survive a save.

function goodElements<Element>(json: unknown, schema: v.GenericSchema<Element>): Parsed<Element[]> {
  if (!Array.isArray(json)) return { value: [], damaged: true };
  const value = json.filter((element: unknown) => v.is(schema, element));
  return { value, damaged: value.length < json.length };
}

function goodFields<Value extends object>(
  json: unknown,
  defaults: Value,
  schemaOf: (name: string) => v.GenericSchema,
): Parsed<Value> {
  if (typeof json !== 'object' || json === null || Array.isArray(json)) return { value: defaults, damaged: true };
  const fields = Object.entries(json);
  const good = fields.filter(([name, field]) => v.is(schemaOf(name), field));
  return { value: { ...defaults, ...Object.fromEntries(good) }, damaged: good.length < fields.length };
}

const SETTING_SCHEMAS = new Map<string, v.GenericSchema>(Object.entries(settingsSchema.entries));

const PARSERS: { [Key in TableKey]: (json: unknown) => Parsed<Tables[Key]> } = {
  quizAttempts: (json) => goodElements(json, quizAttemptSchema),
  bestScores: (json) => goodFields(json, {}, () => bestScoreSchema),
  progress: (json) => goodFields(json, {}, () => itemProgressSchema),
  lessons: (json) => goodFields(json, {}, () => lessonRecordSchema),
  schedule: (json) => goodFields(json, {}, () => skillRecordSchema),
  mixUps: (json) => goodElements(json, mixUpSchema),
  favorites: (json) => goodElements(json, favoriteSchema),
  continue: (json) =>
    v.is(continuePointerSchema, json) ? { value: json, damaged: false } : { value: null, damaged: true },
  studyDays: (json) => {
    const { value, damaged } = goodElements(json, studyDaySchema);
    return { value: [...new Set(value)].sort(), damaged };
  },
  settings: (json) => goodFields(json, EMPTY_TABLES.settings, (name) => SETTING_SCHEMAS.get(name) ?? v.unknown()),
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
