import * as fc from 'fast-check';
import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { attempt, ref, right, wrong } from '../../../tests/support/records';
import { EMPTY_TABLES, TABLE_KEYS } from '../../utils/progress/userData';
import * as events from '../store/events';
import * as lessonEvents from '../store/lessonEvents';
import { resetProgress } from '../store/resetProgress';
import { saveAgain } from '../store/saveAgain';
import { openStore } from '../store/store';
import { replay } from '../store/tables';
import * as textEvents from '../store/textTables';
import { WRITE_AHEAD_KEY } from './writeAhead';

const item = fc.constantFrom('l_aleph', 'l_bet', 'w_toda').map(ref);
const outcome = fc.constantFrom({ ...right('c_dalet'), item: ref('l_dalet') }, wrong('c_dalet', 'c_resh'));
const lessonId = fc.constantFrom('one', 'two');
const round = fc.nat(2);
const textId = fc.constantFrom('first', 'second');
const text = fc.record({ id: textId, title: fc.string(), hebrew: fc.string({ unit: 'binary' }) });
const event = fc.oneof(
  fc.tuple(fc.constant('learnedSet'), item, fc.boolean()),
  fc.tuple(fc.constant('favoriteSet'), item, fc.boolean()),
  fc.tuple(fc.constant('itemViewed'), item),
  fc.tuple(fc.constant('answerRecorded'), outcome),
  fc.tuple(fc.constant('lessonFinished'), lessonId, fc.record({ round, isPass: fc.boolean() })),
  fc.tuple(fc.constant('lessonRestarted'), fc.record({ lessonId, round })),
  fc.tuple(
    fc.constant('lessonStepReached'),
    fc.record({
      lessonId,
      round,
      stepsPassed: fc.nat(3),
      seed: fc.nat(),
      stepId: fc.string(),
      missedStepIds: fc.constant([]),
    }),
  ),
  fc.tuple(
    fc.constant('quizFinished'),
    fc.record({
      attempt: fc.nat(10).map((correct) => attempt('letters', correct)),
      outcomes: fc.array(outcome, { minLength: 1, maxLength: 3 }),
    }),
  ),
  fc.tuple(fc.constant('reviewFinished')),
  fc.tuple(fc.constant('textPlaceReached'), textId, fc.nat()),
  fc.tuple(fc.constant('textFinished'), textId),
  fc.tuple(fc.constant('ownTextSaved'), text, fc.option(text, { nil: undefined })),
  fc.tuple(fc.constant('ownTextDeleted'), fc.record({ textId })),
  fc.tuple(fc.constant('settingsChanged'), fc.record({ theme: fc.constantFrom('light', 'dark') })),
);
const anyKey = fc.constantFrom(...TABLE_KEYS, WRITE_AHEAD_KEY);
const finishWrites = fc.tuple(fc.constant('finishWrites'), fc.integer({ min: 1, max: 9 }), fc.nat());

const actionOf = ([name, ...values]) => Reflect.get({ ...events, ...lessonEvents, ...textEvents }, name)(...values);
const tablesOf = (state) => Object.fromEntries(TABLE_KEYS.map((key) => [key, state[key]]));
// Timers are fake and stay still, so only the test decides when a retry runs.
const flush = () => new Promise(jest.requireActual('node:timers').setImmediate);

async function releaseWrites(storage, count, which = 0) {
  for (let left = count; left > 0 && storage.heldWrites.length > 0; left -= 1) {
    storage.heldWrites.splice(which % storage.heldWrites.length, 1)[0]();
    await flush();
  }
}

beforeEach(() => jest.useFakeTimers());

/**
 * The model keeps every state of all the tables since the last one that was confirmed. A restart may find any one of
 * those, whole: nothing older, and no mixture.
 */
class Run {
  storage = new MemoryStorage();
  history = [EMPTY_TABLES];
  confirmed = 0;
  /** Done while saving is paused. */
  held?: object[];
  /** From a reset until it is saved. */
  keepsRoom = false;
  app;

  constructor(private shared: boolean) {}

  note(action) {
    if (this.held) this.held.push(action);
    else this.history.push(replay(this.history.at(-1), [action]));
  }

  confirmation() {
    const reached = this.history.length - 1;
    return () => (this.confirmed = Math.max(this.confirmed, reached));
  }

  act(described) {
    const action = actionOf(described);
    this.app.store.dispatch(action);
    this.note(action);
  }

