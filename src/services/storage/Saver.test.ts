import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { attempt, attempts, favorites, learned, ref, tenYears } from '../../../tests/support/records';
import { totalsByType } from '../../utils/scoring';
import { EMPTY_TABLES, TABLE_KEYS } from '../../utils/userData';
import { favoriteSet, learnedSet, quizFinished, settingsChanged } from '../store/events';
import { resetProgress } from '../store/resetProgress';
import { openStore } from '../store/store';
import { RETRY_MS } from './Saver';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const idle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const finish = (record) => quizFinished({ attempt: record, answers: [], isNewBest: false });
const copies = (storage) => [...storage.values].filter(([key]) => key.startsWith('damaged:')).map(([, text]) => text);

async function open(storage, shared = false) {
  const opened = await openStore(storage, shared);
  await idle();
  return { ...opened, dispatch: opened.store.dispatch, state: opened.store.getState };
}

describe('damage', () => {
  test.each(TABLE_KEYS.flatMap((key) => ['[{"itemType":"le', 'null', '7', '"text"'].map((text) => [key, text])))(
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
      settings: { theme: 'purple', soundsOn: false },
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
  expect([...storage.values.keys()]).toEqual(['progress', 'favorites']);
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

test.each(['quizAttempts', 'bestScores'])(
  'dying before %s is written leaves best scores and attempts agreeing',
  async (key) => {
    const storage = new MemoryStorage({ quizAttempts: [attempt('letters', 5)] });
    const { dispatch, saver } = await open(storage);
    storage.failingWrites.add(key);
    dispatch(finish(attempt('letters', 9, 1)));
    await idle();
    saver.stop();
    storage.failingWrites.clear();
    const { quizAttempts, bestScores } = (await open(storage)).state();
    expect([quizAttempts.length, bestScores.letters.percent]).toEqual(key === 'bestScores' ? [2, 90] : [1, 50]);
  },
);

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

  test('one does not bring back what the other has reset', async () => {
    const storage = new MemoryStorage({ progress: learned('l_bet') });
    const [first, second] = [await open(storage, true), await open(storage, true)];
    await first.dispatch(resetProgress(false));
    second.dispatch(learnedSet(ref('l_he'), true));
    await idle();
    expect(Object.keys(storage.json('progress'))).toEqual(['letter:l_he']);
  });
});
