import * as fc from 'fast-check';
import { attempt } from '../../../tests/support/records';
import { seeded } from '../../../tests/support/seeded';
import { foldAttempts, MAX_ATTEMPTS } from '../progress/foldAttempts';
import { QUIZ_TYPES } from './quiz';
import { pick } from '../random';
import { percent, totalsByType, withAttempt } from './scoring';

test.each([
  [2, 3, 67],
  [1, 8, 13],
  [57, 200, 29],
  [0, 4, 0],
])('%i of %i is %i%%', (correct, total, expected) => expect(percent({ correct, total })).toBe(expected));

test('only a strictly greater score is a new best', () => {
  const best = withAttempt({}, attempt('letters', 7));
  expect(withAttempt(best, { ...attempt('letters', 7), finishedAt: 'later' })).toBe(best);
  expect(withAttempt(best, attempt('letters', 8)).letters.percent).toBe(80);
});

test('folding, however often, keeps totals and best scores exact', () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.nat(700), { maxLength: 5 }), (seed, batches) => {
      const random = seeded(seed);
      const all = [];
      let folded = [];
      for (const size of batches) {
        const batch = Array.from({ length: size }, (_, index) => ({
          ...attempt(pick(QUIZ_TYPES, random), Math.floor(random() ** 30 * 11), all.length + index),
          finishedAt: `t${all.length + index}`,
        }));
        all.push(...batch);
        folded = foldAttempts([...folded, ...batch]);
      }
      expect(folded.length).toBeLessThanOrEqual(MAX_ATTEMPTS);
      expect(totalsByType(folded)).toEqual(totalsByType(all));
      const bests = (attempts) => QUIZ_TYPES.map((type) => attempts.reduce(withAttempt, {})[type]?.percent);
      expect(bests(folded)).toEqual(bests(all));
    }),
    { numRuns: 50 },
  );
});
