import { progressReset } from './events';
import type { AppThunk } from './store';

/** "unfinished": cleared in memory, and the saver goes on trying. "refused": nothing has changed. */
export type ResetOutcome = 'done' | 'unfinished' | 'refused';

export function resetProgress(includeFavorites: boolean): AppThunk<Promise<ResetOutcome>> {
  return async (dispatch, getState, saver) => {
    if (getState().storageStatus.saving === 'paused') return 'refused';
    dispatch(progressReset({ includeFavorites }));
    return (await saver.sync()) ? 'done' : 'unfinished';
  };
}
