import { finishWords, NOT_YET } from './finishWords';

const words = (right, finaleRight, completesPath = false, isUnseen = true) =>
  finishWords({
    score: { right, asked: 20 },
    finale: finaleRight === undefined ? { right: 0, asked: 0 } : { right: finaleRight, asked: 12 },
    isUnseen,
    next: undefined,
    completesPath,
  });

test.each([
  [13, undefined, NOT_YET],
  [14, undefined, 'Well done!'],
  [17, 9, 'Nearly there'],
  [18, 10, 'You can read Hebrew!'],
  [13, 12, NOT_YET],
])('%i of 20 right, and %s of the last twelve: “%s”', (right, finaleRight, title) => {
  expect(words(right, finaleRight).title).toBe(title);
});

test('the whole path is named only when this pass completes it', () => {
  const messages = [words(20, 12, true), words(20, 12, false), words(13, 12, true)].map(({ message }) => message);
  expect(messages.map((message) => message.includes('the whole path'))).toEqual([true, false, false]);
});

test('a missed check says why, and its words are called unseen only if they are', () => {
  expect(words(17, 9).message).toMatch(/^You read 9 of 12 words that you had never seen\. You need 10 /);
  expect(words(5, 4, false, false).message).toMatch(/^You read 4 of the last 12 words\. You need 10 /);
  expect(words(13, 12).message).toMatch(/too much was missed before them/);
});
