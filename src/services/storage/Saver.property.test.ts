import * as fc from 'fast-check';
import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { attempt, ref } from '../../../tests/support/records';
import { TABLE_KEYS } from '../../utils/userData';
import { favoriteSet, itemViewed, learnedSet, quizFinished, settingsChanged } from '../store/events';
import { resetProgress } from '../store/resetProgress';
import { openStore } from '../store/store';
import { RESET_MARKER } from './eraseTables';

const id = fc.constantFrom('l_aleph', 'l_bet', 'w_toda');
const step = fc.oneof(
  fc.tuple(fc.constant('learn'), id, fc.boolean()),
  fc.tuple(fc.constant('star'), id, fc.boolean()),
  fc.tuple(fc.constant('view'), id),
  fc.tuple(fc.constant('quiz'), fc.nat(10)),
  fc.tuple(fc.constant('theme'), fc.constantFrom('light', 'dark')),
  fc.tuple(fc.constant('reset'), fc.boolean()),
  fc.tuple(fc.constant('toggleFailure'), fc.constantFrom(...TABLE_KEYS, RESET_MARKER)),
  { weight: 3, arbitrary: fc.tuple(fc.constant('finishWrites'), fc.integer({ min: 1, max: 9 })) },
  fc.tuple(fc.constant('settle')),
  fc.tuple(fc.constant('restart'), fc.option(fc.constantFrom(...TABLE_KEYS), { freq: 2 }), fc.boolean()),
);

const view = (state) => ({
  progress: Object.values(state.progress)
    .filter(({ learned }) => learned)
    .map(({ itemId }) => itemId)
    .sort(),
  favorites: state.favorites.map(({ itemId }) => itemId).sort(),
  continue: state.continue?.itemId ?? null,
  quizAttempts: state.quizAttempts.map(({ correct }) => correct),
  settings: state.settings.theme,
});
const toggled = (ids, one, isOn) => [...ids.filter((other) => other !== one), ...(isOn ? [one] : [])].sort();
// Timers are fake and stay still, so only the test decides when a retry runs.
const flush = () => new Promise(jest.requireActual('node:timers').setImmediate);

/**
 * The model keeps, for each table, every value since the last one that was confirmed. A restart may find any of
 * those, and nothing older.
 */
class Run {
  storage = new MemoryStorage();
  history = { progress: [[]], favorites: [[]], continue: [null], quizAttempts: [[]], settings: ['system'] };
  /** How many of each table's first values can no longer be found. */
  confirmed = { progress: 0, favorites: 0, continue: 0, quizAttempts: 0, settings: 0 };
  isPaused = false;
  app;

  constructor(private shared: boolean) {}

  change(key, update, event?) {
    if (event) this.app.store.dispatch(event);
    if (!this.isPaused) this.history[key].push(update(this.history[key].at(-1)));
  }

  confirm(keys) {
    const reached = keys.map((key) => [key, this.history[key].length - 1]);
    return () => reached.forEach(([key, index]) => (this.confirmed[key] = Math.max(this.confirmed[key], index)));
  }

  learn = (one, isOn) => this.change('progress', (ids) => toggled(ids, one, isOn), learnedSet(ref(one), isOn));
  star = (one, isOn) => this.change('favorites', (ids) => toggled(ids, one, isOn), favoriteSet(ref(one), isOn));
  view = (one) => this.change('continue', () => one, itemViewed(ref(one)));
  theme = (theme) => this.change('settings', () => theme, settingsChanged({ theme }));
  quiz = (correct) =>
    this.change(
      'quizAttempts',
      (all) => [...all, correct],
      quizFinished({ attempt: attempt('letters', correct), answers: [] }),
    );
  toggleFailure = (key) => this.storage.failingWrites.delete(key) || this.storage.failingWrites.add(key);

  reset(includeFavorites) {
    const keys = ['progress', 'continue', 'quizAttempts', ...(includeFavorites ? ['favorites'] : [])];
    keys.forEach((key) => this.change(key, () => (key === 'continue' ? null : [])));
    const confirm = this.confirm(keys);
    void this.app.store.dispatch(resetProgress(includeFavorites)).then((outcome) => outcome === 'done' && confirm());
  }

  async finishWrites(count) {
    for (let left = count; left > 0 && this.storage.heldWrites.length > 0; left -= 1) {
      this.storage.heldWrites.shift()();
      await flush();
    }
  }

  /** With working storage and time to spare, everything must be saved. */
  async settle() {
    this.storage.failingWrites.clear();
    void this.app.saver.sync();
    await flush();
    await this.finishWrites(Infinity);
    if (!this.isPaused) this.confirm(Object.keys(this.history))();
  }

  async restart(unreadableKey = null, lastWriteLands = false) {
    this.app?.saver.stop();
    const [inFlight] = this.storage.heldWrites ?? [];
    this.storage.heldWrites = [];
    if (lastWriteLands) inFlight?.();
    await flush();
    // Whatever else the dead app was waiting for never happens.
    this.storage.heldWrites = [];
    this.storage.failingReads = new Set(unreadableKey ? [unreadableKey] : []);
    this.app = await openStore(this.storage, this.shared);
    this.isPaused = unreadableKey !== null;
    if (this.isPaused) return;

    const state = this.app.store.getState();
    for (const [key, value] of Object.entries(view(state))) {
      expect([key, this.history[key].slice(this.confirmed[key])]).toEqual([key, expect.arrayContaining([value])]);
      this.history[key].push(value);
    }
    this.confirm(Object.keys(this.history))();
    const scores = view(state).quizAttempts;
    expect(state.bestScores.letters?.percent).toBe(scores.length > 0 ? Math.max(...scores) * 10 : undefined);
  }
}

test('through delays, failures and restarts, nothing confirmed is lost and nothing reset comes back', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(step, { maxLength: 50, size: 'max' }), async (shared, steps) => {
      const run = new Run(shared);
      for (const [name, ...values] of [['restart'], ...steps, ['restart']]) {
        await run[name](...values);
        await flush();
      }
      run.app.saver.stop();
    }),
    { numRuns: 1000 },
  );
});
