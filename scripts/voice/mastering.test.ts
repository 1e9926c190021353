import { SAMPLE_RATE } from '../../src/utils/voice/pieces';
import { master } from './mastering';

/** A 300 ms tone between two half seconds of silence. */
function paddedTone(amplitude: number): Float32Array {
  const tone = Array.from({ length: 0.3 * SAMPLE_RATE }, (_, index) => amplitude * Math.sin(index / 10));
  const samples = new Float32Array(SAMPLE_RATE + tone.length);
  samples.set(tone, SAMPLE_RATE / 2);
  return samples;
}

const silentSeconds = (samples: Float32Array): number => samples.findIndex((sample) => sample !== 0) / SAMPLE_RATE;

describe('master', () => {
  it('starts within 100 ms and leaves at least 80 ms of silence', () => {
    const clip = master(paddedTone(0.5));
    expect(silentSeconds(clip)).toBeLessThan(0.1);
    expect(silentSeconds(clip.reverse())).toBeGreaterThanOrEqual(0.08);
  });

  it('brings quiet and loud speech to one level', () => {
    expect(Math.max(...master(paddedTone(0.01)))).toBeCloseTo(Math.max(...master(paddedTone(0.9))));
  });

  it('keeps a sharp peak clear of clipping', () => {
    const spiked = paddedTone(0.01).fill(0.1, 0.6 * SAMPLE_RATE, 0.6 * SAMPLE_RATE + 1);
    expect(Math.max(...master(spiked))).toBeCloseTo(0.79);
  });

  it('refuses silence', () => {
    expect(() => master(new Float32Array(SAMPLE_RATE))).toThrow('no sound');
  });
});
