import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { parseTable } from '../../utils/parseTable';
import { TABLE_KEYS, tablesToReset, type TableKey, type Tables } from '../../utils/userData';
import { progressReset, tablesReloaded } from '../store/events';
import { damageFound, savingChanged } from '../store/storageStatus';
import { tableReducers } from '../store/tables';
import { keepDamagedCopy } from './damagedCopies';
import { eraseTables } from './eraseTables';
import type { Loaded } from './loadTables';
import type { Storage } from './Storage';

export const RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;
/** One failure that the retry mends is not worth a notice. */
const FAILURES_BEFORE_NOTICE = 2;

interface StoreAccess {
  getState: () => Tables;
  dispatch: (action: UnknownAction) => void;
}

/** The only writer. It works in passes, one at a time, and each pass saves the current state of what is unsaved. */
export class Saver {
  /** For each unsaved table, the events that storage hasn't got yet. */
  private readonly unsaved: Map<TableKey, UnknownAction[]>;
  /** The text last read or written, to tell when another tab has changed it. */
  private readonly texts: Map<string, string | null>;
  /** Tables whose text must be copied aside before it is overwritten. */
  private readonly damaged: Set<TableKey>;
  private resetting: TableKey[];
  private stopped: boolean;
  private lastPass: Promise<void> = Promise.resolve();
  private passIsWaiting = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: Storage,
    loaded: Loaded,
    private readonly shared: boolean,
    private readonly store: StoreAccess,
  ) {
    this.unsaved = new Map(loaded.unsaved.map((key) => [key, []]));
    this.texts = loaded.texts;
    this.damaged = new Set(loaded.damaged);
    this.resetting = loaded.resetting;
    // On iOS, a write to any key makes a failed read permanent.
    this.stopped = loaded.readFailed;
  }

  record(action: UnknownAction, before: Tables, after: Tables): void {
    if (this.stopped || tablesReloaded.match(action)) return;
    if (progressReset.match(action)) {
      const keys = tablesToReset(action.payload.includeFavorites);
      this.resetting = [...new Set([...this.resetting, ...keys])];
      for (const key of keys) {
        this.unsaved.delete(key);
        this.damaged.delete(key);
      }
      void this.sync();
      return;
    }
    for (const key of TABLE_KEYS.filter((name) => before[name] !== after[name])) {
      const events = this.unsaved.get(key) ?? [];
      events.push(action);
      this.unsaved.set(key, events);
      void this.sync();
    }
  }

  /** Resolves when a pass that began after this call has ended, whether or not it saved everything. */
  sync(): Promise<void> {
    if (!this.passIsWaiting) {
      this.passIsWaiting = true;
      this.lastPass = this.lastPass.then(() => this.runPass());
    }
    return this.lastPass;
  }

  isResetting(): boolean {
    return this.resetting.length > 0;
  }

  /** Ends the retries when the app is taken down. */
  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async runPass(): Promise<void> {
    this.passIsWaiting = false;
    clearTimeout(this.retry);
    let failed = false;
    const steps = [() => this.finishReset(), ...TABLE_KEYS.map((key) => () => this.syncTable(key))];
    for (const step of steps) {
      if (this.stopped) return;
      await step().catch(() => (failed = true));
    }

    const wasFailing = this.failures >= FAILURES_BEFORE_NOTICE;
    this.failures = failed ? this.failures + 1 : 0;
    const isFailing = this.failures >= FAILURES_BEFORE_NOTICE;
    if (isFailing !== wasFailing) this.store.dispatch(savingChanged(isFailing ? 'failing' : 'working'));
    if (failed) this.retry = setTimeout(() => void this.sync(), Math.min(RETRY_MS * this.failures, MAX_RETRY_MS));
  }

  private async finishReset(): Promise<void> {
    const keys = this.resetting;
    if (keys.length === 0) return;
    await eraseTables(this.storage, keys);
    for (const key of keys) this.texts.set(key, null);
    // Another reset may have begun meanwhile.
    if (this.resetting === keys) this.resetting = [];
  }

  private async syncTable(key: TableKey): Promise<void> {
    if (this.shared) this.takeOtherTabsChanges(key, await this.storage.getItem(key));
    if (this.damaged.has(key)) {
      await keepDamagedCopy(this.storage, key, this.texts.get(key) ?? '');
      this.damaged.delete(key);
    }

    // Nothing is awaited from these checks to the write, so no reset can slip in between.
    const events = this.unsaved.get(key);
    const aheadOfItsAttempt = key === 'bestScores' && this.unsaved.has('quizAttempts');
    if (!events || this.resetting.includes(key) || aheadOfItsAttempt) return;
    const savedCount = events.length;
    const value = this.store.getState()[key];
    const text = value === null ? null : JSON.stringify(value);
    await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));

    this.texts.set(key, text);
    events.splice(0, savedCount);
    if (events.length === 0 && this.unsaved.get(key) === events) this.unsaved.delete(key);
  }

  /** Starts again from what the other tab saved, and replays this tab's unsaved events on it. */
  private takeOtherTabsChanges<Key extends TableKey>(key: Key, text: string | null): void {
    if (text === this.texts.get(key) || this.resetting.includes(key)) return;
    const { value, damaged } = parseTable(key, text);
    const events = this.unsaved.get(key) ?? [];
    const reduce: Reducer<Tables[Key]> = tableReducers[key];
    this.texts.set(key, text);
    this.damaged.delete(key);
    if (damaged) {
      // This tab's copy is the better one, and replaces the damaged text.
      this.damaged.add(key);
      this.unsaved.set(key, events);
      this.store.dispatch(damageFound());
    } else {
      this.store.dispatch(tablesReloaded({ [key]: events.reduce(reduce, value) }));
    }
  }
}
