import { AccessibilityInfo, AppState } from 'react-native';
import { MemoryStorage } from './MemoryStorage';

/** How long every clip plays. */
export const CLIP_MS = 400;

const fresh = () => ({
  isSilent: false,
  brokenClips: new Set<string>(),
  /** Every clip that started. */
  heard: [] as string[],
  playing: undefined as string | undefined,
  playerCount: 0,
  /** The players on Android's own list, which it pauses and resumes with the app. */
  players: new Set<{ moveApp: (state: string) => void }>(),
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

  /** Call it inside `act`. */
  moveApp(state: 'active' | 'background') {
    this.players.forEach((player) => player.moveApp(state));
    AppState.currentState = state;
    [...this.appStateListeners].forEach((listener) => listener(state));
  },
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
    const pause = () => {
      isPlaying = false;
      clearTimeout(finishing);
      if (player.loop) device.isOutputAwake = false;
      else device.playing = undefined;
    };
    const player = {
      loop: false,
      addListener: (_, added) => (listener = added),
      replace({ uri }) {
        pause();
        clip = device.brokenClips.has(uri) ? undefined : uri;
        void Promise.resolve().then(() =>
          listener(device.brokenClips.has(uri) ? { error: 'Source error' } : { isLoaded: true }),
        );
      },
      play() {
        if (isReleased) return void (device.playsAfterRelease += 1);
        isPlaying = player.loop || clip !== undefined;
        if (player.loop) device.isOutputAwake = true;
        if (!clip) return;
        if (!device.isSilent || device.playsInSilentMode) device.heard.push(clip);
        device.playing = clip;
        finishing = setTimeout(() => {
          clip = undefined;
          pause();
          listener({ isLoaded: true, didJustFinish: true });
        }, CLIP_MS);
      },
      pause,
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
