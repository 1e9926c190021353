import { finishWords, NOT_YET } from './finishWords';

const words = (right, finaleRight, completesPath = false) =>
  finishWords({
    score: { right, asked: 20 },
    finale: finaleRight === undefined ? { right: 0, asked: 0 } : { right: finaleRight, asked: 12 },
    next: undefined,
    completesPath,
  });

test.each([
  [13, undefined, NOT_YET],
  [14, undefined, 'Well done!'],
  [17, 9, 'Well done!'],
  [18, 10, 'You can read Hebrew!'],
  [13, 12, NOT_YET],
])('%i of 20 right, and %s of the last twelve: “%s”', (right, finaleRight, title) => {
  expect(words(right, finaleRight).title).toBe(title);
});

test('the whole path is named only when this pass completes it', () => {
  const messages = [words(20, 12, true), words(20, 12, false), words(13, 12, true)].map(({ message }) => message);
  expect(messages.map((message) => message.includes('the whole path'))).toEqual([true, false, false]);
});
