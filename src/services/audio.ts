import type { ClipEnding, Speaker } from './clips';

/** Each clip also ends in about 140 ms of silence. */
export const GAP_MS = 120;
/** A stalled download, or a phone call, leaves a clip with no ending. The longest lasts under two seconds. */
export const CLIP_LIMIT_MS = 6000;

export interface SequenceHandlers {
  /** The clip at `index` is starting. */
  clip?: (index: number) => void;
  /** The clip at `index` could not be played. The rest still are. */
  failure?: (index: number) => void;
  /** Nothing more will play, for any reason but being cancelled. */
  end?: () => void;
}

/** Plays clips in turn. A new sequence cancels the last, whose handlers then stay quiet. */
export class ClipPlayer {
  private sequence?: { clips: string[]; on: SequenceHandlers };
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly speaker: Speaker) {}

  prepare(clips: string[]): void {
    this.speaker.prepare(clips);
  }

  play(clips: string[], on: SequenceHandlers = {}): void {
    this.cancel();
    this.sequence = { clips, on };
    this.playFrom(0);
  }

  cancel(): void {
    if (!this.sequence) return;
    clearTimeout(this.timer);
    this.sequence = undefined;
    this.speaker.stop();
  }

  /** Goes quiet while the app is out of sight. The sequence ends, so that no screen is left waiting for it. */
  suspend(): void {
    this.finish();
    this.release();
  }

  release(): void {
    this.cancel();
    this.speaker.release();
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
    const on = this.sequence?.on;
    this.cancel();
    on?.end?.();
  }
}
