import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { attempt, attempts, favorites, learned, ref, right, tenYears, wrong } from '../../../tests/support/records';
import { totalsByType } from '../../utils/quiz/scoring';
import { EMPTY_TABLES, TABLE_KEYS } from '../../utils/progress/userData';
import { answerRecorded, favoriteSet, itemViewed, learnedSet, quizFinished, settingsChanged } from '../store/events';
import { lessonFinished } from '../store/lessonEvents';
import { resetProgress } from '../store/resetProgress';
import { saveAgain } from '../store/saveAgain';
import { openStore } from '../store/store';
import { RETRY_MS } from './Saver';
import { WRITE_AHEAD_KEY } from './writeAhead';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const idle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const finish = (record, outcomes = []) => quizFinished({ attempt: record, outcomes, isNewBest: false });
const copies = (storage) => [...storage.values].filter(([key]) => key.startsWith('damaged:')).map(([, text]) => text);

async function open(storage, shared = false) {
  const opened = await openStore(storage, shared ? { takeTurn: storage.takeTurn } : {});
  await idle();
  return { ...opened, dispatch: opened.store.dispatch, state: opened.store.getState };
}

describe('damage', () => {
  test.each(TABLE_KEYS.flatMap((key) => ['[{"itemType":"le', 'null', '-7', '"text"'].map((text) => [key, text])))(
    '%s holding %s is kept aside and reported once',
    async (key, text) => {
      const storage = new MemoryStorage({ studyDays: ['2027-01-04'], favorites: favorites('l_bet'), [key]: text });
      const { state } = await open(storage);
      expect(state()).toMatchObject({
        studyDays: ['2027-01-04'],
        favorites: favorites('l_bet'),
        [key]: EMPTY_TABLES[key],
      });
      expect(state().storageStatus.damageToReport).toBe(true);
      expect(copies(storage)).toEqual([text]);
      expect((await open(storage)).state().storageStatus.damageToReport).toBe(false);
    },
  );

  test('good records survive a bad one, with any fields that this version does not know', async () => {
    const good = { ...attempt('letters', 7), later: 1 };
    const storage = new MemoryStorage({
      progress: { ...learned('l_bet'), 'letter:l_he': { learned: 'yes' } },
      quizAttempts: [null, good, attempt('letters', 11)],
      studyDays: ['2027-01-04', 'Tuesday', '2027-01-02'],
      settings: { theme: 7, soundsOn: false },
    });
    await open(storage);
    expect(['progress', 'quizAttempts', 'studyDays', 'settings'].map((key) => storage.json(key))).toEqual([
      learned('l_bet'),
      [good],
      ['2027-01-02', '2027-01-04'],
      { ...EMPTY_TABLES.settings, soundsOn: false },
    ]);
  });

  test('damaged text is not overwritten until its copy is safe', async () => {
    const storage = new MemoryStorage({ favorites: '[{' });
    const { setItem } = storage;
    storage.setItem = (key, text) =>
      key.startsWith('damaged:') ? Promise.reject(new Error('full')) : setItem(key, text);
    (await open(storage)).dispatch(favoriteSet(ref('l_bet'), true));
    await idle();
    expect(storage.values.get('favorites')).toBe('[{');
    storage.setItem = setItem;
    await idle(5 * RETRY_MS);
    expect([copies(storage), storage.json('favorites').length]).toEqual([['[{'], 1]);
  });

  test('a long damaged text is kept whole, in parts under 1 MB, until Reset', async () => {
    const text = JSON.stringify(attempts(7000)).slice(0, -9);
    const storage = new MemoryStorage({ quizAttempts: text });
    const { dispatch } = await open(storage);
    expect(copies(storage).join('') === text).toBe(true);
    expect(Math.max(...copies(storage).map(({ length }) => length))).toBeLessThan(1e6);
    await dispatch(resetProgress(false));
    expect(copies(storage)).toEqual([]);
  });
});

