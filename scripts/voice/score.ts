import { isVowel, type Phoneme } from './phonemes';
import { CONSONANT_SOUNDS, SILENCE, VOWEL_BLENDS, VOWEL_SHAPES, type Blend, type Shape } from './sounds';

/** Everything that the model needs in order to say one item. */
export interface Score {
  /** Token strings of one length. The model's readings of them are averaged. */
  spellings: string[];
  /** How many 25 ms frames each token lasts. */
  tokenFrames: number[];
  /** Two steps to a frame, as a ratio to the voice's usual pitch. Zero is voiceless. */
  pitch: number[];
  /** Two steps to a frame. */
  energy: number[];
}

/** A phoneme with its place in time, in frames. */
interface Segment extends Phoneme {
  blend: Blend;
  shape: Shape;
  voiced: boolean;
  start: number;
  end: number;
}

type Point = [frame: number, value: number];

const STEPS_PER_FRAME = 2;
const LEAD_FRAMES = 4;
const TAIL_FRAMES = 4;
const BLEND_SIZE = 3;

/** Pitch, in semitones from the voice's usual. It peaks on the stressed vowel and falls to the end. */
const ACCENT_SEMITONES = 3;
const AFTER_ACCENT_SEMITONES = -1.5;
const FINAL_SEMITONES = -4;
/** A vowel starts higher after a voiceless consonant, which helps the ear tell p from b. */
const VOICELESS_LIFT_SEMITONES = 2;

function placeInTime(phonemes: Phoneme[]): Segment[] {
  let end = LEAD_FRAMES;
  return phonemes.map(({ symbol, stressed }, index) => {
    const place = index === phonemes.length - 1 ? 'last' : 'middle';
    const sound = isVowel(symbol)
      ? { blend: VOWEL_BLENDS[symbol], voiced: true, shape: VOWEL_SHAPES[stressed ? 'stressed' : 'unstressed'][place] }
      : { ...CONSONANT_SOUNDS[symbol], shape: CONSONANT_SOUNDS[symbol][index === 0 ? 'first' : place] };
    const start = end;
    end += sound.shape.length;
    return { symbol, stressed, blend: sound.blend, voiced: sound.voiced, shape: sound.shape, start, end };
  });
}

/** Kokoro's alignment runs early: a token is held during the sound before it ends, and on into the next sound. */
function alignTokens(segments: Segment[], frameCount: number): Pick<Score, 'spellings' | 'tokenFrames'> {
  const tokens: { blend: Blend; start: number }[] = [{ blend: '$$$', start: 0 }];
  segments.forEach(({ symbol, stressed, blend, shape, start, end }, index) => {
    const isLast = index === segments.length - 1;
    const overlap = isLast ? Math.round(0.4 * shape.length) : Number(isVowel(symbol));
    const handover = end - 1 - overlap;
    if (stressed) {
      // A vowel held on one token turns creaky, so a long one is shared with the stress and length marks.
      tokens.push({ blend: 'ˈˈˈ', start: start + 1 });
      tokens.push({ blend, start: Math.ceil((start + 1 + handover) / 2) });
      tokens.push({ blend: 'ːːː', start: handover });
    } else {
      tokens.push({ blend, start: handover });
    }
    if (isLast) tokens.push({ blend: '...', start: end - 1 }, { blend: '$$$', start: frameCount });
  });
  return {
    spellings: Array.from({ length: BLEND_SIZE }, (_, part) => tokens.map(({ blend }) => blend[part]).join('')),
    tokenFrames: tokens.map(({ start }, index) => (tokens[index + 1]?.start ?? frameCount) - start),
  };
}

/** The value at `frame` on straight lines through `points`, which are in order. */
function interpolate(points: Point[], frame: number): number {
  const next = points.findIndex(([at]) => at > frame);
  const [after, before] = [points[next], points.at(next < 0 ? -1 : Math.max(0, next - 1))];
  if (!after || !before || after === before) return before?.[1] ?? 0;
  return before[1] + ((after[1] - before[1]) * (frame - before[0])) / (after[0] - before[0]);
}

function energyAt(segments: Segment[], frame: number): number {
  const levels = [SILENCE, ...segments.flatMap(({ shape }) => shape), -6, SILENCE];
  const points = levels.map((level, index): Point => [LEAD_FRAMES + index - 0.5, level]);
  return interpolate(points, frame);
}

function melody(segments: Segment[], end: number): Point[] {
  const accent = segments.filter(({ stressed }) => stressed).at(-1) ?? { start: LEAD_FRAMES, end };
  const vowelFollows = segments.some(({ symbol, start }) => isVowel(symbol) && start >= accent.end);
  const length = accent.end - accent.start;
  return [
    [accent.start - 2, 0],
    [accent.start + 0.3 * length, ACCENT_SEMITONES],
    [vowelFollows ? accent.end + 1 : accent.end - 1, vowelFollows ? AFTER_ACCENT_SEMITONES : -2.5],
    [end, FINAL_SEMITONES],
  ];
}

function pitchAt(segments: Segment[], end: number, frame: number): number {
  // The model expects the contour to run on through voiceless sounds that lie between voiced ones.
  const voiced = segments.filter((segment) => segment.voiced);
  if (frame < (voiced[0]?.start ?? 0) - 0.5 || frame > (voiced.at(-1)?.end ?? 0) + 0.5) return 0;
  const lift = segments
    .filter(({ symbol }, index) => isVowel(symbol) && segments[index - 1]?.voiced === false)
    .reduce((sum, { start }) => sum + VOICELESS_LIFT_SEMITONES * Math.exp(-(((frame - start + 0.25) / 1.5) ** 2)), 0);
  const contour = melody(segments, end);
  const smoothed = [-1, 0, 1].reduce((sum, offset) => sum + interpolate(contour, frame + offset) / 3, 0);
  return 2 ** ((smoothed + lift) / 12);
}

/** Times and tunes an item by rule, at the unhurried pace of a teacher. */
export function writeScore(phonemes: Phoneme[]): Score {
  const segments = placeInTime(phonemes);
  const end = segments.at(-1)?.end ?? LEAD_FRAMES;
  const frameCount = end + TAIL_FRAMES;
  const steps = Array.from({ length: frameCount * STEPS_PER_FRAME }, (_, step) => (step + 0.5) / STEPS_PER_FRAME);
  return {
    ...alignTokens(segments, frameCount),
    pitch: steps.map((frame) => pitchAt(segments, end, frame)),
    energy: steps.map((frame) => energyAt(segments, frame)),
  };
}
