import { interpolate, type Point } from './interpolate';
import { isVowel } from './phonemes';
import { jointOf, type Segment } from './segments';

/** Pitches are in semitones from the voice's usual. */
const ACCENT = 3.5;
const UNACCENTED = -0.5;
const AFTER_ACCENT = -1.5;
const FINAL = -2.5;
/** A vowel starts higher after a voiceless consonant, which helps the ear tell p from b. */
const VOICELESS_LIFT = 1.5;
const LIFT_FRAMES = 1.5;
/** In a piece, the lift is over before the joint, and the pitch is steady around it. */
const SHORT_LIFT_FRAMES = 1;
const STEADY_FRAMES = 0.3;

/** The pitch at a frame, in semitones. */
export type Melody = (segments: Segment[], frame: number) => number;

/** Level, then a peak early in the last stressed vowel, then a fall to the end. */
function wordContour(segments: Segment[]): Point[] {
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

function liftAt(segments: Segment[], frame: number, liftFrames: number): number {
  return segments
    .filter(({ symbol }, index) => isVowel(symbol) && segments[index - 1]?.voiced === false)
    .reduce((sum, { start }) => sum + VOICELESS_LIFT * Math.exp(-(((frame - start) / liftFrames) ** 2)), 0);
}

export const wordMelody: Melody = (segments, frame) => {
  const contour = wordContour(segments);
  const smoothed = [-1, 0, 1].reduce((sum, offset) => sum + interpolate(contour, frame + offset) / 3, 0);
  return smoothed + liftAt(segments, frame, LIFT_FRAMES);
};

/** Every sound has one pitch at its joint, whatever its neighbours, so that any two pieces meet in tune. */
export const pieceMelody: Melody = (segments, frame) => {
  const lastVowel = segments.filter(({ symbol }) => isVowel(symbol)).at(-1);
  const [last] = segments.slice(-1);
  if (!lastVowel || !last) return 0;
  const joints = segments
    .filter(({ start }) => start <= lastVowel.start)
    .flatMap((segment): Point[] => {
      const [joint, pitch] = [jointOf(segment), segment.stressed ? ACCENT : UNACCENTED];
      return [
        [joint - STEADY_FRAMES, pitch],
        [joint + STEADY_FRAMES, pitch],
      ];
    });
  const end = lastVowel.stressed ? FINAL : AFTER_ACCENT;
  const contour: Point[] = [...joints, [lastVowel.end - (last === lastVowel ? 1 : 0), AFTER_ACCENT], [last.end, end]];
  return interpolate(contour, frame) + liftAt(segments, frame, SHORT_LIFT_FRAMES);
};

/** The model expects the pitch to run on through voiceless sounds, unless they open or close the item. */
function hasPitch(segments: Segment[], frame: number): boolean {
  const voiced = segments.filter((segment) => segment.voiced);
  const from = (voiced[0]?.start ?? 0) - 0.5;
  const until = segments.at(-1)?.voiced ? Infinity : (voiced.at(-1)?.end ?? 0) + 0.5;
  return frame >= from && frame <= until;
}

/** The pitch as a ratio to the voice's usual, or zero where there is no voice. */
export function pitchAt(segments: Segment[], frame: number, melody: Melody): number {
  return hasPitch(segments, frame) ? 2 ** (melody(segments, frame) / 12) : 0;
}
