import * as fc from 'fast-check';
import { daysInARow, studyDay, withStudyDay } from './studyDays';

// Jest runs in Los Angeles time.
test.each([
  ['2027-01-04T23:30-08:00', '2027-01-05T00:30-08:00'],
  ['2027-03-13T23:30-08:00', '2027-03-14T00:30-08:00'],
  ['2027-03-14T23:30-07:00', '2027-03-15T00:30-07:00'],
  ['2027-11-07T00:30-07:00', '2027-11-08T23:30-08:00'],
])('%s and %s are two days in a row', (first, second) => {
  const days = [first, second].map((time) => studyDay(new Date(time))).reduce(withStudyDay, []);
  expect(days).toEqual([first.slice(0, 10), second.slice(0, 10)]);
  expect(daysInARow(days, new Date(second))).toBe(2);
});

test('counts back from today or yesterday, past gaps and days in the future', () => {
  const dayAgo = (count: number) => studyDay(new Date(2027, 2, 20 - count, 12));
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -2, max: 12 }), { maxLength: 40, size: 'max' }), (daysAgo) => {
      const start = daysAgo.includes(0) ? 0 : 1;
      let expected = 0;
      while (daysAgo.includes(start + expected)) expected += 1;
      expect(daysInARow(daysAgo.map(dayAgo).reduce(withStudyDay, []), new Date(2027, 2, 20, 0, 5))).toBe(expected);
    }),
    { numRuns: 300 },
  );
});
