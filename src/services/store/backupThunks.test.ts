import * as fc from 'fast-check';
import sampleV1 from '../../../tests/fixtures/stored-v1.json';
import sampleV2 from '../../../tests/fixtures/stored-v2.json';
import sampleV3 from '../../../tests/fixtures/stored-v3.json';
import sampleV4 from '../../../tests/fixtures/stored-v4.json';
import sampleV5 from '../../../tests/fixtures/stored-v5.json';
import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { phoneFiles } from '../../../tests/support/phoneFiles';
import { attempt, favorites, learned, ref, tenYears, TIME } from '../../../tests/support/records';
import { TABLE_KEYS } from '../../utils/progress/userData';
import { FILE_SAVERS } from '../platform/files';
import { readBackup } from '../storage/backup';
import { pickCopy, readUndoCopy, restoreCopy, saveCopy } from './backupThunks';
import { favoriteSet, learnedSet } from './events';
import { resetProgress } from './resetProgress';
import { openStore } from './store';

jest.mock('expo-file-system', () => jest.requireActual('../../../tests/support/phoneFiles').fileSystemStandIn);
jest.mock('expo-sharing', () => jest.requireActual('../../../tests/support/phoneFiles').sharingStandIn);
jest.mock('expo-document-picker', () => jest.requireActual('../../../tests/support/phoneFiles').pickerStandIn);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T20:00:00Z') });
  phoneFiles.reset();
});
afterEach(() => jest.clearAllTimers());

const idle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const FILE_KEYS = TABLE_KEYS.filter((key) => key !== 'lastRestore');
const HERE = { progress: learned('l_mem'), favorites: favorites('w_toda'), studyDays: ['2027-01-01'] };
const fileOf = (tables) => JSON.stringify({ app: 'hebrew-reading', savedAt: TIME, ...tables });
const undoKeys = (storage) => [...storage.values.keys()].filter((key) => key.startsWith('beforeRestore:'));

async function open(storage = new MemoryStorage(HERE), shared = false) {
  const { store, saver } = await openStore(storage, shared ? { takeTurn: storage.takeTurn } : {});
  await idle(1);
  const { dispatch, getState } = store;
  return {
    storage,
    saver,
    dispatch,
    tables: () => Object.fromEntries(FILE_KEYS.map((key) => [key, getState()[key]])),
    status: () => getState().storageStatus,
    restore: (text: string) => dispatch(restoreCopy(readBackup(Buffer.from(text)), 'restore')),
    undo: async () => dispatch(restoreCopy(await dispatch(readUndoCopy()), 'undo')),
    async copy() {
      await dispatch(saveCopy(FILE_SAVERS.save));
      return phoneFiles.shared.at(-1).text;
    },
  };
}

/** Refuses a write that would take it past `total` bytes, and returns the size of each value that it takes. */
function limit(storage, total: number) {
  const { setItem } = storage;
  const sizes = [];
  storage.setItem = async (key, text) => {
    const values = new Map(storage.values).set(key, text);
    if (Buffer.byteLength([...values].flat().join('')) > total) throw new Error('Full');
    sizes.push(Buffer.byteLength(text));
    return setItem(key, text);
  };
  return sizes;
}

describe('saving a copy', () => {
  test('shares one dated file with every table, once for a double tap', async () => {
    const { dispatch, tables } = await open(new MemoryStorage(sampleV2));
    await Promise.all([dispatch(saveCopy(FILE_SAVERS.save)), dispatch(saveCopy(FILE_SAVERS.save))]);
    expect(phoneFiles.shared).toMatchObject([{ name: 'hebrew-reading-2027-01-07.json', mimeType: 'application/json' }]);
    expect(JSON.parse(phoneFiles.shared[0].text)).toEqual({
      app: 'hebrew-reading',
      savedAt: new Date().toISOString(),
      ...tables(),
      ...sampleV2,
    });
  });

  test.each(['failingWrites', 'failingReads'])('holds what is not saved yet, with %s', async (fault) => {
    const storage = new MemoryStorage(HERE);
    storage[fault].add(fault === 'failingWrites' ? '*' : 'studyDays');
    const { dispatch, copy, status } = await open(storage);
    dispatch(favoriteSet(ref('l_he'), true));
    await idle(5000);
    expect(status().saving).not.toBe('working');
    expect(JSON.parse(await copy()).favorites).toMatchObject([ref('w_toda'), ref('l_he')]);
  });
});

