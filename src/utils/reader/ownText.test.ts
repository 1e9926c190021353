import * as fc from 'fast-check';
import { ownText } from '../../../tests/support/texts';
import { hebrewProblem, MOST_CHARACTERS, MOST_TEXTS, storable, titleProblem } from './ownText';

const WORD = 'בָּא';
const filledWith = (character: string) => WORD + character.repeat(MOST_CHARACTERS - WORD.length);

test('the limit counts an emoji once, and one character more is refused', () => {
  expect(hebrewProblem(filledWith('😀'))).toBeUndefined();
  expect(hebrewProblem(`${filledWith('ב')}ב`)).toMatch('20,001 characters, and the limit is 20,000');
  expect([titleProblem('x'.repeat(40)), titleProblem('x'.repeat(41))]).toEqual([undefined, expect.any(String)]);
});

/** As in `pendingWrites`, where a table's JSON is a string inside more JSON. */
const storedBytes = (value: unknown) => Buffer.byteLength(JSON.stringify(JSON.stringify(value)));

test('no character takes over four bytes in storage', () => {
  const cost = (text: string) => storedBytes(storable({ title: 'a', hebrew: text }, []));
  const every = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const empty = cost('');
  expect([...every, '😀'].filter((character) => cost(character) - empty > 4)).toEqual([]);
});

test.each(['"', '\\', '\n', '\u0000', '\uD800', '😀', '\uFB2A'])(
  'twenty texts full of %j stay under 2 MB',
  (character) => {
    const draft = storable({ title: character.repeat(40), hebrew: filledWith(character) }, []);
    const texts = Array.from({ length: MOST_TEXTS }, () => ({ ...ownText('0'.repeat(36), ''), ...draft }));
    expect(storedBytes(texts)).toBeLessThan(1_700_000);
  },
);

test('whatever can be seen is stored as it was pasted', () => {
  const pasted = fc.string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...'\r\n\t\u200F')),
  });
  fc.assert(
    fc.property(pasted, (hebrew) => storable({ title: '', hebrew }, []).hebrew === hebrew),
    { seed: 1 },
  );
});

test('a text with no name gets the first that is free', () => {
  const others = ['My text 1', 'My text 3'].map((title) => ownText(title, WORD));
  expect(storable({ title: ' ', hebrew: WORD }, others).title).toBe('My text 2');
});
