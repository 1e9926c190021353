import { pickFile, type FileSaver, type Handover } from '../platform/files';
import { parseBackup, printBackup, readBackup, restoredTexts, type Backup, type BackupFault } from '../storage/backup';
import { undoableRestore, undoKey } from '../storage/undoCopy';
import { now, today } from './clock';
import type { AppThunk } from './store';

export const MAX_FILE_MB = 10;

const WORK = ['progress', 'lessons', 'quizAttempts', 'ownTexts', 'readings', 'favorites'] as const;

export type FileFault = BackupFault | 'tooLarge' | 'unreadable';

export type RestoreKind = 'restore' | 'undo';

/** Unless it is "done", nothing has changed. */
export type RestoreOutcome = 'done' | 'paused' | 'noRoom';

export const copyName = (): string => `hebrew-reading-${today()}.json`;

/** Copies what is in memory, so it works while storage does not. */
export function saveCopy(save: FileSaver): AppThunk<Promise<Handover>> {
  return (_dispatch, _getState, saver) => save(copyName(), printBackup(saver.texts(), now()));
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

/** What Undo would bring back, while it is offered and can be read. */
export function readUndoCopy(): AppThunk<Promise<Backup | undefined>> {
  return async (_dispatch, getState, saver) => {
    const restoredAt = undoableRestore(getState(), today());
    const backup = parseBackup((restoredAt && (await saver.read(undoKey(restoredAt)).catch(() => null))) ?? '');
    return typeof backup === 'string' ? undefined : backup;
  };
}

/** The same, unless it holds nothing that the learner made, as on a new device. A further restore keeps this. */
export function readEarlierWork(): AppThunk<Promise<Backup | undefined>> {
  return async (dispatch) => {
    const backup = await dispatch(readUndoCopy());
    return backup && WORK.some((key) => Object.keys(backup.tables[key]).length > 0) ? backup : undefined;
  };
}

/** Restores in a row share one Undo, which goes back to before the first. An undo keeps nothing. */
export function restoreCopy(backup: Backup, kind: RestoreKind): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, saver) => {
    if (getState().storageStatus.saving === 'paused') return 'paused';
    const time = now();
    const hasLanded = await saver.replace(async () => {
      if (kind === 'undo') return restoredTexts(backup, null);
      const earlier = await dispatch(readEarlierWork());
      const kept = printBackup(earlier ? restoredTexts(earlier, null) : saver.texts(), earlier?.savedAt ?? time);
      return { ...restoredTexts(backup, time), [undoKey(time)]: kept };
    });
    return hasLanded ? 'done' : 'noRoom';
  };
}
