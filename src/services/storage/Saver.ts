import type { UnknownAction } from '@reduxjs/toolkit';
import { printTable } from '../../utils/progress/parseTable';
import { TABLE_KEYS, tablesToReset, type TableKey, type Tables } from '../../utils/progress/userData';
import { progressReset, tablesReloaded } from '../store/events';
import { damageFound, savingChanged, type StorageStatus } from '../store/storageStatus';
import { replay } from '../store/tables';
import { isDamagedCopyOf, keepDamagedCopy } from './damagedCopies';
import { readStored, type Stored, type StoredTable } from './readStored';
import type { Storage } from './Storage';
import { commitWrites, finishWrites, type Writes } from './writeAhead';

export const RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;
/** One failure that the retry mends is not worth a notice. */
const FAILURES_BEFORE_NOTICE = 2;

export interface SaverOptions {
  /** Puts off the save that follows a change. */
  defer?: (save: () => void) => void;
  /** Given where others write to the same storage. Runs `work` while none of them does, and their writes can be seen. */
  takeTurn?: (work: () => Promise<void>) => Promise<void>;
}

interface StoreAccess {
  getState: () => Tables & { storageStatus: StorageStatus };
  dispatch: (action: UnknownAction) => void;
}

/** The only writer. It works in passes, one at a time, and each pass saves all that has changed or none of it. */
export class Saver {
  /** The events that storage hasn't got yet. */
  private readonly events: UnknownAction[] = [];
  private hasGivenUp = false;
  /** From giving up until every table has been written again. */
  private isRewriting = false;
  private isStopped = false;
  private lastPass: Promise<boolean> = Promise.resolve(true);
  private passIsWaiting = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: Storage,
    private stored: Stored,
    private readonly store: StoreAccess,
    private readonly options: SaverOptions,
  ) {}

  record(event: UnknownAction, before: Tables, after: Tables): void {
    const isChange = progressReset.match(event) || TABLE_KEYS.some((key) => before[key] !== after[key]);
    if (!isChange || tablesReloaded.match(event)) return;
    this.events.push(event);
    this.syncSoon();
  }

  syncSoon(): void {
    const { defer = (save) => save() } = this.options;
    defer(() => void this.sync());
  }

  /** Resolves when a pass that began after this call has ended, with whether it saved everything. */
  sync(): Promise<boolean> {
    if (!this.passIsWaiting) {
      this.passIsWaiting = true;
      this.lastPass = this.lastPass.then(() => this.runPass());
    }
    return this.lastPass;
  }

  /** Ends the pause after a failed read. Whatever a second read can't get is overwritten. */
  giveUpUnreadable(): Promise<boolean> {
    this.hasGivenUp = true;
    this.isRewriting = true;
    this.store.dispatch(savingChanged('working'));
    return this.sync();
  }

  /** Ends the retries when the app is taken down. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  private async runPass(): Promise<boolean> {
    this.passIsWaiting = false;
    clearTimeout(this.retry);
    const { saving } = this.store.getState().storageStatus;
    // On iOS, a write to any key makes a failed read permanent.
    if (this.isStopped || saving === 'paused') return false;

    const isSaved = await this.save().then(
      () => true,
      () => false,
    );
    this.failures = isSaved ? 0 : this.failures + 1;
    const status = this.failures >= FAILURES_BEFORE_NOTICE ? 'failing' : 'working';
    if (status !== saving) this.store.dispatch(savingChanged(status));
    if (!isSaved) this.retry = setTimeout(() => void this.sync(), Math.min(RETRY_MS * this.failures, MAX_RETRY_MS));
    return isSaved;
  }

  private async save(): Promise<void> {
    const { takeTurn } = this.options;
    if (takeTurn && !this.hasWork()) await this.catchUp();
    if (!this.hasWork()) return;
    const work = async (): Promise<void> => {
      if (takeTurn || this.isRewriting) await this.catchUp();
      await this.write();
    };
    await (takeTurn ? takeTurn(work) : work());
  }

  private hasWork(): boolean {
    return this.events.length > 0 || this.stored.unfinished !== undefined || this.unsavedKeys().length > 0;
  }

  private unsavedKeys(): TableKey[] {
    const state = this.store.getState();
    const { tables } = this.stored;
    return TABLE_KEYS.filter((key) => this.isRewriting || tables[key].damaged || tables[key].value !== state[key]);
  }

  private erasedKeys(): TableKey[] {
    return this.events.filter(progressReset.match).flatMap(({ payload }) => tablesToReset(payload.includeFavorites));
  }

  /** Starts again from what storage holds now, and replays the unsaved events on it. */
  private async catchUp(): Promise<void> {
    const { stored, current, readFailed } = await readStored(this.storage, this.stored);
    if (readFailed && !this.hasGivenUp) throw new Error('Storage could not be read.');
    const changed = TABLE_KEYS.filter((key) => stored.tables[key] !== this.stored.tables[key]);
    this.stored = stored;
    if (changed.length > 0) this.store.dispatch(tablesReloaded(replay(current, this.events)));
    if (changed.some((key) => stored.tables[key].damaged)) this.store.dispatch(damageFound());
  }

  private async write(): Promise<void> {
    const { storage } = this;
    const { tables, unfinished } = this.stored;
    for (const key of TABLE_KEYS) {
      const { damaged, text } = tables[key];
      if (damaged && !this.erasedKeys().includes(key)) await keepDamagedCopy(storage, key, text ?? '');
    }
    const storedKeys = this.erasedKeys().length > 0 ? await storage.getAllKeys() : [];

    // Nothing is awaited from here to the commit, so it holds exactly these events.
    const eventCount = this.events.length;
    const erased = this.erasedKeys();
    const copies = storedKeys.filter((name) => erased.some((key) => isDamagedCopyOf(name, key)));
    const state = this.store.getState();
    const saved: Record<TableKey, StoredTable> = { ...tables };
    const writes: Writes = Object.fromEntries(copies.map((name) => [name, null]));
    for (const key of new Set([...this.unsavedKeys(), ...erased])) {
      const unknown = erased.includes(key) ? undefined : tables[key].unknown;
      saved[key] = { value: state[key], unknown, damaged: false, text: printTable(key, state[key], unknown) };
      writes[key] = saved[key].text;
    }
    const left = await commitWrites(storage, writes, unfinished).catch(async (error: unknown) => {
      if (erased.length === 0) throw error;
      // A full disk must not block the one action that frees space.
      await storage.multiRemove([...erased, ...copies]);
      return commitWrites(storage, writes, unfinished);
    });

    this.stored = { tables: saved, unfinished: left };
    this.events.splice(0, eventCount);
    if (left) await finishWrites(storage, left);
    this.stored = { tables: saved };
    this.isRewriting = false;
  }
}
