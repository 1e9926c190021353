import * as fc from 'fast-check';
import { CLIP_MS, device } from '../../../tests/support/device';
import { phoneFiles } from '../../../tests/support/phoneFiles';
import { joinedClip } from '../../utils/voice/clips';
import { pieceFilesOf } from '../../utils/voice/pieces';
import { AWAKE_MS, ClipPlayer, GAP_MS, WAKE_MS } from './audio';
import { CHIMES } from './soundEffects';
import { CLIP_LIMIT_MS, type Speaker } from './speakerContract';
import { DeviceSpeaker, WORD_FILES } from './speaker';

const [BA, GA, DA] = ['s_ba.m4a', 's_ga.m4a', 's_da.m4a'];
const WORD = joinedClip('baˈʁuχ');
const FRAME_MS = 20;
const wait = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

function listen() {
  const events: string[] = [];
  const on = {
    clip: (index) => events.push(`clip ${index}`),
    failure: (index) => events.push(`failure ${index}`),
    end: () => events.push('end'),
    cancel: () => events.push('cancel'),
  };
  return { events, on };
}

function awakePlayer(speaker: Speaker = new DeviceSpeaker()) {
  const player = new ClipPlayer(speaker);
  player.play([CHIMES.right]);
  player.cancel();
  return player;
}

