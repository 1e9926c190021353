import * as fc from 'fast-check';
import { TIME } from '../../../tests/support/records';
import { readingAfterEdit } from './readingAfterEdit';

const LETTERS = 'אבגדהוזחטיכלמנסעפצקרשת';
/** No two are spelled alike. */
const word = (number: number) => [...number.toString(22)].map((digit) => `${LETTERS[parseInt(digit, 22)]}ַ`).join('');
const words = (from: number, count: number) => Array.from({ length: count }, (_, at) => `${word(from + at)} `).join('');
const at = (place: number) => ({ textId: 'a', place, finishedAt: null });
const READ = { textId: 'a', place: null, finishedAt: TIME };

test('the place stays on its word, whatever is cut or added above and below it', () => {
  const part = fc.nat(30);
  fc.assert(
    fc.property(part, part, part, part, fc.nat(500), (above, newAbove, below, newBelow, shift) => {
      const kept = words(1000, 8);
      const [top, newTop] = [words(100, above), words(100 + shift, newAbove)];
      const [old, edited] = [top + kept + words(2000, below), newTop + kept + words(2000 + shift, newBelow)];
      expect(readingAfterEdit(at(top.length), old, edited)?.place ?? 0).toBe(newTop.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('in a song, the place stays on its own refrain when verses with that refrain are added', () => {
  const REFRAIN = words(50, 4);
  const verses = (from, count) => Array.from({ length: count }, (_, at) => words(from + 3 * at, 3) + REFRAIN).join('');
  const count = fc.nat(3);
  fc.assert(
    fc.property(count, count, count, count, fc.nat(3), (above, newAbove, below, newBelow, index) => {
      const [top, added] = [verses(100, above + 1), verses(200, newAbove)];
      const old = top + verses(300, below);
      const place = top.length - REFRAIN.length + words(50, index).length;
      const edited = added + old + verses(400, newBelow);
      expect(readingAfterEdit(at(place), old, edited)).toEqual(at(added.length + place));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a heading and a comma', (top, here, end) => [`Song 1\n${words(900, 2)}\n${top}`, `${here.trim()}, ${end}`]],
  ['chanting marks', (top, here, end) => [top, here + end].map((part) => part.replaceAll('ַ', 'ַ\u0591'))],
])('the place stays on its word when %s come and go', (_, edit) => {
  const [top, here, end] = [words(100, 30), words(200, 1), words(300, 30)];
  const [newTop, rest] = edit(top, here, end);
  expect(readingAfterEdit(at(top.length), top + here + end, newTop + rest)).toEqual(at(newTop.length));
  expect(readingAfterEdit(at(newTop.length), newTop + rest, top + here + end)).toEqual(at(top.length));
});

test('a place whose words were cut goes to where they stood', () => {
  const [top, middle, end] = [words(100, 9), words(200, 9), words(300, 9)];
  expect(readingAfterEdit(at(top.length + 10), top + middle + end, top + end)).toEqual(at(top.length));
});

test('a text stays read when its vowels are mended, and not when its words are new', () => {
  const old = words(100, 20);
  expect(readingAfterEdit(READ, old, `${old.replaceAll('ַ', 'ָ')}${word(999)}`)).toEqual(READ);
  expect(readingAfterEdit(READ, old, old + words(300, 9))).toEqual(at(old.length));
  for (const reading of [READ, { ...READ, place: 10 }, at(10)])
    expect(readingAfterEdit(reading, old, words(300, 20))).toBeUndefined();
});
