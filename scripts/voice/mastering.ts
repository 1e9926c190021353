import { BLOCK, loudnessOf } from '../../src/utils/voice/loudness';
import { SAMPLE_RATE } from '../../src/utils/voice/pieces';

export const samplesIn = (milliseconds: number): number => Math.round((milliseconds * SAMPLE_RATE) / 1000);

/** -45 dB from the speech's level, which keeps a final f or the release of a stop. */
const SILENCE_BELOW_LEVEL = 10 ** (-45 / 20);
const LIMITER_REACH = samplesIn(10);
const FADE_IN = samplesIn(10);
const FADE_OUT = samplesIn(20);
const LEAD_IN = samplesIn(20);
/** Some players stop early, and would cut the last consonant. */
const TAIL = samplesIn(120);

export interface Speech {
  /** As long as the raw sound, with silence before `start` and after `end`. */
  samples: Float32Array;
  start: number;
  end: number;
}

/** Scales the samples by a contour whose steps are spread evenly over them. */
export function applyVolume(samples: Float32Array, volume: number[]): Float32Array {
  return samples.map((sample, index) => {
    const position = (index * (volume.length - 1)) / samples.length;
    const step = Math.floor(position);
    const [from = 0, to = 0] = volume.slice(step, step + 2);
    return sample * (from + (to - from) * (position - step));
  });
}

/** Eases the gain down around each sample that is above `ceiling`. */
export function limitPeaks(samples: Float32Array, ceiling: number): Float32Array {
  const gains = samples.map(() => 1);
  samples.forEach((sample, peak) => {
    const dip = 1 - ceiling / Math.abs(sample);
    for (let at = Math.max(0, peak - LIMITER_REACH); dip > 0 && at < peak + LIMITER_REACH; at += 1) {
      gains[at] = Math.min(gains[at] ?? 1, 1 - dip * Math.cos((Math.PI * (at - peak)) / (2 * LIMITER_REACH)) ** 2);
    }
  });
  return samples.map((sample, at) => sample * (gains[at] ?? 1));
}

/** Finds the speech in what the model made, and fades its edges. */
export function findSpeech(raw: Float32Array): Speech {
  const { level } = loudnessOf(raw);
  if (!(level > 0)) throw new Error('The model made no sound');
  const audible = Array.from({ length: Math.ceil(raw.length / BLOCK) }, (_, block) => {
    const rms = Math.hypot(...raw.subarray(block * BLOCK, (block + 1) * BLOCK)) / Math.sqrt(BLOCK);
    return rms > level * SILENCE_BELOW_LEVEL;
  });
  const start = Math.max(0, audible.indexOf(true) * BLOCK - FADE_IN);
  const end = Math.min(raw.length, (audible.lastIndexOf(true) + 1) * BLOCK + FADE_OUT);
  const fade = (index: number): number => Math.max(0, Math.min(1, (index - start) / FADE_IN, (end - index) / FADE_OUT));
  return { samples: raw.map((sample, index) => sample * fade(index)), start, end };
}

/** Trims raw speech, brings it to the common level and pads it with silence. */
export function master(raw: Float32Array): Float32Array {
  const { samples, start, end } = findSpeech(raw);
  const { gain } = loudnessOf(samples);
  const clip = new Float32Array(LEAD_IN + end - start + TAIL);
  clip.set(
    samples.subarray(start, end).map((sample) => sample * gain),
    LEAD_IN,
  );
  return clip;
}
