import { interpolate, type Point } from './interpolate';
import { isVowel } from './phonemes';
import type { Segment } from './segments';

/** Pitches are in semitones from the voice's usual. */
const ACCENT = 3.5;
const AFTER_ACCENT = -1.5;
const FINAL = -2.5;
/** A vowel starts higher after a voiceless consonant, which helps the ear tell p from b. */
const VOICELESS_LIFT = 1.5;
const LIFT_FRAMES = 1.5;

/** Level, then a peak early in the last stressed vowel, then a fall to the end. */
function melody(segments: Segment[]): Point[] {
  const accent = segments.filter(({ stressed }) => stressed).at(-1);
  const end = segments.at(-1)?.end;
  if (!accent || !end) return [];
  const vowelFollows = segments.some(({ symbol, start }) => isVowel(symbol) && start >= accent.end);
  return [
    [accent.start - 2, 0],
    [accent.start + 0.3 * accent.shape.length, ACCENT],
    [vowelFollows ? accent.end + 1 : accent.end - 1, AFTER_ACCENT],
    [end, FINAL],
  ];
}

/** The model expects the pitch to run on through voiceless sounds, unless they open or close the item. */
function hasPitch(segments: Segment[], frame: number): boolean {
  const voiced = segments.filter((segment) => segment.voiced);
  const from = (voiced[0]?.start ?? 0) - 0.5;
  const until = segments.at(-1)?.voiced ? Infinity : (voiced.at(-1)?.end ?? 0) + 0.5;
  return frame >= from && frame <= until;
}

/** The pitch as a ratio to the voice's usual, or zero where there is no voice. */
export function pitchAt(segments: Segment[], frame: number): number {
  if (!hasPitch(segments, frame)) return 0;
  const contour = melody(segments);
  const smoothed = [-1, 0, 1].reduce((sum, offset) => sum + interpolate(contour, frame + offset) / 3, 0);
  const lift = segments
    .filter(({ symbol }, index) => isVowel(symbol) && segments[index - 1]?.voiced === false)
    .reduce((sum, { start }) => sum + VOICELESS_LIFT * Math.exp(-(((frame - start) / LIFT_FRAMES) ** 2)), 0);
  return 2 ** ((smoothed + lift) / 12);
}
