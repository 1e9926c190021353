import { itemsByType } from './catalogue';
import { gridRows } from '../../utils/course/gridRows';

test.each([1, 3, 4, 7, 20])('in %i columns, each letter’s syllables start a row under its heading', (columns) => {
  const rows = gridRows(itemsByType.syllable, columns, true);
  expect(rows.flatMap(({ items }) => items)).toEqual(itemsByType.syllable);
  expect(rows.flatMap(({ headingId }) => headingId ?? [])).toEqual(itemsByType.letter.map(({ itemId }) => itemId));
  let letterId;
  for (const { items, headingId } of rows) {
    letterId = headingId ?? letterId;
    expect(items.length).toBeLessThanOrEqual(columns);
    expect(items.filter(({ record }) => record.letterId !== letterId)).toEqual([]);
  }
});

test('other grids fill each row', () => {
  expect(gridRows(itemsByType.letter, 4, false).map(({ items }) => items.length)).toEqual([4, 4, 4, 4, 4, 2]);
});
