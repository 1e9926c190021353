import * as fc from 'fast-check';
import { isAnsweredElsewhere, newRecord, withEnding, withPlace, withRoundOver } from './lessonProgress';

const NEW = newRecord('lesson');
const ANSWER = { chosenIds: ['x'], missedCardIds: [] };
const at = (stepsPassed, more = {}) => ({ seed: 1, stepId: `step${stepsPassed}`, stepsPassed, answers: {}, ...more });

test('in whatever order tabs report, the furthest place is kept', () => {
  const check = (steps) => {
    const record = steps.reduce((last, [step, seed]) => withPlace(last, 0, at(step, { seed }), 'now'), NEW);
    expect(record.place.stepsPassed).toBe(Math.max(...steps.map(([step]) => step)));
  };
  fc.assert(fc.property(fc.array(fc.tuple(fc.nat(30), fc.nat(2)), { minLength: 1 }), check), { seed: 1 });
});

test('a tab that comes late to a step takes back no answer, and its own does not count', () => {
  const record = withPlace(NEW, 0, at(5, { answers: { step5: ANSWER } }), 'now');
  expect(withPlace(record, 0, at(5), 'later')).toBe(record);
  expect([at(5), at(6), at(5, { seed: 2 })].map((place) => isAnsweredElsewhere(record, place))).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  ['finished', withEnding(NEW, 0, true, 'now')],
  ['started afresh', withRoundOver(withPlace(NEW, 0, at(9), 'now'), 0)],
])('a run that was %s stays over, and a new one can begin', (_, record) => {
  expect(withPlace(record, 0, at(20), 'later').place).toBeNull();
  expect(isAnsweredElsewhere(record, at(20))).toBe(false);
  const repeating = withPlace(record, 1, at(1), 'later');
  expect(withEnding(repeating, 0, true, 'last').place).toEqual(at(1));
});

test('an ending without a pass is a try, and a finish stays the first one whatever follows', () => {
  const tried = withEnding(NEW, 0, false, 'first');
  expect(tried).toMatchObject({ finishedAt: null, triedAt: 'first' });
  const finished = withEnding(tried, 1, true, 'second');
  for (const isPass of [true, false]) expect(withEnding(finished, 2, isPass, 'third').finishedAt).toBe('second');
});
