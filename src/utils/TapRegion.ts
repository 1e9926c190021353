/** How long it takes to see that something is new. */
export const FRESH_MS = 500;
/** For the Next of a step that is only shown, which a slow second tap would skip unseen. */
export const SHOWN_STEP_MS = 1000;
/** A little over a phone's own double-tap time, since children are slower. */
export const TOGGLE_REPEAT_MS = 400;
/** For a button that reveals something and then leads away from it. A child who wants more taps again, and slowly. */
export const REVEAL_REPEAT_MS = 1000;

/** A part of the screen that appears, or changes its meaning, as a whole. */
export class TapRegion {
  private renewedAt = -Infinity;

  constructor(
    private readonly outer?: TapRegion,
    private readonly freshMs = FRESH_MS,
  ) {}

  renew(time: number): void {
    this.renewedAt = time;
  }

  renewOutermost(time: number): void {
    if (this.outer) this.outer.renewOutermost(time);
    else this.renew(time);
  }

  /** Whether a touch that began at `time` was meant for what is here now. */
  takesTouchAt(time: number): boolean {
    return time - this.renewedAt >= this.freshMs && (this.outer?.takesTouchAt(time) ?? true);
  }
}
