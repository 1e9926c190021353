import * as fc from 'fast-check';
import { newProgress, withAnswer, withLearned } from './learning';

const fresh = newProgress({ itemType: 'letter', itemId: 'l_bet' });

test('three right in a row make an item learned, and no miss undoes it', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), (answers) => {
      const history = answers.map(Number).join('');
      const learnedOn = history.indexOf('111');
      expect(
        answers.reduce((progress, correct, index) => withAnswer(progress, correct, `t${index}`), fresh),
      ).toMatchObject({
        learned: learnedOn >= 0,
        learnedAt: learnedOn >= 0 ? `t${learnedOn + 2}` : null,
        correctStreak: history.match(/1*$/)[0].length,
        timesSeen: answers.length,
        timesCorrect: answers.filter(Boolean).length,
      });
    }),
  );
});

test('switching learned off clears its time and the streak', () => {
  const progress = { ...fresh, learned: true, learnedAt: 'then', correctStreak: 5, timesSeen: 5 };
  expect(withLearned(progress, false, 'now')).toEqual({ ...fresh, timesSeen: 5 });
});
