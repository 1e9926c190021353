import { createAction } from '@reduxjs/toolkit';
import type { PassageSpan } from '../../utils/lesson/step';
import type { OwnText, ReadingRecord } from '../../utils/progress/textRecords';
import { withEdit, type Draft } from '../../utils/reader/ownText';
import { readingAfterEdit } from '../../utils/reader/readingAfterEdit';
import { now, today } from './clock';
import { table, type TableReducers } from './table';

/** Work on a text: a word tapped or heard, or the page scrolled. Opening it is none. */
export const textPlaceReached = createAction('textPlaceReached', (textId: string, place: number) => ({
  payload: { textId, place, time: now(), day: today() },
}));

/** A review's passage moves the place on, and leaves Continue alone. */
export const passageRead = createAction<{ span: PassageSpan; place: number }>('passageRead');

export const textFinished = createAction('textFinished', (textId: string) => ({
  payload: { textId, time: now(), day: today() },
}));

/**
 * A new text, or an edit of what `was` there. An edit sets only what it changed, so another tab's edit holds too.
 * It brings back a text that another tab has deleted.
 */
export const ownTextSaved = createAction('ownTextSaved', (text: Omit<OwnText, 'addedAt'>, was?: Draft) => ({
  payload: { text, was, time: now() },
}));

export const ownTextDeleted = createAction<{ textId: string }>('ownTextDeleted');

type Readings = Record<string, ReadingRecord>;

function withPlace(readings: Readings, { textId, place }: { textId: string; place: number }): Readings {
  return { ...readings, [textId]: { textId, finishedAt: null, ...readings[textId], place } };
}

function without(readings: Readings, textId: string): Readings {
  return Object.fromEntries(Object.entries(readings).filter(([id]) => id !== textId));
}

export const textTables: TableReducers<'ownTexts' | 'readings'> = {
  ownTexts: table('ownTexts', (on) => [
    on(ownTextSaved, (texts, { text, was, time }) =>
      texts.some(({ id }) => id === text.id)
        ? texts.map((stored) => (stored.id === text.id ? withEdit(stored, text, was) : stored))
        : [...texts, { ...text, addedAt: time }],
    ),
    on(ownTextDeleted, (texts, { textId }) => texts.filter(({ id }) => id !== textId)),
  ]),

  readings: table('readings', (on) => [
    on(textPlaceReached, withPlace),
    on(passageRead, (readings, { span: { textId, cutAt, start, last }, place }) => {
      const { place: stored = 0 } = readings[textId] ?? {};
      // Otherwise the learner has read on elsewhere since it was cut.
      const isInPassage = stored === cutAt || (stored !== null && stored >= start && stored <= last);
      return isInPassage ? withPlace(readings, { textId, place }) : readings;
    }),
    on(textFinished, (readings, { textId, time }) => ({
      ...readings,
      [textId]: { ...readings[textId], textId, finishedAt: time, place: null },
    })),
    on(ownTextSaved, (readings, { text: { id, hebrew }, was }) => {
      if (!readings[id] || !was || was.hebrew === hebrew) return readings;
      const reading = readingAfterEdit(readings[id], was.hebrew, hebrew);
      return reading ? { ...readings, [id]: reading } : without(readings, id);
    }),
    on(ownTextDeleted, (readings, { textId }) => without(readings, textId)),
  ]),
};
