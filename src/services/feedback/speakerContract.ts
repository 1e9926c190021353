/** For a clip to load and end. A first word's pieces can take 10 s at 400 kbit/s. */
export const CLIP_LIMIT_MS = 15_000;

/** "stopped": by an earbud's button, or by a browser whose page has not been touched. */
export type ClipEnding = 'finished' | 'failed' | 'stopped';

/** Plays one clip at a time. A clip that the app stops or replaces reports no ending. */
export interface Speaker {
  /**
   * Whether the output may be woken before anything is played. A phone's may not: on Android, making a player takes over
   * the earbuds' buttons, and setting the audio mode turns the speakerphone on.
   */
  wakesEarly: boolean;
  /** Gets ready for clips that may be asked for soon, likeliest first. */
  prepare: (clips: string[]) => void;
  /** Sends silence to the output until `release`, so that earbuds stay awake and a call is noticed between clips too. */
  keepAwake: (onInterrupt: () => void) => void;
  play: (clip: string, onEnd: (ending: ClipEnding) => void) => void;
  stop: () => void;
  /** Stops for certain and frees what it holds. It can play again afterwards. */
  release: () => void;
}
