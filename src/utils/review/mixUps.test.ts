import { right, wrong } from '../../../tests/support/records';
import { isPairDue, MAX_MIX_UPS, withMixUps } from './mixUps';

const [TODAY, TOMORROW] = ['2027-01-05', '2027-01-06'];
const after = (...outcomes) => outcomes.reduce((mixUps, outcome) => withMixUps(mixUps, outcome, TODAY), []);
const slip = wrong('c_dalet', 'c_resh');
const toldApart = { ...right('c_resh'), toldApart: [{ skill: 'c_resh', takenFor: 'c_dalet' }] };

test('slips in either direction count toward one pair', () => {
  expect(after(wrong('c_resh', 'c_dalet'), slip)).toMatchObject([{ skill: 'c_dalet', takenFor: 'c_resh', slips: 2 }]);
});

test('a miss with no rival is no mix-up', () => {
  expect(after(wrong('w_toda'))).toEqual([]);
});

test('a pair clears only when it is told apart on a later day', () => {
  expect(after(slip, toldApart, toldApart, toldApart)).toHaveLength(1);
  expect(withMixUps(after(slip), toldApart, TOMORROW)).toEqual([]);
  expect(withMixUps(withMixUps(after(slip), slip, TOMORROW), toldApart, TOMORROW)).toHaveLength(1);
});

test('told apart on the day of its slip, a pair rests until the next', () => {
  const [[fresh], [rested], [slippedAgain]] = [after(slip), after(slip, toldApart), after(slip, toldApart, slip)];
  expect([fresh, rested, slippedAgain].map((mixUp) => isPairDue(mixUp, TODAY))).toEqual([true, false, true]);
  expect(isPairDue(rested, TOMORROW)).toBe(true);
});

test('a pair from format 2, which has no day, is due and can clear at once', () => {
  const old = { skill: 'c_dalet', takenFor: 'c_resh', slips: 2, timesToldApart: 1 };
  expect([isPairDue(old, TODAY), withMixUps([old], toldApart, TODAY)]).toEqual([true, []]);
});

test('being right without the rival on offer clears nothing', () => {
  expect(withMixUps(after(slip), right('c_dalet'), TOMORROW)).toEqual(after(slip));
});

test('a full list keeps the worst and the latest', () => {
  const mixUps = after(slip, slip, ...Array.from({ length: 100 }, (_, index) => wrong('c_bet', `c_${index}`)));
  expect(mixUps).toHaveLength(MAX_MIX_UPS);
  expect(mixUps.map(({ takenFor }) => takenFor)).toEqual(expect.arrayContaining(['c_resh', 'c_98', 'c_99']));
});
