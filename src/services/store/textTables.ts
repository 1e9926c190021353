import { createAction } from '@reduxjs/toolkit';
import { now, today } from './clock';
import { table, type TableReducers } from './table';

export const textPlaceReached = createAction('textPlaceReached', (textId: string, place: number) => ({
  payload: { textId, place, time: now(), day: today() },
}));

export const textTables: TableReducers<'ownTexts' | 'readings'> = {
  ownTexts: table('ownTexts', () => []),
  readings: table('readings', (on) => [
    on(textPlaceReached, (readings, { textId, place }) => ({
      ...readings,
      [textId]: { textId, finishedAt: null, ...readings[textId], place },
    })),
  ]),
};
