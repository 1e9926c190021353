import { MemoryStorage } from './MemoryStorage';

/** What the stand-ins for the phone's storage and speaker hold and heard. */
export const device = {
  storage: new MemoryStorage(),
  isSilent: false,
  brokenClips: new Set<string>(),
  heard: [] as string[],
  playerCount: 0,
  playsInSilentMode: false,

  reset() {
    this.storage.reset();
    Object.assign(this, {
      isSilent: false,
      brokenClips: new Set(),
      heard: [],
      playerCount: 0,
      playsInSilentMode: false,
    });
  },
};

/** Follows expo-audio's source: a failed load is an event, and a clip plays once unless it is replaced. */
export const audioStandIn = {
  setAudioModeAsync: async (mode) => void (device.playsInSilentMode = mode.playsInSilentMode),
  createAudioPlayer() {
    device.playerCount += 1;
    let clip;
    let listener;
    return {
      addListener: (_, added) => (listener = added),
      replace({ uri }) {
        clip = device.brokenClips.has(uri) ? undefined : uri;
        void Promise.resolve().then(() => listener(clip ? { isLoaded: true } : { error: 'Source error' }));
      },
      play() {
        if (clip && (!device.isSilent || device.playsInSilentMode)) device.heard.push(clip);
        clip = undefined;
      },
      pause() {},
      remove() {},
    };
  },
};
