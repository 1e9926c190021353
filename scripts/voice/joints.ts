import { OVERLAP } from '../../src/utils/voice/pieces';
import { samplesIn } from './mastering';

/** A place in a carrier at which a piece starts or ends. */
export interface Cut {
  samples: Float32Array;
  at: number;
}

export interface Joint {
  at: number;
  /** Brings the sound at the cut to the level of all the others. */
  gain: number;
  /** How alike the waves are that meet here, from 0 for noise to 1. */
  likeness: number;
}

export type Kind = 'voiced' | 'noise' | 'closure';

const SEARCH_MS = Array.from({ length: 21 }, (_, step) => 2.5 * (step - 10));
/** A cut that moves changes the sound's length, so it must gain this much in steadiness. */
const DECIBELS_PER_MS = 0.2;
/** The size of a wave at -50 dB, below which all is silence. */
const FAINT = 0.05;
/** Half of the voice's longest period. */
const FURTHEST_SHIFT = samplesIn(2.75);
const ROUNDS = 3;
/** More would turn a silence, such as that of b after s, into noise. */
const HIGHEST_GAIN = 4;

const WINDOW = Float32Array.from({ length: OVERLAP }, (_, index) => Math.sin((Math.PI * (index + 0.5)) / OVERLAP));

function waveAt({ samples, at }: Cut): Float32Array {
  return WINDOW.map((weight, index) => weight * (samples[at - OVERLAP / 2 + index] ?? 0));
}

const dot = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
const sizeOf = (wave: Float32Array): number => Math.sqrt(dot(wave, wave)) + Number.EPSILON;
const median = (values: number[]): number => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

function meanWave(cuts: Cut[]): Float32Array {
  const waves = cuts.map(waveAt).map((wave) => ({ wave, size: sizeOf(wave) }));
  return WINDOW.map(
    (_, index) => waves.reduce((sum, { wave, size }) => sum + (wave[index] ?? 0) / size, 0) / waves.length,
  );
}

function shiftToward(model: Float32Array, { samples, at }: Cut): Cut {
  const shifted = Array.from({ length: 2 * FURTHEST_SHIFT + 1 }, (_, step) => ({
    samples,
    at: at + step - FURTHEST_SHIFT,
  }));
  const fits = shifted.map(waveAt).map((wave) => dot(wave, model) / sizeOf(wave));
  return shifted[fits.indexOf(Math.max(...fits))] ?? { samples, at };
}

/** Moves all the cuts in one voiced sound to the same point of a pitch pulse, so that the app need not search. */
function inPhase(cuts: Cut[]): Cut[] {
  let aligned = cuts.slice(0, 1);
  for (let round = 0; round < ROUNDS; round += 1) {
    const model = meanWave(aligned);
    aligned = cuts.map((cut) => shiftToward(model, cut));
  }
  return aligned;
}

/** A sound comes early or late with its neighbours. This finds where it is steady, at its usual level. */
function steadied(cuts: Cut[], kind: Kind): Cut[] {
  const decibelsAt = (samples: Float32Array, at: number): number =>
    20 * Math.log10(sizeOf(waveAt({ samples, at })) + FAINT);
  const usual =
    kind === 'closure' ? 20 * Math.log10(FAINT) : median(cuts.map(({ samples, at }) => decibelsAt(samples, at)));
  return cuts.map(({ samples, at }) => {
    const costs = SEARCH_MS.map((milliseconds) => {
      const [before = 0, level = 0, after = 0] = [-10, 0, 10].map((hop) =>
        decibelsAt(samples, at + samplesIn(milliseconds + hop)),
      );
      const slope = Math.max(Math.abs(level - before), Math.abs(after - level));
      return slope + Math.abs(level - usual) / 2 + Math.abs(milliseconds) * DECIBELS_PER_MS;
    });
    return { samples, at: at + samplesIn(SEARCH_MS[costs.indexOf(Math.min(...costs))] ?? 0) };
  });
}

/** Makes every cut in one sound fit every other. A stop's closure is all but silent, and is left as it is. */
export function fitJoints(cuts: Cut[], kind: Kind): Joint[] {
  const isVoiced = kind === 'voiced';
  const placed = steadied(cuts, kind);
  const fitted = isVoiced ? inPhase(placed) : placed;
  const level = median(fitted.map((cut) => sizeOf(waveAt(cut))));
  const likeness = isVoiced ? sizeOf(meanWave(fitted)) ** 2 : 0;
  return fitted.map((cut) => ({
    at: cut.at,
    gain: kind === 'closure' ? 1 : Math.min(HIGHEST_GAIN, level / sizeOf(waveAt(cut))),
    likeness,
  }));
}

/** A joint's gain is eased away over this distance, so that the rest of the piece is as the model said it. */
const GAIN_REACH = samplesIn(35);

/** The gain at `depth` samples into a piece from its joint. Two fades that meet keep the level steady. */
export function gainNear({ gain, likeness }: Joint, depth: number): number {
  const ease = (share: number): number => Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, share))) ** 2;
  const own = ease(depth / OVERLAP + 0.5);
  const other = 1 - own;
  const fade = own / Math.sqrt(own ** 2 + other ** 2 + 2 * likeness * own * other);
  return fade * gain ** (1 - ease(depth / GAIN_REACH));
}
