import { right, wrong } from '../../../tests/support/records';
import { MAX_MIX_UPS, withMixUps } from './mixUps';

const after = (...outcomes) => outcomes.reduce(withMixUps, []);
const slip = wrong('c_dalet', 'c_resh');
const toldApart = { ...right('c_resh'), toldApart: [{ skill: 'c_resh', takenFor: 'c_dalet' }] };

test('slips in either direction count toward one pair', () => {
  expect(after(wrong('c_resh', 'c_dalet'), slip)).toMatchObject([{ skill: 'c_dalet', takenFor: 'c_resh', slips: 2 }]);
});

test('a miss with no rival is no mix-up', () => {
  expect(after(wrong('w_toda'))).toEqual([]);
});

test('a pair clears once it is told apart twice running', () => {
  expect(after(slip, toldApart)).toHaveLength(1);
  expect(after(slip, toldApart, slip, toldApart)).toHaveLength(1);
  expect(after(slip, slip, toldApart, toldApart)).toEqual([]);
});

test('being right without the rival on offer clears nothing', () => {
  expect(after(slip, right('c_dalet'), right('c_dalet'))).toEqual(after(slip));
});

test('a full list keeps the worst and the latest', () => {
  const mixUps = after(slip, slip, ...Array.from({ length: 100 }, (_, index) => wrong('c_bet', `c_${index}`)));
  expect(mixUps).toHaveLength(MAX_MIX_UPS);
  expect(mixUps.map(({ takenFor }) => takenFor)).toEqual(expect.arrayContaining(['c_resh', 'c_98', 'c_99']));
});
