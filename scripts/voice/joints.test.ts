import { OVERLAP, SAMPLE_RATE } from '../../src/utils/voice/pieces';
import { joinFault } from './joinFaults';
import { fitJoints, gainNear, type Joint } from './joints';

const MIDDLE = 2400;
const AS_CUT: Joint = { at: MIDDLE, gain: 1, likeness: 1 };

const tone = (amplitude: number, phase = 0): Float32Array =>
  Float32Array.from(
    { length: 2 * MIDDLE },
    (_, at) => amplitude * Math.sin((2 * Math.PI * 200 * at) / SAMPLE_RATE + phase),
  );

function faultOf(
  first: Float32Array,
  second: Float32Array,
  [to = AS_CUT, from = AS_CUT]: Joint[] = [],
): string | undefined {
  const ending = first.map((sample, at) => sample * gainNear(to, to.at - at)).subarray(0, to.at + OVERLAP / 2);
  const beginning = second.map((sample, at) => sample * gainNear(from, at - from.at)).subarray(from.at - OVERLAP / 2);
  return joinFault('a', ending, beginning);
}

describe.each([
  ['out of phase', tone(0.2), tone(0.2, Math.PI)],
  ['at different levels', tone(0.2), tone(0.04)],
])('two vowels %s', (_, first, second) => {
  it('are flagged if they meet as they are', () => {
    expect(faultOf(first, second)).toMatch('a step');
  });

  it('meet cleanly once their joints are fitted', () => {
    const joints = fitJoints(
      [first, second].map((samples) => ({ samples, at: MIDDLE })),
      'voiced',
    );
    expect(faultOf(first, second, joints)).toBeUndefined();
  });
});

test('a click at a join is flagged', () => {
  expect(faultOf(tone(0.2), tone(0.2))).toBeUndefined();
  expect(faultOf(tone(0.2).fill(0.6, MIDDLE, MIDDLE + 1), tone(0.2))).toMatch('a click');
});
