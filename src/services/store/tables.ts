import { createReducer, original, type ActionReducerMapBuilder, type Draft, type Reducer } from '@reduxjs/toolkit';
import { itemKey } from '../../utils/courseItem';
import { foldAttempts } from '../../utils/foldAttempts';
import { newProgress, withAnswer, withLearned } from '../../utils/learning';
import { withAttempt } from '../../utils/scoring';
import { withStudyDay } from '../../utils/studyDays';
import { EMPTY_TABLES, tablesToReset, type TableKey, type Tables } from '../../utils/userData';
import {
  favoriteSet,
  itemViewed,
  learnedSet,
  progressReset,
  questionAnswered,
  quizFinished,
  settingsChanged,
  tablesReloaded,
} from './events';

/** A slice that is saved under `key`. Reset and other tabs replace each in the same way. */
function table<Key extends TableKey>(
  key: Key,
  addCases: (builder: ActionReducerMapBuilder<Tables[Key]>) => void,
): Reducer<Tables[Key]> {
  const reduce = createReducer(() => EMPTY_TABLES[key], addCases);
  return (state, action) => {
    if (progressReset.match(action) && tablesToReset(action.payload.includeFavorites).includes(key))
      return EMPTY_TABLES[key];
    if (tablesReloaded.match(action) && key in action.payload) return action.payload[key] as Tables[Key];
    return reduce(state, action);
  };
}

/** Reading a long list through its Immer draft would make a proxy for each element. */
const plain = <Value>(draft: Draft<Value>): Value => original(draft);

export const tableReducers: { [Key in TableKey]: Reducer<Tables[Key]> } = {
  progress: table('progress', (on) =>
    on
      .addCase(learnedSet, (progress, { payload: { item, learned, time } }) => {
        progress[itemKey(item)] = withLearned(progress[itemKey(item)] ?? newProgress(item), learned, time);
      })
      .addCase(quizFinished, (progress, { payload: { answers, attempt } }) => {
        for (const answer of answers) {
          progress[itemKey(answer)] = withAnswer(
            progress[itemKey(answer)] ?? newProgress(answer),
            answer.correct,
            attempt.finishedAt,
          );
        }
      }),
  ),

  favorites: table('favorites', (on) =>
    on.addCase(favoriteSet, (favorites, { payload: { item, starred, time } }) => {
      const others = plain(favorites).filter(({ itemId }) => itemId !== item.itemId);
      return starred ? [...others, { ...item, addedAt: time }] : others;
    }),
  ),

  quizAttempts: table('quizAttempts', (on) =>
    on.addCase(quizFinished, (attempts, { payload }) => foldAttempts([...plain(attempts), payload.attempt])),
  ),

  bestScores: table('bestScores', (on) =>
    on.addCase(quizFinished, (best, { payload }) => withAttempt(plain(best), payload.attempt)),
  ),

  continue: table('continue', (on) => on.addCase(itemViewed, (_, { payload }) => payload.pointer)),

  studyDays: table('studyDays', (on) =>
    on
      .addCase(itemViewed, (days, { payload }) => withStudyDay(plain(days), payload.day))
      .addCase(questionAnswered, (days, { payload }) => withStudyDay(plain(days), payload.day)),
  ),

  settings: table('settings', (on) =>
    on.addCase(settingsChanged, (settings, { payload }) => ({ ...settings, ...payload })),
  ),
};
