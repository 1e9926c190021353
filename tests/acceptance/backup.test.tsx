import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { screen } from 'expo-router/testing-library';
import sample from '../fixtures/stored-v2.json';
import { launch, openTab, relaunch, tap, tapButton, text, wait } from '../support/app';
import { device } from '../support/device';
import { phoneFiles } from '../support/phoneFiles';
import { favorites, learned, TIME } from '../support/records';
import { ownText } from '../support/texts';

jest.mock('expo-file-system', () => jest.requireActual('../support/phoneFiles').fileSystemStandIn);
jest.mock('expo-sharing', () => jest.requireActual('../support/phoneFiles').sharingStandIn);
jest.mock('expo-document-picker', () => jest.requireActual('../support/phoneFiles').pickerStandIn);

beforeEach(() => {
  phoneFiles.reset();
  jest.useFakeTimers({ now: new Date('2027-01-07T20:00:00Z') });
});

const HERE = { progress: learned('l_mem'), favorites: favorites('w_toda') };
const COPY = { app: 'hebrew-reading', savedAt: TIME, favorites: favorites('l_bet', 'l_he') };
const storedNow = () => Object.fromEntries(device.storage.values);
const undoButton = () => screen.queryByRole('button', { name: 'Undo the restore' });

async function pick(contents?: string | Uint8Array) {
  phoneFiles.toPick = contents === undefined ? undefined : Buffer.from(contents);
  await tap('backup-restore');
}

test('a copy moves to another device, renamed and saved again with a BOM, CRLF and new indentation', async () => {
  await launch('/settings', sample);
  const first = storedNow();
  await tap('backup-save');
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(phoneFiles.shared[0].text), null, '\t').replaceAll('\n', '\r\n')}`;

  screen.unmount();
  await launch('/settings', HERE);
  const second = storedNow();
  await pick(resaved);
  expect(
    screen.getByText(/^The copy from 7 January 2027 at 12:00 holds 1 finished lesson, .* 252 quizzes, /),
  ).toBeVisible();
  expect(screen.getByText(/what is here now: 1 learned card and 1 favorite\./)).toBeVisible();
  expect(storedNow()).toEqual(second);
  await tap('backup-confirm');
  expect(screen.getByText(/^The copy has been restored/)).toBeOnTheScreen();
  expect(screen.getByTestId('theme-dark')).toBeSelected();
  for (const [key, json] of Object.entries(first)) expect(device.storage.json(key)).toEqual(JSON.parse(json));
});

test('Undo outlasts other taps and a restart, asks first, and brings back what was there', async () => {
  await launch('/settings', HERE);
  const before = storedNow();
  await pick(JSON.stringify(COPY));
  await tap('backup-confirm');
  await openTab('Home');
  await wait(60_000);
  await relaunch('/settings');
  await tapButton('Undo the restore');
  expect(screen.getByText(/holds 1 learned card and 1 favorite/)).toBeVisible();
  await tapButton('Cancel');
  expect(device.storage.json('favorites')).toEqual(COPY.favorites);
  await tapButton('Undo the restore');
  await tapButton('Undo');
  expect([storedNow(), undoButton()]).toEqual([before, null]);
});

test('a copy is claimed only where it is known to exist', async () => {
  await launch('/settings', HERE);
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    phoneFiles.picksFolder = false;
    await tap('backup-save');
    expect([phoneFiles.shared, device.announced]).toEqual([[], []]);
    expect(phoneFiles.pickerStart).toMatch(/primary%3ADocuments$/);
    expect(screen.getByTestId('backup-save')).toHaveTextContent(/choose or make a folder/);
    phoneFiles.picksFolder = true;
    await tap('backup-save');
    expect(device.announced).toEqual(['The copy is in the folder that you chose.']);
  }
  await tap(isAndroid ? 'backup-send' : 'backup-save');
  expect(device.announced.at(-1)).toBe('If you saved or sent a copy, its name is hebrew-reading-2027-01-07.json.');
});

test('after a restore, another restore and a Reset each name what they would erase for good', async () => {
  await launch('/settings', { ...HERE, ownTexts: [ownText('a', 'בָּא', 'Kiddush')] });
  await pick(JSON.stringify(COPY));
  await tap('backup-confirm');
  await relaunch('/item/letter/l_dalet');
  await tap('item-learned');
  await relaunch('/settings');
  await pick(JSON.stringify(COPY));
  expect(screen.getByText(/since the last restore will be lost for good, including 1 learned card\.$/)).toBeVisible();
  expect(screen.getByText(/^Undo will bring back .*“Kiddush”/)).toBeVisible();
  expect(screen.queryByText(/You can undo this\./)).toBeNull();
  await tap('backup-confirm');

  await tapButton('Reset progress');
  await tapButton('Continue');
  expect(screen.getByText(/before the restore will be lost for good: .*“Kiddush”/)).toBeVisible();
  expect(screen.queryByText(/your own texts will be kept/)).toBeNull();
});

test.each([
  ['2026-12-31T20:00:00Z', true],
  ['2026-12-30T20:00:00Z', false],
])('Undo is offered for a week: after a restore at %s, %s', async (restoredAt, isOffered) => {
  await launch('/settings', { lastRestore: { restoredAt, laterTables: {} } });
  expect(undoButton() !== null).toBe(isOffered);
});

test('a file that is no copy gets a message that names the cause, and changes nothing', async () => {
  await launch('/settings', HERE);
  const before = storedNow();
  for (const [contents, cause] of [
    ['', /is empty/],
    [JSON.stringify(COPY).slice(0, -20), /cut short/],
    [readFileSync('package.json'), /not a copy from this app/],
    [readFileSync('assets/images/icon.png'), /is a picture/],
    ['[1, 2]', /not a copy from this app/],
    [Buffer.alloc(11e6, ' '), /over 10 MB/],
    ['Dear diary', /not a copy from this app/],
  ]) {
    await pick(contents);
    expect(text('backup-failure')).toMatch(cause);
    expect(device.announced.at(-1)).toMatch(cause);
    expect(screen.queryByTestId('backup-confirm')).toBeNull();
  }
  await pick(undefined);
  expect(screen.queryByTestId('backup-failure')).toBeNull();
  expect(storedNow()).toEqual(before);
});

test('damaged records are counted before it asks, and Cancel changes nothing', async () => {
  await launch('/settings', HERE);
  const before = storedNow();
  await pick(JSON.stringify({ ...COPY, favorites: [...COPY.favorites, null, {}] }));
  expect(screen.getByText(/2 records can’t be read/)).toBeVisible();
  expect(screen.getByText(/holds 2 favorites/)).toBeVisible();
  await tapButton('Cancel');
  expect(storedNow()).toEqual(before);
});

test('with no room, a restore changes nothing on screen either, and a copy that fails says so', async () => {
  await launch('/settings', HERE);
  const before = storedNow();
  device.storage.failingWrites.add('*');
  await pick(JSON.stringify({ ...COPY, settings: { theme: 'dark' } }));
  await tap('backup-confirm');
  expect(text('backup-failure')).toMatch(/free space, and try again. Nothing has changed/);
  expect(screen.getByTestId('theme-system')).toBeSelected();
  expect([storedNow(), undoButton()]).toEqual([before, null]);
  phoneFiles.isFull = true;
  await tap('backup-save');
  expect(text('backup-failure')).toMatch(/could not be made/);
});
