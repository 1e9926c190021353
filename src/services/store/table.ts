import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_TABLES, tablesToReset, type TableKey, type Tables } from '../../utils/progress/userData';
import { progressReset, tablesReloaded } from './events';

type Case<Value> = [type: string, update: (value: Value, payload: never) => Value];

type On<Value> = <Payload>(
  event: { type: string } & ((...parts: never[]) => { payload: Payload }),
  update: (value: Value, payload: Payload) => Value,
) => Case<Value>;

export type TableReducers<Keys extends TableKey> = { [Key in Keys]: Reducer<Tables[Key]> };

/**
 * A slice that is saved under `key`. Reset and other tabs replace each in the same way. Updates are plain functions,
 * since Immer would walk a whole table on its first change.
 */
export function table<Key extends TableKey>(
  key: Key,
  cases: (on: On<Tables[Key]>) => Case<Tables[Key]>[],
): Reducer<Tables[Key]> {
  const updates = new Map(cases(({ type }, update) => [type, update]));
  return (value = EMPTY_TABLES[key], action: UnknownAction) => {
    if (progressReset.match(action) && tablesToReset(action.payload.includeFavorites).includes(key))
      return EMPTY_TABLES[key];
    if (tablesReloaded.match(action)) return action.payload[key];
    const update = updates.get(action.type);
    return update ? update(value, action.payload as never) : value;
  };
}
