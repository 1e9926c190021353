import { offerJsonFile, pickFile } from '../platform/files';
import { parseBackup, printBackup, readBackup, restoredTexts, type Backup, type BackupFault } from '../storage/backup';
import { undoKey } from '../storage/undoCopy';
import { now, today } from './clock';
import type { AppThunk } from './store';

export const MAX_FILE_MB = 10;

export type FileFault = BackupFault | 'tooLarge' | 'unreadable';

export type RestoreKind = 'restore' | 'undo';

/** Unless it is "done", nothing has changed. */
export type RestoreOutcome = 'done' | 'paused' | 'noRoom';

/** Copies what is in memory, so it works while storage does not. Resolves with the file's name. */
export function saveCopy(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, saver) => {
    const name = `hebrew-reading-${today()}.json`;
    await offerJsonFile(name, printBackup(saver.texts(), now()));
    return name;
  };
}

/** Undefined if the learner cancels. */
export async function pickCopy(): Promise<Backup | FileFault | undefined> {
  try {
    const file = await pickFile();
    if (!file) return undefined;
    return file.size > MAX_FILE_MB * 1e6 ? 'tooLarge' : readBackup(await file.bytes());
  } catch {
    return 'unreadable';
  }
}

/** What the restore at that time replaced, if it can still be read. */
export function readUndoCopy(restoredAt: string): AppThunk<Promise<Backup | undefined>> {
  return async (_dispatch, _getState, saver) => {
    const backup = parseBackup((await saver.read(undoKey(restoredAt)).catch(() => null)) ?? '');
    return typeof backup === 'string' ? undefined : backup;
  };
}

/** A restore keeps what it replaces. An undo is the restore of that, and keeps nothing. */
export function restoreCopy(backup: Backup, kind: RestoreKind): AppThunk<Promise<RestoreOutcome>> {
  return async (_dispatch, getState, saver) => {
    if (getState().storageStatus.saving === 'paused') return 'paused';
    const time = now();
    const hasLanded = await saver.replace(() =>
      kind === 'undo'
        ? restoredTexts(backup, null)
        : { ...restoredTexts(backup, time), [undoKey(time)]: printBackup(saver.texts(), time) },
    );
    return hasLanded ? 'done' : 'noRoom';
  };
}
