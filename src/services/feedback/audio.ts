import { isChime, type ClipEnding, type Speaker } from './clips';

/** Each clip also ends in about 140 ms of silence. */
export const GAP_MS = 120;
/** A stalled download, or a phone call, leaves a clip with no ending. The longest lasts under two seconds. */
export const CLIP_LIMIT_MS = 6000;
/** Idle Bluetooth earbuds lose the start of a sound while they wake, so the output is kept busy between clips. */
export const AWAKE_MS = 60_000;
export const WAKE_MS = 400;

type Timer = ReturnType<typeof setTimeout>;

export interface SequenceHandlers {
  /** The clip at `index` is starting. */
  clip?: (index: number) => void;
  /** The clip at `index` could not be played. The rest still are. */
  failure?: (index: number) => void;
  /** Nothing more will play, for any reason but being cancelled. */
  end?: () => void;
  /** Comes in place of `end`, as another sequence or a cancellation takes over. */
  cancel?: () => void;
}

/** Plays clips in turn. A new sequence cancels the last, which hears nothing after that. */
export class ClipPlayer {
  private sequence?: { clips: string[]; on: SequenceHandlers };
  private timer?: Timer;
  private sleepTimer?: Timer;

  constructor(private readonly speaker: Speaker) {}

  prepare(clips: string[]): void {
    this.speaker.prepare?.(clips);
    this.keepAwake();
  }

  play(clips: string[], on: SequenceHandlers = {}): void {
    this.cancel();
    this.sequence = { clips, on };
    // A chime can spare its start, and wakes the earbuds for what follows.
    const mustWait = this.sleepTimer === undefined && clips[0] !== undefined && !isChime(clips[0]);
    if (clips.length > 0) this.keepAwake();
    if (mustWait) this.timer = setTimeout(() => this.playFrom(0), WAKE_MS);
    else this.playFrom(0);
  }

  cancel(): void {
    this.stop()?.cancel?.();
  }

  /** Goes quiet while the app is idle or out of sight. The sequence ends, so that no screen is left waiting for it. */
  suspend(): void {
    this.finish();
    this.release();
  }

  release(): void {
    this.cancel();
    clearTimeout(this.sleepTimer);
    this.sleepTimer = undefined;
    this.speaker.release();
  }

  private keepAwake(): void {
    clearTimeout(this.sleepTimer);
    this.sleepTimer = setTimeout(() => this.suspend(), AWAKE_MS);
    this.speaker.keepAwake();
  }

  private playFrom(index: number): void {
    const { sequence } = this;
    const clip = sequence?.clips[index];
    if (!sequence || clip === undefined) return this.finish();

    const moveOn = (ending: ClipEnding): void => {
      clearTimeout(this.timer);
      if (ending === 'failed') sequence.on.failure?.(index);
      if (this.sequence !== sequence) return;
      if (ending === 'refused' || index === sequence.clips.length - 1) this.finish();
      else this.timer = setTimeout(() => this.playFrom(index + 1), GAP_MS);
    };
    sequence.on.clip?.(index);
    if (this.sequence !== sequence) return;
    this.timer = setTimeout(() => {
      this.speaker.stop();
      moveOn('failed');
    }, CLIP_LIMIT_MS);
    this.speaker.play(clip, moveOn);
  }

  private finish(): void {
    this.stop()?.end?.();
  }

  /** Returns the handlers of the sequence that was playing. */
  private stop(): SequenceHandlers | undefined {
    const { sequence } = this;
    if (!sequence) return undefined;
    clearTimeout(this.timer);
    this.sequence = undefined;
    this.speaker.stop();
    return sequence.on;
  }
}
