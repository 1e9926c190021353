import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { boxParagraphs, respelled, widthOf, wordsIn } from './boxes';
import { PAGE_END, PageMap } from './pageMap';
import { runsOf, SIDE_ROOM, typeset, typesetInColumn } from './typeset';

const set = (text: string, width: number) => typeset(boxParagraphs(text), width);
const shown = (text: string, width: number) => set(text, width).map(({ boxes }) => boxes.map((box) => box.text));
const roomFor = (text: string) => widthOf(text) + 2 * SIDE_ROOM + 0.01;

const PARTS = [
  'שָׁלוֹם',
  'אֶת־',
  'הָאָֽרֶץ׃',
  'וּבְמִשְׁפְּחוֹתֵיהֶם',
  'שלום',
  ' ',
  ' ',
  '\n',
  '\r\n\r\n',
  '<b>',
  'Hello',
  '12',
  '😀',
  '׀',
];
const part = fc.oneof(fc.constantFrom(...PARTS), fc.string({ unit: 'binary', maxLength: 3 }));
const anyText = fc.array(part, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
const anyWidth = fc.double({ min: 4, max: 24, noNaN: true });
const visible = (text: string) => text.replace(/[\s\p{Cf}\u034F]/gu, '');

test('any text is set whole, in its order, and inside the page', () => {
  fc.assert(
    fc.property(anyText, anyWidth, fc.constantFrom(typeset, typesetInColumn), (text, width, setIn) => {
      const lines = setIn(boxParagraphs(text), width);
      const boxes = lines.flatMap((line) => line.boxes);
      expect(visible(boxes.map((box) => box.text).join(''))).toBe(visible(text));
      expect(boxes.filter((box, index) => box.place <= (boxes[index - 1]?.place ?? -1))).toEqual([]);
      for (const line of lines) {
        const drawn = line.boxes.map((box) => widthOf(box.text) * box.scale + (box.touches ? 0 : 2 * SIDE_ROOM));
        expect(drawn.reduce((sum, each) => sum + each)).toBeLessThanOrEqual(width + 1e-6);
      }
      for (const word of wordsIn(boxParagraphs(text))) expect(text.startsWith(word.text, word.place)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('words joined by a maqaf move to the next line together, and part only if no line holds them', () => {
  const text = 'בָּרָא אֶת־הָאוֹר';
  expect(shown(text, roomFor('אֶת־הָאוֹר'))).toEqual([['בָּרָא'], ['אֶת־', 'הָאוֹר']]);
  expect(set(text, 20)[0].boxes.map(({ touches }) => touches)).toEqual([false, false, true]);
  expect(shown(text, roomFor('הָאוֹר'))).toEqual([['בָּרָא'], ['אֶת־'], ['הָאוֹר']]);
});

test('a long word shrinks to fit, and an endless one is broken between its letters', () => {
  expect(shown('וּבְמִשְׁפְּחוֹתֵיהֶם', 5)).toEqual([['וּבְמִשְׁפְּחוֹתֵיהֶם']]);
  const lines = shown('בָּ'.repeat(6000), 8).flat();
  expect(lines.length).toBeGreaterThan(100);
  expect(lines.filter((line) => !line.startsWith('ב'))).toEqual([]);
});

test('a run of English stays one box, and a paragraph of English runs left to right around its Hebrew', () => {
  expect(set('Verse 1: בָּרָא אֶת הָאוֹר', 30)).toMatchObject([
    { isLeftToRight: false, boxes: [{ text: 'Verse 1:' }, {}, {}, {}] },
  ]);
  const [line] = set('We say שַׁבָּת - שָׁלוֹם on Fridays', 30);
  expect(line.isLeftToRight).toBe(true);
  expect(runsOf(line.boxes).map((run) => run.map(({ text }) => text))).toEqual([
    ['We say'],
    ['שַׁבָּת', '-', 'שָׁלוֹם'],
    ['on Fridays'],
  ]);
});

test('a direction mark is left out of the drawing, but not out of the word', () => {
  const [{ boxes }] = boxParagraphs('שָׁ\u200Eלוֹם');
  expect(boxes).toMatchObject([{ text: 'שָׁלוֹם', word: { text: 'שָׁ\u200Eלוֹם' } }]);
});

test('a word that is drawn without vowels is still the pointed word', () => {
  const [{ boxes }] = respelled(boxParagraphs('דֹּאַר', 7), 'דואר');
  expect(boxes).toMatchObject([{ text: 'דואר', width: widthOf('דואר'), word: { text: 'דֹּאַר', place: 7 } }]);
});

test('a position on the page comes back from its anchor, and keeps its word through a new width', () => {
  const text = 'בָּרָא אֶת הָאוֹר '.repeat(40);
  const mapAt = (width: number) =>
    new PageMap(
      set(text, width).map(({ place }, row) => ({ place, above: row === 0 ? 80 : 0, below: 0 })),
      50,
    );
  const [wide, narrow] = [mapAt(16), mapAt(6)];
  for (let y = 0; y < wide.height + 200; y += 37) expect(wide.offsetOf(wide.anchorAt(y))).toBe(y);
  const { place } = wide.anchorAt(80 + 5 * 50);
  const index = set(text, 6).findIndex(({ boxes }) => boxes.some((box) => box.place === place));
  expect(index).toBeGreaterThan(10);
  expect([narrow.topOf(place), wide.placeBelow(wide.height)]).toEqual([80 + index * 50, PAGE_END]);
});

test.each([
  ['לִַם', 'לַ\u202F\u05B4ם'],
  ['ל\u05B8\u0596\u034F\u05B4ם', 'ל\u05B8\u0596\u034F\u202F\u202F\u05B4ם'],
  ['ל\u05B0\u05B7מָה', 'ל\u05B7\u202F\u05B0מָה'],
  ['לַיִם', 'לַיִם'],
])('a second vowel is drawn after its letter, and no other is: %s', (typed, drawn) => {
  expect(boxParagraphs(typed)[0].boxes).toMatchObject([{ text: drawn, word: { text: typed } }]);
});

describe('against the font', () => {
  // fontkit is an ES module, which Node can require and Jest's own loader can't.
  const { create } = process.getBuiltinModule('node:module').createRequire(__filename)('fontkit');
  const font = create(readFileSync('assets/fonts/print.ttf'));

  test('every character has its width', () => {
    const codes = font.characterSet.filter((code) => font.hasGlyphForCodePoint(code));
    expect(codes.map((code) => widthOf(String.fromCodePoint(code)))).toEqual(
      codes.map((code) => font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm),
    );
  });

  test('no vowel or chanting mark at the edge of a word passes its box, where Android would cut it off', () => {
    const range = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => String.fromCharCode(first + at));
    const cut = range(0x5d0, 0x5ea)
      .flatMap((letter) => range(0x591, 0x5bd).map((mark) => letter + mark))
      .filter((word) => {
        const { bbox, advanceWidth } = font.layout(word, [], 'hebr', undefined, 'rtl');
        return Math.max(-bbox.minX, bbox.maxX - advanceWidth) / font.unitsPerEm > SIDE_ROOM;
      });
    expect(cut).toEqual([]);
  });
});
