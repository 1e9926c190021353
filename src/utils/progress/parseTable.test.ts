import { attempt } from '../../../tests/support/records';
import { parseTable } from './parseTable';

const parsed = (change) => parseTable('quizAttempts', JSON.stringify([{ ...attempt('letters', 1), ...change }]));

test.each([{ correct: 0 }, { total: 1 }, { foldedCount: 1 }])('an attempt with %j is read', (change) => {
  expect(parsed(change)).toMatchObject({ value: [change], damaged: false });
});

test.each([
  { correct: -1 },
  { correct: 0.5 },
  { correct: '1' },
  { correct: null },
  { correct: 0, total: 0 },
  { foldedCount: 0 },
])('an attempt with %j is damaged', (change) => {
  expect(parsed(change)).toMatchObject({ value: [], damaged: true });
});
