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

/** Half of the voice's longest period. */
const FURTHEST_SHIFT = samplesIn(2.75);
const ROUNDS = 3;

const WINDOW = Float32Array.from({ length: OVERLAP }, (_, index) => Math.sin((Math.PI * (index + 0.5)) / OVERLAP));

function waveAt({ samples, at }: Cut): Float32Array {
  return WINDOW.map((weight, index) => weight * (samples[at - OVERLAP / 2 + index] ?? 0));
}

const dot = (a: Float32Array, b: Float32Array): number => a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
const sizeOf = (wave: Float32Array): number => Math.sqrt(dot(wave, wave)) + Number.EPSILON;
const median = (values: number[]): number => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

function meanWave(cuts: Cut[]): Float32Array {
  const waves = cuts.map(waveAt).map((wave) => ({ wave, size: sizeOf(wave) }));
  return WINDOW.map((_, index) => waves.reduce((sum, { wave, size }) => sum + (wave[index] ?? 0) / size, 0) / waves.length);
}

function shiftToward(model: Float32Array, { samples, at }: Cut): Cut {
  const shifted = Array.from({ length: 2 * FURTHEST_SHIFT + 1 }, (_, step) => ({ samples, at: at + step - FURTHEST_SHIFT }));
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

/** Makes every cut in one sound fit every other. A stop's closure is all but silent, and is left as it is. */
export function fitJoints(cuts: Cut[], kind: 'voiced' | 'noise' | 'closure'): Joint[] {
  const fitted = kind === 'voiced' ? inPhase(cuts) : cuts;
  const level = median(fitted.map((cut) => sizeOf(waveAt(cut))));
  const likeness = kind === 'voiced' ? sizeOf(meanWave(fitted)) ** 2 : 0;
  return fitted.map((cut) => ({ at: cut.at, gain: kind === 'closure' ? 1 : level / sizeOf(waveAt(cut)), likeness }));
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
