import { createAction } from '@reduxjs/toolkit';
import type { OwnText, ReadingRecord } from '../../utils/progress/textRecords';
import { now, today } from './clock';
import { table, type TableReducers } from './table';

/** Work on a text: a word tapped or heard, or the page scrolled. Opening it is none. */
export const textPlaceReached = createAction('textPlaceReached', (textId: string, place: number) => ({
  payload: { textId, place, time: now(), day: today() },
}));

export const textFinished = createAction('textFinished', (textId: string) => ({
  payload: { textId, time: now(), day: today() },
}));

/** A new text or an edited one. It brings back one that another tab has deleted, so that the edit isn't lost. */
export const ownTextSaved = createAction('ownTextSaved', (text: Omit<OwnText, 'addedAt'>) => ({
  payload: { text, time: now() },
}));

export const ownTextDeleted = createAction<{ textId: string }>('ownTextDeleted');

/** Undoes a deletion. */
export const ownTextRestored = createAction<{ text: OwnText; index: number; reading?: ReadingRecord }>(
  'ownTextRestored',
);

const holds = (texts: OwnText[], textId: string): boolean => texts.some(({ id }) => id === textId);

export const textTables: TableReducers<'ownTexts' | 'readings'> = {
  ownTexts: table('ownTexts', (on) => [
    on(ownTextSaved, (texts, { text, time }) =>
      holds(texts, text.id)
        ? texts.map((old) => (old.id === text.id ? { ...old, ...text } : old))
        : [...texts, { ...text, addedAt: time }],
    ),
    on(ownTextDeleted, (texts, { textId }) => texts.filter(({ id }) => id !== textId)),
    on(ownTextRestored, (texts, { text, index }) =>
      holds(texts, text.id) ? texts : [...texts.slice(0, index), text, ...texts.slice(index)],
    ),
  ]),

  readings: table('readings', (on) => [
    on(textPlaceReached, (readings, { textId, place }) => ({
      ...readings,
      [textId]: { textId, finishedAt: null, ...readings[textId], place },
    })),
    on(textFinished, (readings, { textId, time }) => ({
      ...readings,
      [textId]: { ...readings[textId], textId, finishedAt: time, place: null },
    })),
    on(ownTextDeleted, (readings, { textId }) =>
      Object.fromEntries(Object.entries(readings).filter(([id]) => id !== textId)),
    ),
    on(ownTextRestored, (readings, { reading }) => (reading ? { [reading.textId]: reading, ...readings } : readings)),
  ]),
};