describe('restoring', () => {
  test.each([
    [1, sampleV1],
    [2, sampleV2],
    [3, sampleV3],
    [4, sampleV4],
    [5, sampleV5],
  ])('the tables of format %i gives what a launch on them gives', async (_, sample) => {
    const launched = (await open(new MemoryStorage(sample))).tables();
    const app = await open();
    expect(await app.restore(fileOf(sample))).toBe('done');
    expect([app.tables(), (await open(app.storage)).tables()]).toEqual([launched, launched]);
  });

  test('keeps what a later version added, through a change, a launch, a copy and an Undo, until Reset', async () => {
    const later = {
      progress: { 'verse:p_1': { itemType: 'verse', itemId: 'p_1', learned: true } },
      quizAttempts: [attempt('dictation', 4), { ...attempt('letters', 4), seconds: 9 }],
      continue: { screen: 'song', songId: 'one' },
      settings: { theme: 'sepia', volume: 3 },
      songs: [{ id: 'one' }],
    };
    const app = await open(new MemoryStorage());
    await app.restore(fileOf({ ...later, favorites: favorites('l_mem') }));
    app.dispatch(learnedSet(ref('l_he'), true));
    await idle();
    expect([app.storage.values.has('songs'), app.status().damageToReport]).toEqual([false, false]);
    const next = await open(app.storage);
    await next.restore(fileOf(HERE));
    await idle(1);
    await next.restore(fileOf(sampleV2));
    expect(JSON.parse(await next.copy()).songs).toBeUndefined();
    await next.undo();
    expect(JSON.parse(await next.copy())).toMatchObject(later);
    await next.dispatch(resetProgress(true));
    expect([...app.storage.values.keys()]).toEqual(['settings']);
  });

  test.each([
    ['progress', learned('l_mem')],
    ['lessons', sampleV5.lessons],
    ['quizAttempts', [attempt('letters', 4)]],
    ['ownTexts', sampleV5.ownTexts],
    ['readings', sampleV5.readings],
    ['favorites', favorites('w_toda')],
  ])('twice leaves Undo with what was there first, though that was only %s', async (key, table) => {
    const app = await open(new MemoryStorage({ [key]: table }));
    for (const name of ['l_he', 'l_bet']) {
      await app.restore(fileOf({ favorites: favorites(name) }));
      await idle(1);
    }
    await app.undo();
    expect(app.tables()[key]).toEqual(table);
  });

  test('counts what is damaged, and restores the rest', async () => {
    const text = fileOf({ favorites: [null, ...favorites('l_bet'), { itemId: 7 }], studyDays: ['soon'], lessons: 7 });
    expect(readBackup(Buffer.from(text))).toMatchObject({ damagedRecords: 3, damagedTables: 1 });
    const app = await open();
    await app.restore(text);
    expect([app.tables().favorites, app.status().damageToReport]).toEqual([favorites('l_bet'), false]);
  });

  test('is refused after a failed read', async () => {
    const storage = new MemoryStorage(HERE);
    storage.failingReads.add('progress');
    const before = new Map(storage.values);
    expect(await (await open(storage)).restore(fileOf(sampleV2))).toBe('paused');
    expect(storage.values).toEqual(before);
  });

  test('with any amount of room, lands whole or changes nothing, an earlier Undo included', async () => {
    const text = fileOf({ progress: learned('l_bet', 'l_he', 'l_dalet'), quizAttempts: [attempt('letters', 4)] });
    const whole = (await open(new MemoryStorage(JSON.parse(text)))).tables();
    const outcomes = new Set();
    for (let room = 0; room < 4000; room += 50) {
      const app = await open();
      await app.restore(fileOf({ favorites: favorites('l_he', 'l_bet') }));
      await idle(1);
      const before = { values: new Map(app.storage.values), tables: app.tables() };
      limit(app.storage, Buffer.byteLength([...before.values].flat().join('')) + room);
      const outcome = await app.restore(text);
      outcomes.add(outcome);
      if (outcome === 'noRoom') expect({ values: app.storage.values, tables: app.tables() }).toEqual(before);
      else expect([app.tables(), (await open(app.storage)).tables()]).toEqual([whole, whole]);
      expect([app.status().saving, undoKeys(app.storage).length]).toEqual(['working', 1]);
    }
    expect([...outcomes]).toEqual(['noRoom', 'done']);
  });

  test('dying after any number of its writes leaves all of it or none', async () => {
    const { tables: before } = await open();
    const { tables: whole } = await open(new MemoryStorage(sampleV2));
    const found = [];
    for (let writes = 0; found.at(-1) !== 'all'; writes += 1) {
      const { storage, restore } = await open();
      storage.heldWrites = [];
      void restore(fileOf(sampleV2));
      await idle();
      for (let count = 0; count < writes; count += 1) await idle(storage.heldWrites.pop()() ?? 0);
      const next = await open(new MemoryStorage(Object.fromEntries(storage.values)));
      found.push(undoKeys(next.storage).length > 0 ? 'all' : 'none');
      expect(next.tables()).toEqual(found.at(-1) === 'all' ? whole() : before());
    }
    expect(found.length).toBeGreaterThan(10);
  });

  test('reaches another tab, and Undo there brings back even what only that tab had saved', async () => {
    const storage = new MemoryStorage(HERE);
    const [first, second] = [await open(storage, true), await open(storage, true)];
    second.dispatch(favoriteSet(ref('l_he'), true));
    await idle();
    const before = second.tables();
    await first.restore(fileOf(sampleV2));
    await second.saver.sync();
    expect(second.tables()).toMatchObject({ favorites: sampleV2.favorites });
    await second.undo();
    await first.saver.sync();
    expect([first.tables(), second.tables(), undoKeys(storage)]).toEqual([before, before, []]);
  });

  test('any number of times in a row, Undo returns what was there before the first', async () => {
    const app = await open();
    const before = app.tables();
    for (const sample of [sampleV1, sampleV2, {}]) {
      await app.restore(fileOf(sample));
      app.dispatch(favoriteSet(ref('l_he'), true));
      await idle(1);
    }
    await app.undo();
    expect([app.tables(), undoKeys(app.storage)]).toEqual([before, []]);
  });

  test('what Undo kept is deleted once its week is over, and no other tab takes that for a restore', async () => {
    const app = await open(new MemoryStorage(HERE), true);
    await app.restore(fileOf({ ...sampleV2, songs: ['one'] }));
    for (const [days, copies] of [
      [7, 1],
      [1, 0],
    ]) {
      await idle(days * 86_400_000);
      await open(app.storage, true);
      expect(undoKeys(app.storage)).toHaveLength(copies);
    }
    await app.saver.sync();
    expect([JSON.parse(await app.copy()).songs, app.status().timesReplaced]).toEqual([['one'], 0]);
  });

  test('other tabs, and only they, learn of a restore, an Undo and a Reset', async () => {
    const storage = new MemoryStorage({ ...HERE, practice: { answers: 3, reviewedOn: null } });
    const [first, second] = [await open(storage, true), await open(storage, true)];
    const counts = [];
    for (const change of [
      () => first.dispatch(learnedSet(ref('l_he'), true)),
      () => first.restore(fileOf(sampleV2)),
      first.undo,
      () => first.dispatch(resetProgress(false)),
    ]) {
      await change();
      await idle(1);
      await second.saver.sync();
      counts.push(second.status().timesReplaced);
    }
    expect([counts, first.status().timesReplaced]).toEqual([[0, 1, 2, 3], 0]);
  });

  test('Reset takes the Undo with it', async () => {
    const app = await open();
    await app.restore(fileOf(sampleV2));
    await app.dispatch(resetProgress(false));
    expect([...app.storage.values.keys()].sort()).toEqual(['favorites', 'settings']);
  });

  test('ten years and twenty full texts, twice over the same, stay within Android’s limits', async () => {
    // A presentation form takes three bytes, the most for one character.
    const fullOf = (letter: string) => ({
      ...tenYears('2027-01-07'),
      ownTexts: Array.from({ length: 20 }, (_, id) => ({
        id: `${id}`,
        title: '',
        hebrew: letter.repeat(20_000),
        addedAt: TIME,
      })),
    });
    const app = await open(new MemoryStorage(fullOf('\uFB31')));
    const sizes = limit(app.storage, 6 * 2 ** 20);
    const results = [
      await app.restore(fileOf(fullOf('\uFB32'))),
      await idle(1),
      await app.restore(fileOf(fullOf('\uFB33'))),
    ];
    expect([...results, await app.undo()]).toEqual(['done', undefined, 'done', 'done']);
    expect(app.tables().ownTexts[19].hebrew[0]).toBe('\uFB31');
    expect(Math.max(...sizes)).toBeLessThan(2e6);
  });
});

