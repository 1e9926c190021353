import { combineReducers, configureStore, isAction } from '@reduxjs/toolkit';
import type { Middleware, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { readStored } from '../storage/readStored';
import { Saver, type SaverOptions } from '../storage/Saver';
import type { Storage } from '../storage/Storage';
import { activeQuizReducer } from './activeQuiz';
import { storageStatusReducer, type StorageStatus } from './storageStatus';
import { tableReducers } from './tables';

const reducer = combineReducers({
  ...tableReducers,
  activeQuiz: activeQuizReducer,
  storageStatus: storageStatusReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Saver, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Saver, UnknownAction>;

export interface OpenStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  saver: Saver;
}

export async function openStore(storage: Storage, options: SaverOptions = {}): Promise<OpenStore> {
  const { stored, current, readFailed } = await readStored(storage);
  const storageStatus: StorageStatus = {
    timesReplaced: 0,
    saving: readFailed ? 'paused' : 'working',
    damageToReport: Object.values(stored.tables).some(({ damaged }) => damaged),
  };
  const saver: Saver = new Saver(
    storage,
    stored,
    { getState: () => store.getState(), dispatch: (action) => store.dispatch(action) },
    options,
  );

  const recording: Middleware<object, RootState> = (api) => (next) => (action) => {
    const before = api.getState();
    const result = next(action);
    if (isAction(action)) saver.record(action, before, api.getState());
    return result;
  };

  const store: OpenStore['store'] = configureStore({
    reducer,
    preloadedState: { ...current, storageStatus },
    middleware: (defaults) =>
      // The development checks walk the whole state on every event.
      defaults({ thunk: { extraArgument: saver }, immutableCheck: false, serializableCheck: false }).concat(recording),
  });
  saver.syncSoon();
  return { store, saver };
}
