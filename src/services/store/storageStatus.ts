import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StorageStatus {
  /** "paused": a read failed, so a write could destroy what is stored. It lasts until the next launch, or `saveAgain`. */
  saving: 'working' | 'failing' | 'paused';
  damageToReport: boolean;
}

const initialState: StorageStatus = { saving: 'working', damageToReport: false };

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
  },
});

export const storageStatusReducer = slice.reducer;
export const { savingChanged, damageFound, damageReported } = slice.actions;