describe('records of a kind that this version does not know', () => {
  const later = {
    progress: { 'verse:p_1': { itemType: 'verse', itemId: 'p_1', learned: true } },
    favorites: [{ itemType: 'verse', itemId: 'l_bet', addedAt: 'then' }],
    quizAttempts: [attempt('dictation', 4), { ...attempt('letters', 4), scope: 'weak' }],
    bestScores: { dictation: { type: 'dictation', percent: 40, achievedAt: 'then' } },
    continue: { screen: 'story', storyId: 'one' },
  };

  test('are unseen, and are not damage', async () => {
    const storage = new MemoryStorage(later);
    const before = new Map(storage.values);
    const { state } = await open(storage);
    expect(Object.keys(later).map((key) => state()[key])).toEqual([{}, [], [], {}, null]);
    expect(state().storageStatus.damageToReport).toBe(false);
    expect(storage.values).toEqual(before);
  });

  test('outlast saving and folding, and go with Reset', async () => {
    const storage = new MemoryStorage({ ...later, quizAttempts: [...later.quizAttempts, ...attempts(600)] });
    const { dispatch } = await open(storage);
    [learnedSet(ref('l_bet'), true), favoriteSet(ref('l_bet'), true), finish(attempt('letters', 10))].forEach(dispatch);
    await idle();
    expect(storage.json('progress')).toMatchObject({ ...later.progress, 'letter:l_bet': { learned: true } });
    expect(storage.json('favorites')).toMatchObject([...later.favorites, ref('l_bet')]);
    expect(storage.json('quizAttempts').slice(0, 2)).toEqual(later.quizAttempts);
    expect(storage.json('bestScores')).toMatchObject({ ...later.bestScores, letters: { percent: 100 } });
    expect(storage.json('continue')).toEqual(later.continue);
    await dispatch(resetProgress(true));
    expect([...storage.values]).toEqual([]);
  });

  test('give way to a newer Continue', async () => {
    const storage = new MemoryStorage(later);
    (await open(storage)).dispatch(itemViewed(ref('l_he')));
    await idle();
    expect(storage.json('continue').itemId).toBe('l_he');
  });
});

describe.each([false, true])('saving again after a failed read (shared: %s)', (shared) => {
  async function openPaused() {
    const storage = new MemoryStorage({ progress: learned('l_bet'), favorites: favorites('w_toda') });
    storage.failingReads.add('progress');
    const app = await open(storage, shared);
    app.dispatch(learnedSet(ref('l_he'), true));
    return { storage, ...app };
  }
  async function kept(storage) {
    await idle();
    const { progress, favorites: starred, storageStatus } = (await open(storage)).state();
    return [storageStatus.saving, ...[...Object.values(progress), ...starred].map(({ itemId }) => itemId)];
  }

  test('keeps what can be read, and what was done meanwhile', async () => {
    const { storage, dispatch, state } = await openPaused();
    dispatch(saveAgain());
    expect(await kept(storage)).toEqual(['working', 'l_he', 'w_toda']);
    expect(state().storageStatus.saving).toBe('working');
    expect(await dispatch(resetProgress(true))).toBe('done');
  });

  test('keeps a value that only the second read gets, and one that only the first did', async () => {
    const { storage, dispatch } = await openPaused();
    storage.failingReads = new Set(['favorites']);
    dispatch(saveAgain());
    expect(await kept(storage)).toEqual(['working', 'l_bet', 'l_he', 'w_toda']);
  });

  test('goes on saving if the key stays unreadable', async () => {
    const { storage, dispatch } = await openPaused();
    dispatch(saveAgain());
    await idle();
    storage.failingReads.add('progress');
    dispatch(favoriteSet(ref('l_mem'), true));
    await idle();
    expect(storage.json('favorites')).toHaveLength(2);
  });
});

test('a save waits for its moment', async () => {
  const storage = new MemoryStorage();
  const { store } = await openStore(storage, { defer: (save) => setTimeout(save, 16) });
  await idle(16);
  store.dispatch(learnedSet(ref('l_bet'), true));
  await idle(15);
  expect(storage.values.size).toBe(0);
  await idle(1);
  expect(storage.json('progress')).not.toBeNull();
});