const speakerThat = (play: Speaker['play']): Speaker => ({
  wakesEarly: false,
  prepare() {},
  play,
  keepAwake() {},
  stop() {},
  release() {},
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('clips play in turn, with a gap between them', async () => {
  const { events, on } = listen();
  awakePlayer().play([BA, GA], on);
  await wait(CLIP_MS + GAP_MS / 2);
  expect(device).toMatchObject({ heard: [BA], playing: undefined });
  await wait(GAP_MS);
  expect(device.playing).toBe(GA);
  await wait(CLIP_MS);
  expect(events).toEqual(['clip 0', 'clip 1', 'end']);
});

test('a pause comes before the end, and can be cancelled', async () => {
  const { events, on } = listen();
  const player = awakePlayer();
  player.play([BA], { ...on, pauseMs: 500 });
  await wait(CLIP_MS + 400);
  player.play([GA], { ...on, pauseMs: 500 });
  await wait(CLIP_MS + 600);
  expect(events).toEqual(['clip 0', 'cancel', 'clip 0', 'end']);
});

test('the next clip is got ready while one plays', () => {
  const prepare = jest.fn();
  awakePlayer({ ...speakerThat(() => undefined), prepare }).play([BA, GA, DA]);
  expect(prepare).toHaveBeenLastCalledWith([GA]);
});

describe('a text of 2,000 words plays to its end, on one player, one silence and a few files', () => {
  const syllables = [...'bdlmnpst'].flatMap((consonant) => [...'aeiou'].map((vowel) => consonant + vowel));
  const text = Array.from({ length: 2000 }, (_, index) =>
    index % 5 ? joinedClip(`${syllables[index % 40]}ˈ${syllables[Math.floor(index / 50)]}`) : BA,
  );
  const wordByWord = (player: ClipPlayer, index = 0) =>
    player.play([text[index]], { end: () => index + 1 < text.length && wordByWord(player, index + 1) });

  test.each([
    ['as one sequence', (player: ClipPlayer) => player.play(text)],
    ['word by word', wordByWord],
  ])('%s', async (_, read) => {
    read(new ClipPlayer(new DeviceSpeaker()));
    await wait(text.length * (CLIP_MS + GAP_MS + FRAME_MS));
    expect(device).toMatchObject({ heard: text, playerCount: 2 });
    expect([...phoneFiles.contents.keys()].filter((uri) => uri.startsWith('file:///cache'))).toHaveLength(WORD_FILES);
  });
});

describe('a joined word', () => {
  test('reads only its own pieces, once, and can be got ready with no player', async () => {
    const player = new ClipPlayer(new DeviceSpeaker());
    player.prepare([WORD, BA]);
    await wait(2 * FRAME_MS);
    expect([phoneFiles.reads, device.playerCount]).toEqual([pieceFilesOf('baˈʁuχ').length, 0]);
    player.play([WORD, WORD]);
    await wait(2000);
    expect([phoneFiles.reads, device.heard]).toEqual([pieceFilesOf('baˈʁuχ').length, [WORD, WORD]]);
  });

  test.each([
    ['a piece can’t be loaded', () => device.brokenClips.add(pieceFilesOf('baˈʁuχ')[0])],
    ['the disk is full', () => (phoneFiles.isFull = true)],
  ])('fails while %s, and plays afterwards', async (_, spoil) => {
    const { events, on } = listen();
    const player = awakePlayer();
    spoil();
    player.play([WORD, BA], on);
    await wait(2000);
    expect(events).toEqual(['clip 0', 'failure 0', 'clip 1', 'end']);
    device.brokenClips.clear();
    phoneFiles.isFull = false;
    player.play([WORD]);
    await wait(2000);
    expect(device.heard).toEqual([BA, WORD]);
  });
});

test.each([
  ['in a word', CLIP_MS / 2],
  ['between two words', CLIP_MS + GAP_MS / 2],
  ['in the pause at the end', 2 * CLIP_MS + GAP_MS + 200],
])('a call or pulled earbuds %s cancel the sequence, and the next one plays', async (_, milliseconds) => {
  const { events, on } = listen();
  const player = awakePlayer();
  player.play([BA, WORD], { ...on, pauseMs: 500 });
  await wait(milliseconds);
  device.heard.length = 0;
  device.interrupt();
  await wait(2 * CLIP_LIMIT_MS);
  expect(events.filter((event) => !event.startsWith('clip'))).toEqual(['cancel']);
  // iOS would resume a player that was only paused, once the call was over.
  expect([device.heard, device.players.size]).toEqual([[], 0]);
  player.play([GA]);
  await wait(2000);
  expect(device.heard).toEqual([GA]);
});

test('on Android, an earbud’s button reaches one player only, and cancels the sequence', async () => {
  const { events, on } = listen();
  awakePlayer().play([BA, GA], on);
  await wait(CLIP_MS / 2);
  device.pressEarbudButton();
  await wait(2 * CLIP_LIMIT_MS);
  expect([events, device.heard]).toEqual([['clip 0', 'cancel'], [BA]]);
});

test('a broken or unknown clip is reported, and the rest still play', async () => {
  device.brokenClips.add(GA);
  const { events, on } = listen();
  awakePlayer().play([GA, 'gone.m4a', DA], on);
  await wait(2000);
  expect(events).toEqual(['clip 0', 'failure 0', 'clip 1', 'failure 1', 'clip 2', 'end']);
  expect(device.heard).toEqual([DA]);
});

test('a clip that never ends counts as failed', async () => {
  const { events, on } = listen();
  awakePlayer(speakerThat(() => undefined)).play([BA], on);
  await wait(CLIP_LIMIT_MS);
  expect(events).toEqual(['clip 0', 'failure 0', 'end']);
});

test("a browser's refusal cancels the sequence, and is no failure", () => {
  const { events, on } = listen();
  awakePlayer(speakerThat((_, onEnd) => onEnd('stopped'))).play([BA, GA], on);
  expect(events).toEqual(['clip 0', 'cancel']);
});

test('a handler can start another sequence', async () => {
  device.brokenClips.add(BA);
  const player = awakePlayer();
  player.play([BA, BA], { failure: () => player.play([GA], { end: () => player.play([DA]) }) });
  await wait(3000);
  expect(device.heard).toEqual([GA, DA]);
});

test('every sequence ends or is cancelled once, and the last plays whole', async () => {
  const clips = fc.array(fc.constantFrom(BA, GA, WORD, CHIMES.right), { maxLength: 3 });
  const turn = fc.tuple(clips, fc.nat(1200), fc.constantFrom('cancel', 'release', undefined));
  await fc.assert(
    fc.asyncProperty(fc.array(turn, { maxLength: 4 }), clips, async (turns, lastClips) => {
      device.reset();
      device.brokenClips.add(GA);
      const player = new ClipPlayer(new DeviceSpeaker());
      const earlier = listen();
      for (const [some, milliseconds, interruption] of turns) {
        player.play(some, earlier.on);
        await wait(milliseconds);
        if (interruption) player[interruption]();
      }
      const last = listen();
      device.heard.length = 0;
      player.play(lastClips, last.on);
      expect(earlier.events.splice(0).filter((event) => /end|cancel/.test(event))).toHaveLength(turns.length);
      await wait(2 * CLIP_LIMIT_MS);
      player.release();
      expect(earlier.events).toEqual([]);
      expect(device.heard).toEqual(lastClips.filter((clip) => clip !== GA));
      const expected = lastClips.flatMap((clip, at) => (clip === GA ? [`clip ${at}`, `failure ${at}`] : `clip ${at}`));
      expect(last.events).toEqual([...expected, 'end']);
    }),
  );
});

test('a refused audio mode silences nothing, and is asked for again', async () => {
  device.audioModeRefusals = Infinity;
  const player = awakePlayer();
  player.play([BA]);
  await wait(FRAME_MS);
  expect(device).toMatchObject({ heard: [BA], isOutputAwake: false });
  Object.assign(device, { audioModeRefusals: 0, isSilent: true });
  player.play([GA]);
  await wait(FRAME_MS);
  expect(device.heard).toEqual([BA, GA]);
});

describe('for earbuds that sleep', () => {
  test('speech waits for a sleeping output, and not for one that is awake', async () => {
    const player = new ClipPlayer(new DeviceSpeaker());
    player.play([BA]);
    await wait(WAKE_MS - 1);
    expect(device).toMatchObject({ heard: [], isOutputAwake: true });
    await wait(AWAKE_MS / 2);
    player.play([GA]);
    await wait(FRAME_MS);
    expect(device.heard).toEqual([BA, GA]);
  });

  test('a chime never waits', async () => {
    new ClipPlayer(new DeviceSpeaker()).play([CHIMES.right, BA]);
    await wait(FRAME_MS);
    expect(device.heard).toEqual([CHIMES.right]);
  });

  test('the output is let go after a quiet minute', async () => {
    const player = awakePlayer();
    await wait(AWAKE_MS - 1);
    expect(device.isOutputAwake).toBe(true);
    await wait(1);
    expect(device.isOutputAwake).toBe(false);
    player.play([BA]);
    await wait(WAKE_MS - 1);
    expect(device).toMatchObject({ heard: [], isOutputAwake: true });
  });
});
