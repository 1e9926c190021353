const PREFIX = 'beforeRestore:';

/** Where a restore keeps what it replaced. Each has its own key, so one that fails leaves the last one's Undo. */
export const undoKey = (restoredAt: string): string => PREFIX + restoredAt;

export const isUndoKey = (storedKey: string): boolean => storedKey.startsWith(PREFIX);
