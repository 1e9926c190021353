import { SAMPLE_RATE } from './pieces';

export const BLOCK = SAMPLE_RATE / 200;
const BLOCKS_IN_WINDOW = 20;
/** -16 dB, for cards' clips and joined words alike. */
const LEVEL = 10 ** (-16 / 20);
/** -2 dB leaves room for an encoder or a resampler to overshoot. */
const HIGHEST_PEAK = 10 ** (-2 / 20);

export interface Loudness {
  /** The RMS of the loudest 100 ms. */
  level: number;
  /** Brings speech to the common level, or as near as its peak allows. */
  gain: number;
}

export function loudnessOf(samples: Float32Array): Loudness {
  const energyBefore: number[] = [];
  let [energy, loudest, peak] = [0, 0, 0];
  for (let start = 0; start < samples.length; start += BLOCK) {
    energyBefore.push(energy);
    for (let index = start, end = Math.min(start + BLOCK, samples.length); index < end; index += 1) {
      const power = (samples[index] ?? 0) * (samples[index] ?? 0);
      energy += power;
      if (power > peak) peak = power;
    }
    loudest = Math.max(loudest, energy - (energyBefore.at(-BLOCKS_IN_WINDOW) ?? 0));
  }
  const level = Math.sqrt(loudest / (BLOCK * BLOCKS_IN_WINDOW));
  return { level, gain: Math.min(LEVEL / level, HIGHEST_PEAK / Math.sqrt(peak)) };
}
