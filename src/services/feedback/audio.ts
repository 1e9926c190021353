import { AppState } from 'react-native';
import { isChime } from './soundEffects';
import { CLIP_LIMIT_MS, type ClipEnding, type Speaker } from './speakerContract';

/** Each clip also ends in 100 ms or more of silence. */
export const GAP_MS = 120;
/** Idle Bluetooth earbuds lose the start of a sound while they wake, so the output is kept busy between clips. */
export const AWAKE_MS = 60_000;
export const WAKE_MS = 400;

type Timer = ReturnType<typeof setTimeout>;

export interface SequenceHandlers {
  /** Silence between the last clip and `end`. An interruption cancels it, which a caller's own timer would miss. */
  pauseMs?: number;
  /** The clip at `index` is starting. */
  clip?: (index: number) => void;
  /** The clip at `index` could not be played. The rest still are. */
  failure?: (index: number) => void;
  /** Every clip has been heard, or has failed. */
  end?: () => void;
  /** Comes in place of `end`, if the sequence is replaced, hushed, refused or interrupted, or the app is out of sight. */
  cancel?: () => void;
}

/** Plays clips in turn. A new sequence cancels the last, which hears nothing after that. */
export class ClipPlayer {
  private sequence?: { clips: string[]; on: SequenceHandlers };
  private timer?: Timer;
  private sleepTimer?: Timer;

  constructor(private readonly speaker: Speaker) {}

  get isPlaying(): boolean {
    return this.sequence !== undefined;
  }

  prepare(clips: string[]): void {
    this.speaker.prepare(clips);
    if (this.speaker.wakesEarly) this.keepAwake();
  }

  play(clips: string[], on: SequenceHandlers = {}): void {
    this.cancel();
    if (AppState.currentState === 'background') return on.cancel?.();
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

  /** Goes quiet while the app is idle or out of sight, and for a call or pulled earbuds. */
  release(): void {
    this.cancel();
    clearTimeout(this.sleepTimer);
    this.sleepTimer = undefined;
    this.speaker.release();
  }

  private keepAwake(): void {
    this.putOffSleep();
    this.speaker.keepAwake(() => this.release());
  }

  private putOffSleep(): void {
    clearTimeout(this.sleepTimer);
    this.sleepTimer = setTimeout(() => this.release(), AWAKE_MS);
  }

  private playFrom(index: number): void {
    const { sequence } = this;
    const clip = sequence?.clips[index];
    if (!sequence || clip === undefined) return this.finish();

    const moveOn = (ending: ClipEnding): void => {
      clearTimeout(this.timer);
      if (ending === 'failed') sequence.on.failure?.(index);
      if (this.sequence !== sequence) return;
      if (ending === 'stopped') return this.cancel();
      const pauseMs = index < sequence.clips.length - 1 ? GAP_MS : sequence.on.pauseMs;
      if (pauseMs) this.timer = setTimeout(() => this.playFrom(index + 1), pauseMs);
      else this.finish();
    };
    sequence.on.clip?.(index);
    if (this.sequence !== sequence) return;
    this.timer = setTimeout(() => {
      this.speaker.stop();
      moveOn('failed');
    }, CLIP_LIMIT_MS);
    this.putOffSleep();
    this.speaker.play(clip, moveOn);
    this.speaker.prepare(sequence.clips.slice(index + 1, index + 2));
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
