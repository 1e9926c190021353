import { MOST_KEPT, RecentSounds } from './RecentSounds';

test('only the sounds that were used last are kept', () => {
  const made = [];
  const sounds = new RecentSounds((clip) => made.push(clip));
  const others = Array.from({ length: MOST_KEPT - 1 }, (_, index) => `other ${index}`);
  for (const clip of ['used again', 'oldest', 'used again', ...others]) sounds.get(clip);
  made.length = 0;
  for (const clip of ['used again', ...others, 'oldest']) sounds.get(clip);
  expect(made).toEqual(['oldest']);
});
