import { daysBetween, studyDay } from '../../utils/progress/studyDays';
import type { Tables } from '../../utils/progress/userData';

const PREFIX = 'beforeRestore:';
/** Any later, an Undo would be likelier to lose work than to save it. */
const UNDO_DAYS = 7;

/** Where a restore keeps what Undo brings back. Each has its own key, so one that fails leaves the last one's Undo. */
export const undoKey = (restoredAt: string): string => PREFIX + restoredAt;

export const isUndoKey = (storedKey: string): boolean => storedKey.startsWith(PREFIX);

/** The time of the last restore, while it can be undone. */
export function undoableRestore({ lastRestore: { restoredAt } }: Tables, today: string): string | null {
  return restoredAt !== null && daysBetween(studyDay(new Date(restoredAt)), today) <= UNDO_DAYS ? restoredAt : null;
}
