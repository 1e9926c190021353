import { notificationAsync } from 'expo-haptics';
import { router, Slot } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '../../src/providers/AppProviders';
import { useClipsOnShow, useFeedback } from '../../src/providers/FeedbackProvider';
import { WAKE_MS } from '../../src/services/feedback/audio';
import { CHIMES } from '../../src/services/feedback/soundEffects';
import type { Feedback } from '../../src/services/feedback/feedback';
import { studyDay } from '../../src/utils/progress/studyDays';
import { joinedClip } from '../../src/utils/voice/clips';
import { FRAME_MS, tapButton, wait } from '../support/app';
import { CLIP_MS, device } from '../support/device';
import { phoneFiles } from '../support/phoneFiles';

const [BA, GA] = ['s_ba.m4a', 's_ga.m4a'];
const SETTINGS = { theme: 'system', soundsOn: true, hapticsOn: true, handwrittenFirst: false };
const UNAVAILABLE = 'Sound unavailable for this item';

/** The app's providers around a screen that only hands over its feedback. */
async function open(tables = {}): Promise<Feedback> {
  const report = jest.fn();
  function Probe() {
    useClipsOnShow([BA]);
    report(useFeedback());
    return null;
  }
  function Layout() {
    return (
      <AppProviders>
        <Slot />
      </AppProviders>
    );
  }
  device.storage.reset(tables);
  renderRouter({ _layout: Layout, index: Probe, other: () => null });
  await wait();
  await wait(FRAME_MS);
  return report.mock.lastCall[0];
}

test('showing a screen with sound leaves the audio system alone, and only hearing counts as studying', async () => {
  const { speak } = await open();
  expect(device).toMatchObject({ playerCount: 0, audioModeRequests: 0 });
  expect(device.storage.json('studyDays')).toBeNull();
  speak(BA);
  await wait(WAKE_MS + FRAME_MS);
  expect(device.heard).toEqual([BA]);
  expect(device.storage.json('studyDays')).toEqual([studyDay(new Date())]);
});

test.each([
  [true, [CHIMES.wrong, BA]],
  [false, [BA]],
])('with sound effects %s, an answer is followed by its Hebrew', async (soundsOn, heard) => {
  const { judge } = await open({ settings: { ...SETTINGS, soundsOn } });
  judge(false, BA);
  await wait(2000);
  expect(device.heard).toEqual(heard);
});

test('a failed word is shown and spoken, and a failed chime is not', async () => {
  const { judge, speak } = await open();
  device.brokenClips.add(CHIMES.right).add(GA);
  const failure = jest.fn();
  judge(true, BA);
  await wait(1000);
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  speak(GA, { failure });
  await wait(1000);
  expect(failure.mock.calls).toEqual([[0]]);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(device.announced).toEqual([UNAVAILABLE]);
});

test('a full disk leaves a joined word unavailable, and says so', async () => {
  const { speak } = await open();
  phoneFiles.isFull = true;
  speak(joinedClip('baˈʁuχ'));
  await wait(1000);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('hush stops the clip, and cancels the sequence', async () => {
  const { speak, hush } = await open();
  const [end, cancel] = [jest.fn(), jest.fn()];
  speak([BA, GA], { end, cancel });
  await wait(WAKE_MS + 100);
  hush();
  expect(cancel).toHaveBeenCalledTimes(1);
  await wait(FRAME_MS);
  expect(device.playing).toBeUndefined();
  await wait(10_000);
  expect(device.heard).toEqual([BA]);
  expect(end).not.toHaveBeenCalled();
});

test('sound stops in the background, and works again afterwards', async () => {
  const { speak } = await open();
  const cancel = jest.fn();
  speak([BA, GA], { cancel });
  await wait(WAKE_MS + 100);
  act(() => device.moveApp('background'));
  expect(device).toMatchObject({ playing: undefined, isOutputAwake: false });
  expect(cancel).toHaveBeenCalledTimes(1);
  await wait(2000);
  act(() => device.moveApp('active'));
  expect(device).toMatchObject({ playing: undefined, isOutputAwake: false, playsAfterRelease: 0 });
  speak(BA);
  await wait(2000);
  expect(device.heard).toEqual([BA, BA]);
});

test('nothing starts in the background, or counts as studying', async () => {
  const { speak, speakUnasked, judge } = await open();
  act(() => device.moveApp('background'));
  const cancel = jest.fn();
  speak(BA, { cancel });
  speakUnasked(BA, { cancel });
  judge(true, BA);
  await wait(2000);
  act(() => device.moveApp('active'));
  await wait(2000);
  expect(cancel).toHaveBeenCalledTimes(2);
  expect(device).toMatchObject({ heard: [], playerCount: 0 });
  expect(device.storage.json('studyDays')).toBeNull();
});

test("while the learner can't listen, only Listen plays", async () => {
  const { speak, speakUnasked, judge } = await open({ settings: { ...SETTINGS, cannotListen: true } });
  const end = jest.fn();
  speakUnasked(BA, { end });
  judge(true, BA);
  expect(end).toHaveBeenCalledTimes(1);
  await wait(2000);
  expect(device).toMatchObject({ heard: [], playerCount: 0 });
  speak(GA);
  await wait(2000);
  expect(device.heard).toEqual([GA]);
});

test("a haptic is felt in the tap's own handler", async () => {
  const { judge } = await open();
  jest.mocked(notificationAsync).mockClear();
  judge(true);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
  test('speaks after the Hebrew, even if it was asked first and the clip is replaced', async () => {
    const { announce, speak, speakUnasked } = await open();
    announce('Which did you hear?');
    speakUnasked(BA);
    await wait(WAKE_MS + 100);
    speak(GA);
    await wait(CLIP_MS - 100);
    expect(device).toMatchObject({ playing: GA, announced: [] });
    await wait(200);
    expect(device).toMatchObject({ playing: undefined, announced: ['Which did you hear?'] });
  });

  test('speaks at once in silence, and when the Hebrew is hushed', async () => {
    const { announce, speak, hush } = await open();
    announce('First');
    await wait(1);
    expect(device.announced).toEqual(['First']);
    speak(BA);
    announce('Second');
    await wait(100);
    hush();
    await wait(1);
    expect(device.announced).toEqual(['First', 'Second']);
  });
});

describe('a message with an action', () => {
  async function offerUndo() {
    const { tell } = await open();
    const onPress = jest.fn();
    act(() => tell('Removed', { label: 'Undo', onPress }));
    await wait(FRAME_MS);
    return onPress;
  }

  test('is spoken, and can still be tapped after seven seconds', async () => {
    const onPress = await offerUndo();
    expect(device.announced).toEqual(['Removed. Undo is available.']);
    await wait(7000);
    await tapButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed')).toBeNull();
  });

  test.each([false, true])('outstays its time only for a screen reader (%s)', async (hasScreenReader) => {
    device.hasScreenReader = hasScreenReader;
    await offerUndo();
    await wait(20_000);
    expect(screen.queryByText('Removed') !== null).toBe(hasScreenReader);
  });

  test('goes with its screen', async () => {
    await offerUndo();
    act(() => router.push('/other'));
    await wait(FRAME_MS);
    expect(screen.queryByText('Removed')).toBeNull();
  });
});