test('after a failed read nothing is written, not even by Reset', async () => {
  const storage = new MemoryStorage({ progress: learned('l_bet'), favorites: favorites('w_toda') });
  const before = new Map(storage.values);
  // iOS reports the value as missing on a second try.
  storage.multiGet = () => Promise.reject(new Error('unreadable'));
  storage.getItem = async (key) => (key === 'progress' ? null : (storage.values.get(key) ?? null));
  const { dispatch, state } = await open(storage);
  dispatch(settingsChanged({ theme: 'dark' }));
  expect(await dispatch(resetProgress(true))).toBe('refused');
  await idle(60_000);
  expect(state().favorites).toHaveLength(1);
  expect(storage.values).toEqual(before);
});

test('a failed write is saved with the next change to another key', async () => {
  const storage = new MemoryStorage();
  const { dispatch } = await open(storage);
  storage.failingWrites.add('progress');
  dispatch(learnedSet(ref('l_bet'), true));
  await idle();
  storage.failingWrites.clear();
  dispatch(favoriteSet(ref('l_he'), true));
  await idle();
  expect([...storage.values.keys()].sort()).toEqual(['favorites', 'format', 'progress', 'schedule', 'studyDays']);
});

test('behind a slow write, the last change wins', async () => {
  const storage = new MemoryStorage();
  const { dispatch } = await open(storage);
  storage.heldWrites = [];
  for (const theme of ['dark', 'system', 'light']) {
    dispatch(settingsChanged({ theme }));
    await idle();
  }
  expect(storage.heldWrites).toHaveLength(1);
  storage.releaseWrites();
  await idle();
  expect(storage.json('settings').theme).toBe('light');
});

test('Reset behind a pending write brings nothing back and erases nothing newer', async () => {
  const storage = new MemoryStorage();
  const { dispatch } = await open(storage);
  storage.heldWrites = [];
  dispatch(learnedSet(ref('l_bet'), true));
  await idle();
  const report = jest.fn();
  void dispatch(resetProgress(false)).then(report);
  dispatch(learnedSet(ref('l_he'), true));
  await idle();
  expect(report).not.toHaveBeenCalled();
  storage.releaseWrites();
  await idle();
  expect(report).toHaveBeenCalledWith('done');
  expect(Object.keys(storage.json('progress'))).toEqual(['letter:l_he']);
});

test('a reset that was cut short is finished at the next launch', async () => {
  const storage = new MemoryStorage({
    progress: learned('l_bet'),
    quizAttempts: attempts(3),
    favorites: favorites('l_he'),
  });
  const { dispatch, saver } = await open(storage);
  storage.failingWrites.add('progress');
  expect(await dispatch(resetProgress(false))).toBe('unfinished');
  saver.stop();
  storage.failingWrites.clear();
  expect((await open(storage)).state().progress).toEqual({});
  expect([...storage.values.keys()]).toEqual(['favorites']);
});

test('a reset that format 1 left unfinished is finished', async () => {
  const storage = new MemoryStorage({
    resetInProgress: ['quizAttempts', 'bestScores', 'progress', 'continue', 'studyDays'],
    progress: learned('l_bet'),
    favorites: favorites('l_he'),
  });
  expect((await open(storage)).state()).toMatchObject({ progress: {}, favorites: favorites('l_he') });
  expect([...storage.values.keys()]).toEqual(['favorites']);
});

test('Reset works on a full disk', async () => {
  const storage = new MemoryStorage({ progress: learned('l_bet'), quizAttempts: attempts(3) });
  const { dispatch } = await open(storage);
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    storage.values.has('quizAttempts') ? Promise.reject(new Error('full')) : setItem(key, text);
  dispatch(settingsChanged({ theme: 'dark' }));
  expect(await dispatch(resetProgress(false))).toBe('done');
  expect([...storage.values.keys()]).toEqual(['settings']);
});

test('Reset clears lessons, the schedule and mix-ups', async () => {
  const storage = new MemoryStorage();
  const { dispatch } = await open(storage);
  [lessonFinished('one'), answerRecorded(wrong('c_dalet', 'c_resh'))].forEach(dispatch);
  await idle();
  expect([...storage.values.keys()]).toEqual(expect.arrayContaining(['lessons', 'schedule', 'mixUps']));
  await dispatch(resetProgress(false));
  expect([...storage.values]).toEqual([]);
});