describe('reading a file', () => {
  test('refuses one over 10 MB unread, and one that Android could not read back', async () => {
    phoneFiles.toPick = Buffer.alloc(10_000_001, ' ');
    expect([await pickCopy(), phoneFiles.reads]).toEqual(['tooLarge', 0]);
    phoneFiles.toPick = Buffer.from(fileOf({ songs: 'א'.repeat(1e6) }));
    expect(await pickCopy()).toBe('holdsTooMuch');
  });

  test('knows one that is cut at any byte', () => {
    const bytes = Buffer.from(fileOf({ ownTexts: [{ id: 'a', title: '', hebrew: 'שָׁלוֹם', addedAt: TIME }] }));
    const faults = Array.from({ length: bytes.length - 1 }, (_, index) => readBackup(bytes.subarray(0, index + 1)));
    expect([...new Set(faults)]).toEqual(['broken']);
  });

  test('whatever its tables hold, a copy restores to what a launch reads without damage', async () => {
    const tables = fc.dictionary(
      fc.constantFrom(...TABLE_KEYS, 'savedAt', 'pendingWrites', '__proto__'),
      fc.jsonValue(),
    );
    await fc.assert(
      fc.asyncProperty(tables, async (held) => {
        const app = await open();
        expect(await app.restore(fileOf(held))).toBe('done');
        const next = await open(app.storage);
        expect([JSON.stringify(next.tables()), next.status().damageToReport]).toEqual([
          JSON.stringify(app.tables()),
          false,
        ]);
      }),
    );
  });
});
