import type { UnknownAction } from '@reduxjs/toolkit';
import { printTable } from '../../utils/progress/parseTable';
import { TABLE_KEYS, tablesToReset, type TableKey, type Tables } from '../../utils/progress/userData';
import { today } from '../store/clock';
import { progressReset, tablesReloaded } from '../store/events';
import { damageFound, replacementFound, savingChanged, type StorageStatus } from '../store/storageStatus';
import { replay } from '../store/tables';
import { isDamagedCopyOf, keepDamagedCopy } from './damagedCopies';
import { readStored, readTables, textWith, type ReadResult, type Stored, type StoredTable } from './readStored';
import type { Storage } from './Storage';
import { isUndoKey, undoableRestore } from './undoCopy';
import { commitWrites, finishWrites, WRITE_AHEAD_KEY, type Writes } from './writeAhead';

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

/** Only a restore, an Undo or a Reset changes what can be undone, or takes answers away. */
function isReplaced(before: Tables, after: Tables): boolean {
  const day = today();
  return (
    undoableRestore(before, day) !== undoableRestore(after, day) || after.practice.answers < before.practice.answers
  );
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

  /** Every table as it would be saved now. This asks nothing of storage. */
  texts(): Writes {
    const state = this.store.getState();
    const erased = this.erasedKeys();
    const textOf = (key: TableKey): string | null =>
      erased.includes(key) ? printTable(key, state[key]) : textWith(key, state[key], this.stored.tables[key]);
    return Object.fromEntries(TABLE_KEYS.map((key) => [key, textOf(key)]));
  }

  /** A value that is no table. */
  read(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  /**
   * Saves what is unsaved, and then makes the writes that `change` returns, all or none. Unlike an event, they reach
   * the store only once they have landed. Resolves with whether they did.
   */
  async replace(change: () => Promise<Writes>): Promise<boolean> {
    const { takeTurn = (work) => work() } = this.options;
    let hasLanded = false;
    const attempt = async (): Promise<void> => {
      if (this.isHalted()) return;
      await takeTurn(async () => {
        await this.saveInTurn();
        const writes = await change();
        await this.swap(writes);
        hasLanded = true;
        const outdated = (await this.storage.getAllKeys()).filter((key) => isUndoKey(key) && !(key in writes));
        if (outdated.length > 0) await this.storage.multiRemove(outdated);
      });
    };
    // The pass that follows puts back whatever a failed attempt had written.
    const pass = (): Promise<boolean> => this.runPass();
    await (this.lastPass = this.lastPass.then(attempt).then(pass, pass));
    return hasLanded;
  }

  /** Ends the retries when the app is taken down. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  /** On iOS, a write to any key makes a failed read permanent. */
  private isHalted(): boolean {
    return this.isStopped || this.store.getState().storageStatus.saving === 'paused';
  }

  private async runPass(): Promise<boolean> {
    this.passIsWaiting = false;
    clearTimeout(this.retry);
    if (this.isHalted()) return false;
    const { saving } = this.store.getState().storageStatus;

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
    await (takeTurn ? takeTurn(() => this.saveInTurn()) : this.saveInTurn());
  }

  private async saveInTurn(): Promise<void> {
    if (this.options.takeTurn || this.isRewriting) await this.catchUp();
    await this.write();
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
    const reading = await readStored(this.storage, this.stored);
    if (reading.readFailed && !this.hasGivenUp) throw new Error('Storage could not be read.');
    const before = this.store.getState();
    this.adopt(reading);
    if (!this.isRewriting && isReplaced(before, this.store.getState())) this.store.dispatch(replacementFound());
  }

  private adopt({ stored, current }: ReadResult): void {
    const changed = TABLE_KEYS.filter((key) => stored.tables[key] !== this.stored.tables[key]);
    this.stored = stored;
    if (changed.length > 0) this.store.dispatch(tablesReloaded(replay(current, this.events)));
    if (changed.some((key) => stored.tables[key].damaged)) this.store.dispatch(damageFound());
  }

  /**
   * The write-ahead record here holds the old texts, so they are what any reader finds until the last new one is in.
   * With the new ones in it, a device could have room for the record and none to finish it.
   */
  private async swap(writes: Writes): Promise<void> {
    const { storage, stored } = this;
    const old: Writes = Object.fromEntries(TABLE_KEYS.map((key) => [key, stored.tables[key].text]));
    const changes = Object.entries(writes).filter(([key, text]) => text !== old[key]);
    const wayBack = Object.fromEntries(changes.map(([key]) => [key, old[key] ?? null]));
    const reading = readTables({ ...old, ...writes }, stored);
    await storage.setItem(WRITE_AHEAD_KEY, JSON.stringify(wayBack));
    this.stored = { ...stored, unfinished: wayBack };
    await finishWrites(storage, Object.fromEntries(changes)).catch(async (error: unknown) => {
      // Makes room for the way back.
      await storage.multiRemove(Object.keys(wayBack));
      throw error;
    });
    this.adopt(reading);
  }

  private async write(): Promise<void> {
    const { storage } = this;
    const { tables, unfinished } = this.stored;
    for (const key of TABLE_KEYS) {
      const { damaged, text } = tables[key];
      if (damaged && !this.erasedKeys().includes(key)) await keepDamagedCopy(storage, key, text ?? '');
    }
    // Its Undo has expired, or goes with a Reset.
    const isUndoOver = this.unsavedKeys().includes('lastRestore') && !this.store.getState().lastRestore.restoredAt;
    const storedKeys = isUndoOver || this.erasedKeys().length > 0 ? await storage.getAllKeys() : [];

    // Nothing is awaited from here to the commit, so it holds exactly these events.
    const eventCount = this.events.length;
    const erased = this.erasedKeys();
    const copies = storedKeys.filter((name) => isUndoKey(name) || erased.some((key) => isDamagedCopyOf(name, key)));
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
