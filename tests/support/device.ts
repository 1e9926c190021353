import { readFileSync } from 'node:fs';
import { AccessibilityInfo, AppState } from 'react-native';
import { joinedClip } from '../../src/utils/voice/clips';
import { MemoryStorage } from './MemoryStorage';
import { phoneFiles } from './phoneFiles';

/** How long every clip plays. */
export const CLIP_MS = 400;

const fresh = () => ({
  isSilent: false,
  /** Clips, and files of pieces, that can't be loaded. */
  brokenClips: new Set<string>(),
  /** Every clip that started. */
  heard: [] as string[],
  playing: undefined as string | undefined,
  playerCount: 0,
  /** The players on Android's own list, which it pauses and resumes with the app. */
  players: new Set<{ moveApp: (state: string) => void; interrupt: () => void; loop: boolean }>(),
  /** How often a player was told to play after its release. */
  playsAfterRelease: 0,
  /** Whether a loop is playing. */
  isOutputAwake: false,
  playsInSilentMode: false,
  audioModeRequests: 0,
  audioModeRefusals: 0,
  hasScreenReader: false,
  announced: [] as string[],
  appStateListeners: new Set<(state: string) => void>(),
});

/** What the stand-ins for the phone's storage, speaker and screen reader hold and heard. */
export const device = {
  storage: new MemoryStorage(),
  ...fresh(),

  reset() {
    this.storage.reset();
    phoneFiles.reset();
    Object.assign(this, fresh());
    AppState.currentState = 'active';
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockImplementation(async () => this.hasScreenReader);
    jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockImplementation((text) => void this.announced.push(text));
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
      if (type === 'change') this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  },

  /** A call comes in on an iPhone, or its earbuds are pulled out. */
  interrupt() {
    [...this.players].forEach((player) => player.interrupt());
  },

  /** Android sends it to one player's media session. */
  pressEarbudButton() {
    [...this.players].find(({ loop }) => !loop)?.interrupt();
  },

  /** Call it inside `act`. */
  moveApp(state: 'active' | 'background') {
    this.players.forEach((player) => player.moveApp(state));
    AppState.currentState = state;
    [...this.appStateListeners].forEach((listener) => listener(state));
  },
};

/** A joined word's file holds its clip's name, so that a test can tell which was said. */
export const joinerStandIn = {
  joinWord: (ipa: string) => joinedClip(ipa),
  wavOf: (clip: string) => Buffer.from(clip),
};

/** Puts a bundled file where expo-file-system can read it. */
export const assetStandIn = {
  fromModule: ({ uri }) => ({
    uri,
    async downloadAsync() {
      if (device.brokenClips.has(uri)) throw new Error(`Unable to download ${uri}`);
      const localUri = `file:///bundle/${uri}`;
      phoneFiles.contents.set(localUri, readFileSync(`assets/voice/${uri}`));
      return { localUri };
    },
  }),
};

/**
 * Follows expo-audio's source for Android: a failed load and a finish are events, a clip plays once unless it is
 * replaced, and only `remove` takes a player off the list of those that resume with the app.
 */
export const audioStandIn = {
  async setAudioModeAsync(mode) {
    device.audioModeRequests += 1;
    if (device.audioModeRefusals-- > 0) throw new Error('The audio session is busy');
    device.playsInSilentMode = mode.playsInSilentMode;
  },
  createAudioPlayer() {
    device.playerCount += 1;
    let clip;
    let listener;
    let finishing;
    let [isPlaying, resumes, isReleased] = [false, false, false];
    const report = (status = {}) => {
      const now = { ...player.currentStatus, ...status };
      void Promise.resolve().then(() => listener(now));
    };
    const pause = () => {
      isPlaying = false;
      clearTimeout(finishing);
      if (player.loop) device.isOutputAwake = false;
      else device.playing = undefined;
    };
    const player = {
      loop: false,
      get currentStatus() {
        const playbackState = clip || player.loop ? 'ready' : 'idle';
        return { playbackState, playing: isPlaying, timeControlStatus: isPlaying ? 'playing' : 'paused' };
      },
      addListener: (_, added) => (listener = added),
      replace({ uri }) {
        pause();
        const name = uri.startsWith('file:') ? String(phoneFiles.contents.get(uri)) : uri;
        clip = device.brokenClips.has(name) ? undefined : name;
        report(clip ? { playbackState: 'buffering' } : { error: 'Source error' });
      },
      play() {
        if (isReleased) return void (device.playsAfterRelease += 1);
        isPlaying = player.loop || clip !== undefined;
        if (player.loop) device.isOutputAwake = true;
        report();
        if (!clip) return;
        if (!device.isSilent || device.playsInSilentMode) device.heard.push(clip);
        device.playing = clip;
        finishing = setTimeout(() => {
          clip = undefined;
          pause();
          listener({ isLoaded: true, didJustFinish: true });
        }, CLIP_MS);
      },
      pause() {
        const wasPlaying = isPlaying;
        pause();
        if (wasPlaying) report();
      },
      interrupt: () => player.pause(),
      remove() {
        if (isReleased) throw new Error('Cannot use shared object that was already released');
        device.players.delete(player);
      },
      release() {
        pause();
        isReleased = true;
      },
      moveApp(state) {
        if (state === 'active' && resumes) player.play();
        resumes = state === 'background' && isPlaying;
        if (resumes) pause();
      },
    };
    device.players.add(player);
    return player;
  },
};
