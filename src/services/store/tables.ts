import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { foldAttempts } from '../../utils/progress/foldAttempts';
import { withAttempt } from '../../utils/quiz/scoring';
import { withStudyDay } from '../../utils/progress/studyDays';
import { FORMAT, type ContinuePointer, type TableKey, type Tables } from '../../utils/progress/userData';
import {
  answerRecorded,
  favoriteRestored,
  favoriteSet,
  itemViewed,
  learnedSet,
  quizFinished,
  settingsChanged,
  studied,
} from './events';
import { lessonFinished, lessonStepReached } from './lessonEvents';
import { learningTables } from './learningTables';
import { lessonTables } from './lessonTables';
import { table, type TableReducers } from './table';
import { textFinished, textPlaceReached, textTables } from './textTables';

function lessonPointer(_: unknown, { lessonId, time }: { lessonId: string; time: string }): ContinuePointer {
  return { screen: 'lesson', section: 'lessons', itemId: lessonId, updatedAt: time };
}

function textPointer(_: unknown, { textId, time }: { textId: string; time: string }): ContinuePointer {
  return { screen: 'text', section: 'texts', itemId: textId, updatedAt: time };
}

const STUDY = [
  itemViewed,
  studied,
  learnedSet,
  favoriteSet,
  answerRecorded,
  lessonStepReached,
  lessonFinished,
  textPlaceReached,
  textFinished,
];

export const tableReducers: TableReducers<TableKey> = {
  // A later version's number stands, as its records do.
  format: table('format', (on) =>
    [learnedSet, answerRecorded, lessonStepReached, lessonFinished, quizFinished].map((event) =>
      on<object>(event, (format) => Math.max(format, FORMAT)),
    ),
  ),

  ...learningTables,
  ...lessonTables,
  ...textTables,
  favorites: table('favorites', (on) => [
    on(favoriteSet, (favorites, { item, starred, time }) => {
      const others = favorites.filter(({ itemId }) => itemId !== item.itemId);
      return starred ? [...others, { ...item, addedAt: time }] : others;
    }),
    on(favoriteRestored, (favorites, { favorite, index }) =>
      favorites.some(({ itemId }) => itemId === favorite.itemId)
        ? favorites
        : [...favorites.slice(0, index), favorite, ...favorites.slice(index)],
    ),
  ]),

  quizAttempts: table('quizAttempts', (on) => [
    on(quizFinished, (attempts, { attempt }) => foldAttempts([...attempts, attempt])),
  ]),

  bestScores: table('bestScores', (on) => [on(quizFinished, (best, { attempt }) => withAttempt(best, attempt))]),

  continue: table('continue', (on) => [
    on(itemViewed, (_, { pointer }) => pointer),
    on(lessonStepReached, lessonPointer),
    on(lessonFinished, lessonPointer),
    on(textPlaceReached, textPointer),
    on(textFinished, textPointer),
  ]),

  studyDays: table('studyDays', (on) =>
    STUDY.map((event) => on<{ day: string }>(event, (days, { day }) => withStudyDay(days, day))),
  ),

  settings: table('settings', (on) => [on(settingsChanged, (settings, changes) => ({ ...settings, ...changes }))]),

  // A restore reaches the store as another tab's save does.
  lastRestore: table('lastRestore', () => []),
};

export function replay(tables: Tables, events: UnknownAction[]): Tables {
  const reduce = combineReducers(tableReducers);
  return events.reduce((next, event) => reduce(next, event), tables);
}
