import type { AppThunk } from './store';

/** Saves again after a failed read, keeping all that can be read and all that was done since. */
export function saveAgain(): AppThunk {
  return (_dispatch, _getState, saver) => void saver.giveUpUnreadable();
}
