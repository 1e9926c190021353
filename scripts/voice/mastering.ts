import { SAMPLE_RATE } from './m4a';

/** The stretch of raw speech that makes a part of a syllable. */
export interface Cut {
  fromMs?: number;
  toMs?: number;
  /** Another part follows at once, so no silence is added. */
  runsOn?: boolean;
}

const samplesIn = (milliseconds: number): number => (milliseconds * SAMPLE_RATE) / 1000;
const gainOf = (decibels: number): number => 10 ** (decibels / 20);

const BLOCK = samplesIn(5);
const LEVEL_WINDOW = samplesIn(100);
/** The level of a clip is the RMS of its loudest 100 ms. */
const LEVEL_DB = -16;
/** A weaker consonant is lost on a phone's speaker, with no vowel leading into it. */
const QUIETEST_PART_DB = -32;
/** Leaves room for the encoder to overshoot. */
const HIGHEST_PEAK_DB = -2;
/** Low enough to keep a final f or the release of a stop. */
const SILENCE_BELOW_LEVEL_DB = -45;
const FADE_IN = samplesIn(10);
const FADE_OUT = samplesIn(20);
const LEAD_IN = samplesIn(20);
/** Some players stop early, and would cut the last consonant. */
const TAIL = samplesIn(120);

/** The RMS of a window that starts at each block. */
function envelope(samples: Float32Array, window: number): number[] {
  return Array.from({ length: Math.ceil(samples.length / BLOCK) }, (_, block) => {
    const part = samples.subarray(block * BLOCK, block * BLOCK + window);
    return Math.sqrt(part.reduce((sum, sample) => sum + sample ** 2, 0) / window);
  });
}

const levelOf = (samples: Float32Array): number => Math.max(...envelope(samples, LEVEL_WINDOW));

/** Scales the samples by a contour whose steps are spread evenly over them. */
export function applyVolume(samples: Float32Array, volume: number[]): Float32Array {
  return samples.map((sample, index) => {
    const position = (index * (volume.length - 1)) / samples.length;
    const step = Math.floor(position);
    const [from = 0, to = 0] = volume.slice(step, step + 2);
    return sample * (from + (to - from) * (position - step));
  });
}

/** Trims raw speech, fades its edges, brings it to the common level and pads it with silence. */
export function master(raw: Float32Array, cut?: Cut): Float32Array {
  const level = levelOf(raw);
  if (!(level > 0)) throw new Error('The model made no sound');
  const kept = raw.subarray(samplesIn(cut?.fromMs ?? 0), samplesIn(cut?.toMs ?? Infinity));
  const audible = envelope(kept, BLOCK).map((rms) => rms > level * gainOf(SILENCE_BELOW_LEVEL_DB));
  const start = Math.max(0, audible.indexOf(true) * BLOCK - FADE_IN);
  const speech = kept.subarray(start, (audible.lastIndexOf(true) + 1) * BLOCK + FADE_OUT);
  // A part keeps the level that it has in the whole, so that a lone s is no louder than in a word.
  const levelling = Math.max(gainOf(LEVEL_DB) / level, gainOf(QUIETEST_PART_DB) / levelOf(kept));
  const peak = speech.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(levelling, gainOf(HIGHEST_PEAK_DB) / peak);
  const leadIn = cut?.fromMs === undefined ? LEAD_IN : 0;
  const clip = new Float32Array(leadIn + speech.length + (cut?.runsOn ? 0 : TAIL));
  clip.set(
    speech.map((sample, index) => sample * gain * Math.min(1, index / FADE_IN, (speech.length - index) / FADE_OUT)),
    leadIn,
  );
  return clip;
}
