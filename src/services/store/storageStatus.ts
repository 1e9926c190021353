import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StorageStatus {
  /** "paused": a read failed, so a write could destroy what is stored. It lasts until the next launch, or `saveAgain`. */
  saving: 'working' | 'failing' | 'paused';
  damageToReport: boolean;
  /** By a restore, an Undo or a Reset in another tab. A run that began before one must start again. */
  timesReplaced: number;
}

const initialState: StorageStatus = { saving: 'working', damageToReport: false, timesReplaced: 0 };

const slice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    savingChanged: (status, { payload }: PayloadAction<StorageStatus['saving']>) => {
      status.saving = payload;
    },
    damageFound: (status) => {
      status.damageToReport = true;
    },
    damageReported: (status) => {
      status.damageToReport = false;
    },
    replacementFound: (status) => {
      status.timesReplaced += 1;
    },
  },
});

export const storageStatusReducer = slice.reducer;
export const { savingChanged, damageFound, damageReported, replacementFound } = slice.actions;