  reset(includeFavorites) {
    // With no room for the write-ahead record, Reset erases without one. Saver.test.ts covers that.
    this.storage.failingWrites.delete(WRITE_AHEAD_KEY);
    this.keepsRoom = true;
    if (!this.held) this.note(events.progressReset({ includeFavorites }));
    const confirm = this.confirmation();
    void this.app.store.dispatch(resetProgress(includeFavorites)).then((result) => result === 'done' && confirm());
  }

  toggleFailure(key) {
    if (key === WRITE_AHEAD_KEY && this.keepsRoom) return;
    if (!this.storage.failingWrites.delete(key)) this.storage.failingWrites.add(key);
  }

  finishWrites = (count, which) => releaseWrites(this.storage, count, which);

  /** With working storage and time to spare, everything must be saved. */
  async settle() {
    this.storage.failingWrites.clear();
    void this.app.saver.sync();
    await flush();
    await releaseWrites(this.storage, Infinity);
    if (this.held) return;
    this.confirmation()();
    this.keepsRoom = false;
    expect(tablesOf(this.app.store.getState())).toEqual(this.history.at(-1));
    expect(this.storage.values.has(WRITE_AHEAD_KEY)).toBe(false);
  }

  /** The value has become readable, so nothing may be lost: neither it, nor what was done meanwhile. */
  async saveAgain() {
    const { held } = this;
    if (!held) return;
    this.held = undefined;
    this.storage.failingReads.clear();
    this.found((await openStore(this.storage, { defer: () => undefined })).store);
    held.forEach((action) => this.note(action));
    this.app.store.dispatch(saveAgain());
  }

  found(store) {
    const tables = tablesOf(store.getState());
    expect(this.history.slice(this.confirmed)).toContainEqual(tables);
    this.history.push(tables);
    this.confirmation()();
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
    this.keepsRoom = false;
    this.app = await openStore(this.storage, this.shared ? { takeTurn: (work) => work() } : {});
    this.held = unreadableKey ? [] : undefined;
    if (!this.held) this.found(this.app.store);
  }
}

test('through delays, failures and restarts, each event is saved whole, and nothing confirmed is lost', async () => {
  const step = fc.oneof(
    { weight: 5, arbitrary: fc.tuple(fc.constant('act'), event) },
    { weight: 4, arbitrary: finishWrites },
    fc.tuple(fc.constant('reset'), fc.boolean()),
    fc.tuple(fc.constant('toggleFailure'), anyKey),
    fc.tuple(fc.constant('settle')),
    fc.tuple(fc.constant('saveAgain')),
    { weight: 2, arbitrary: fc.tuple(fc.constant('restart'), fc.option(anyKey, { freq: 2 }), fc.boolean()) },
  );
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(step, { maxLength: 50, size: 'max' }), async (shared, steps) => {
      const run = new Run(shared);
      for (const [name, ...values] of [['restart'], ...steps, ['restart']]) {
        await run[name](...values);
        await flush();
      }
      run.app.saver.stop();
    }),
    { numRuns: 500 },
  );
});

test('however two tabs’ writes are delayed or fail, they agree in the end, and count each answer once', async () => {
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(fc.constant('act'), fc.nat(1), event) },
    { weight: 2, arbitrary: finishWrites },
    fc.tuple(fc.constant('toggleFailure'), anyKey),
  );
  // What comes out the same in whichever order the tabs save.
  const counts = ({ progress, mixUps, quizAttempts, lessons, schedule, practice }) => ({
    allAnswers: practice.answers,
    isScheduled: 'c_dalet' in schedule,
    answers: progress['letter:l_dalet']?.timesSeen,
    slips: mixUps[0]?.slips,
    scores: quizAttempts.map(({ correct }) => correct).sort(),
    keys: Object.keys({ ...progress, ...lessons }).sort(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const storage = new MemoryStorage();
      const open = () => openStore(storage, { takeTurn: storage.takeTurn });
      const tabs = [await open(), await open()];
      const done = [];
      storage.heldWrites = [];
      for (const [name, first, second] of steps) {
        if (name === 'act') done.push(tabs[first].store.dispatch(actionOf(second)));
        else if (name === 'finishWrites') await releaseWrites(storage, first, second);
        else if (!storage.failingWrites.delete(first)) storage.failingWrites.add(first);
        await flush();
      }
      storage.failingWrites.clear();
      storage.releaseWrites();
      for (const { saver } of [...tabs, ...tabs]) await saver.sync();

      const saved = tablesOf((await open()).store.getState());
      expect(tabs.map(({ store }) => tablesOf(store.getState()))).toEqual([saved, saved]);
      expect(counts(saved)).toEqual(counts(replay(EMPTY_TABLES, done)));
    }),
    { numRuns: 200 },
  );
});