test.each([WRITE_AHEAD_KEY, 'quizAttempts', 'bestScores', 'progress', 'schedule', 'mixUps'])(
  'dying before %s is written leaves all of a quiz or none',
  async (key) => {
    const storage = new MemoryStorage();
    const { dispatch, saver, state } = await open(storage);
    const before = state();
    storage.failingWrites.add(key);
    dispatch(finish(attempt('letters', 9), [{ ...right('c_he'), item: ref('l_he') }, wrong('c_dalet', 'c_resh')]));
    await idle();
    saver.stop();
    storage.failingWrites.clear();
    expect((await open(storage)).state()).toEqual({
      ...(key === WRITE_AHEAD_KEY ? before : state()),
      activeQuiz: before.activeQuiz,
    });
    expect(storage.values.has(WRITE_AHEAD_KEY)).toBe(false);
  },
);

test('a damaged write-ahead record is dropped, and the tables stand', async () => {
  const storage = new MemoryStorage({ [WRITE_AHEAD_KEY]: '{"favorites":nu', favorites: favorites('l_he') });
  expect((await open(storage)).state().favorites).toHaveLength(1);
  expect([...storage.values.keys()]).toEqual(['favorites']);
});

test('10,000 attempts that grow to 50,000 stay exact and small', async () => {
  const storage = new MemoryStorage(tenYears('2027-01-05'));
  for (let count = 10_000; count < 50_000; count += 5000) {
    const { dispatch } = await open(storage);
    attempts(5000, count).forEach((record) => dispatch(finish(record)));
    await idle();
    expect([...storage.values.values()].join('').length).toBeLessThan(300_000);
  }
  expect(totalsByType((await open(storage)).state().quizAttempts)).toEqual(totalsByType(attempts(50_000)));
});

describe('two tabs', () => {
  test('each adds to what the other saved, even with no word from it', async () => {
    const storage = new MemoryStorage();
    const tabs = [await open(storage, true), await open(storage, true)];
    for (const [index, id] of ['l_bet', 'l_he', 'l_mem'].entries()) {
      const { dispatch } = tabs[index % 2];
      dispatch(learnedSet(ref(id), true));
      dispatch(favoriteSet(ref(id), true));
      dispatch(finish(attempt('letters', [4, 9, 6][index], index)));
      await idle();
    }
    const { progress, favorites: starred, quizAttempts, bestScores } = (await open(storage)).state();
    expect([Object.keys(progress).length, starred.length, quizAttempts.length, bestScores.letters.percent]).toEqual([
      3, 3, 3, 90,
    ]);
  });

  test('answers given in both at the same moment each count once', async () => {
    const storage = new MemoryStorage();
    const tabs = [await open(storage, true), await open(storage, true)];
    tabs.forEach(({ dispatch }) => dispatch(answerRecorded(wrong('c_dalet', 'c_resh'))));
    await idle();
    const { progress, mixUps } = (await open(storage)).state();
    expect([progress['letter:l_dalet'].timesSeen, mixUps[0].slips]).toEqual([2, 2]);
  });

  test('a table that is damaged under an open tab is put back from it', async () => {
    const storage = new MemoryStorage({ favorites: favorites('l_bet') });
    const { saver, state } = await open(storage, true);
    storage.values.set('favorites', '[{');
    await saver.sync();
    expect([storage.json('favorites'), copies(storage)]).toEqual([favorites('l_bet'), ['[{']]);
    expect(state().storageStatus.damageToReport).toBe(true);
  });

  test('one does not bring back what the other has reset', async () => {
    const storage = new MemoryStorage({ progress: learned('l_bet') });
    const [first, second] = [await open(storage, true), await open(storage, true)];
    await first.dispatch(resetProgress(false));
    second.dispatch(learnedSet(ref('l_he'), true));
    await idle();
    expect(Object.keys(storage.json('progress'))).toEqual(['letter:l_he']);
  });
});
