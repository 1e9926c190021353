import { course } from '../../services/catalogue/course';
import { finishWords, NOT_YET } from './finishWords';

const words = (right, blindSpotIds, more = {}) =>
  finishWords({
    score: { right, asked: 20 },
    lastCheck: blindSpotIds && { right: 14, asked: 16, blindSpotIds },
    next: undefined,
    completesPath: false,
    ...more,
  });

test.each([
  [13, undefined, NOT_YET],
  [14, undefined, 'Well done!'],
  [18, ['l_bet'], 'Nearly there'],
  [18, [], 'You can read Hebrew!'],
  [13, [], NOT_YET],
])('%i of 20 right, with the blind spots %j: “%s”', (right, blindSpotIds, title) => {
  expect(words(right, blindSpotIds).title).toBe(title);
});

test('the whole path is named only when this pass completes it', () => {
  const completing = { completesPath: true };
  const finishes = [
    words(20, [], completing),
    words(20, []),
    words(13, [], completing),
    words(18, ['l_bet'], completing),
  ];
  expect(finishes.map(({ message }) => message.includes('the whole path'))).toEqual([true, false, false, false]);
});

test('a lesson with the last check that is not passed says why', () => {
  expect(words(18, ['l_bet']).message).toBe('You read 14 of 16 made-up words. To pass, miss no sign twice.');
  expect(words(13, []).message).toMatch(/too much was missed before them/);
});

test('a title’s own quotation marks are not doubled', () => {
  const next = course.lessons.find(({ id }) => id === 'hidden_o');
  expect(words(20, undefined, { next }).message).toBe('Next comes “The hidden ‘o’”.');
});
