import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { loadTables } from '../storage/loadTables';
import { Saver } from '../storage/Saver';
import type { Storage } from '../storage/Storage';
import { activeQuizReducer } from './activeQuiz';
import { storageStatusReducer } from './storageStatus';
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

/** `shared` says that others write to the same storage meanwhile, as browser tabs do. */
export async function openStore(storage: Storage, shared: boolean): Promise<OpenStore> {
  const loaded = await loadTables(storage);
  const saver: Saver = new Saver(storage, loaded, shared, {
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
  });

  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: () => true,
    effect: (action, api) => saver.record(action, api.getOriginalState(), api.getState()),
  });

  const store: OpenStore['store'] = configureStore({
    reducer,
    preloadedState: {
      ...loaded.tables,
      storageStatus: {
        saving: loaded.readFailed ? 'paused' : 'working',
        damageToReport: loaded.damaged.length > 0,
      } as const,
    },
    middleware: (defaults) =>
      // The development checks walk the whole state on every event, and Immer already freezes it.
      defaults({ thunk: { extraArgument: saver }, immutableCheck: false, serializableCheck: false }).prepend(
        listener.middleware,
      ),
  });
  void saver.sync();
  return { store, saver };
}
