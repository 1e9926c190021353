import { screen } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { launch, relaunch, tap, wait } from '../support/app';
import { device } from '../support/device';

const MINUTE = 60_000;
const isShownOn = () => screen.queryByText('“I can’t listen now” is on') !== null;
const onSince = (minutesAgo: number) => ({
  settings: { cannotListen: true, cannotListenSince: new Date(Date.now() - minutesAgo * MINUTE).toISOString() },
});

test('what an earlier release left on lasts one hour more, however often the app is opened', async () => {
  await launch('/settings', { settings: { cannotListen: true } });
  await wait(30 * MINUTE);
  await relaunch('/settings');
  await wait(29 * MINUTE);
  expect(isShownOn()).toBe(true);
  await wait(2 * MINUTE);
  expect([isShownOn(), device.storage.json('settings').cannotListen]).toEqual([false, false]);
});

test.each([61, -61])('switched on %d minutes ago by the clock, the first step speaks', async (minutes) => {
  await launch(`/lesson/${course.lessons[0].id}`, onSince(minutes));
  await wait(2000);
  expect(device.heard).not.toEqual([]);
});

test('Settings switches it off', async () => {
  await launch('/settings', onSince(5));
  await tap('can-listen');
  expect(isShownOn()).toBe(false);
});
