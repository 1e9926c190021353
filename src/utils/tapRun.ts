/** A little over a phone's own double-tap time, since children are slower. */
export const REPEAT_WITHIN_MS = 400;
export const SAME_SPOT_WITHIN = 32;

export interface Touch {
  x: number;
  y: number;
  time: number;
}

/** Touches that each came soon after the one before, at nearly the same spot. */
export interface TapRun extends Touch {
  /** The first control that the run touched: the one that the learner meant. */
  meant: string | undefined;
  /** The control that its latest touch began on. */
  touched: string | undefined;
}

export function withTouch(run: TapRun | undefined, touch: Touch, control: string | undefined): TapRun {
  const isRepeat =
    run !== undefined &&
    touch.time - run.time < REPEAT_WITHIN_MS &&
    Math.hypot(touch.x - run.x, touch.y - run.y) < SAME_SPOT_WITHIN;
  return { ...touch, meant: (isRepeat ? run.meant : undefined) ?? control, touched: control };
}

/** Whether lifting the finger presses `control`. One that has since appeared or slid under it was not meant. */
export function isMeant(run: TapRun | undefined, control: string): boolean {
  return run?.touched === control && run.meant === control;
}
