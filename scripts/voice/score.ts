import { alignTokens, type Alignment } from './alignment';
import { interpolate, type Point } from './interpolate';
import { pitchAt, wordMelody, type Melody } from './intonation';
import type { Phoneme } from './phonemes';
import { LEAD_FRAMES, placeInTime, type Segment } from './segments';
import { NO_SOUND_LEVEL } from './sounds';
import { volumeAt } from './volume';

/** Everything that the model needs in order to say one item. Each contour spans all of the frames. */
export interface Score extends Alignment {
  /** A ratio to the voice's usual pitch. Zero is voiceless. */
  pitch: number[];
  energy: number[];
  /** A gain for the finished waveform. */
  volume: number[];
}

const MODEL_STEPS_PER_FRAME = 2;
const VOLUME_STEPS_PER_FRAME = 25;
const TAIL_FRAMES = 4;

function energyAt(segments: Segment[], frame: number): number {
  const levels = [NO_SOUND_LEVEL, ...segments.flatMap(({ shape }) => shape)];
  const points = levels.map((level, index): Point => [LEAD_FRAMES + index - 0.5, level]);
  return interpolate(points, frame);
}

/** Times and tunes an item by rule, at the unhurried pace of a teacher. */
export function writeScore(phonemes: Phoneme[], melody: Melody = wordMelody): Score {
  const segments = placeInTime(phonemes);
  const frameCount = (segments.at(-1)?.end ?? LEAD_FRAMES) + TAIL_FRAMES;
  const contour = (stepsPerFrame: number, valueAt: (segments: Segment[], frame: number) => number): number[] =>
    Array.from({ length: frameCount * stepsPerFrame }, (_, step) => valueAt(segments, (step + 0.5) / stepsPerFrame));
  return {
    ...alignTokens(segments, frameCount),
    pitch: contour(MODEL_STEPS_PER_FRAME, (all, frame) => pitchAt(all, frame, melody)),
    energy: contour(MODEL_STEPS_PER_FRAME, energyAt),
    volume: contour(VOLUME_STEPS_PER_FRAME, volumeAt),
  };
}
