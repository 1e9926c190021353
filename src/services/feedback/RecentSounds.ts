import { afterPaint } from '../platform/afterPaint';

const MOST_PREPARED = 10;
export const MOST_KEPT = 2 * MOST_PREPARED;

/** The sounds of the clips that were last played or prepared, so that memory stays flat through any text. */
export class RecentSounds<Sound> {
  /** The least recently used comes first. */
  private readonly kept = new Map<string, Sound | Promise<Sound>>();

  constructor(private readonly make: (clip: string) => Sound | Promise<Sound>) {}

  /** A promise only if there is something to wait for. A failure isn't kept, so the next call tries again. */
  get(clip: string): Sound | Promise<Sound> {
    const sound = this.kept.get(clip) ?? this.make(clip);
    this.kept.delete(clip);
    this.kept.set(clip, sound);
    for (const old of [...this.kept.keys()].slice(0, -MOST_KEPT)) this.kept.delete(old);
    if (sound instanceof Promise)
      sound.then(
        (ready) => this.kept.has(clip) && this.kept.set(clip, ready),
        () => this.kept.delete(clip),
      );
    return sound;
  }

  /** Makes one to a frame, so that none holds up a tap for long. */
  async prepare(clips: string[]): Promise<void> {
    for (const clip of clips.slice(0, MOST_PREPARED)) {
      await new Promise<void>(afterPaint);
      try {
        await this.get(clip);
      } catch {
        // It is reported if it is played.
      }
    }
  }
}
