import { readFileSync } from 'node:fs';
import advances from '../../assets/fonts/advances.json';

// fontkit is an ES module, which Node can require and Jest's own loader can't.
const { create } = process.getBuiltinModule('node:module').createRequire(__filename)('fontkit');
const open = (name) => create(readFileSync(`assets/fonts/${name}.ttf`));

const assigned = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)).filter((character) =>
    /\p{Assigned}/u.test(character),
  );
const HEBREW = [...assigned(0x591, 0x5c7), ...assigned(0x5d0, 0x5f4), ...assigned(0xfb1d, 0xfb4f)];
const JOINERS = [...'\u034F\u200C\u200D\u200E\u200F'];
const PUNCTUATION = [...assigned(0x20, 0x7e), ...'\u00A0\u2010\u2011–—‘’“”„…«»₪'];

test.each(['print', 'print-bold'])('%s holds all that pasted Hebrew can', (name) => {
  const font = open(name);
  const lacking = [...HEBREW, ...JOINERS, ...PUNCTUATION].filter(
    (one) => !font.hasGlyphForCodePoint(one.charCodeAt(0)),
  );
  expect(lacking).toEqual([]);
  const joiner = font.glyphForCodePoint(0x34f);
  expect([joiner.advanceWidth, joiner.path.commands.length]).toEqual([0, 0]);
});

test('every Hebrew character that takes room has an advance that holds it', () => {
  const font = open('print');
  const width = (character) => font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth / font.unitsPerEm;
  const spacing = HEBREW.filter((character) => !/\p{Mark}/u.test(character));
  expect(spacing.filter((character) => !(advances[character] >= width(character)))).toEqual([]);
});

test.each(['print', 'print-bold', 'cursive'])('%s centres each low vowel under its carrier', (name) => {
  const font = open(name);
  for (const mark of assigned(0x5b0, 0x5bb).filter((one) => !'\u05B9\u05BA'.includes(one))) {
    const { glyphs, positions } = font.layout(`◌${mark}`, [], 'hebr');
    const [vowel, carrier] = glyphs.map(({ bbox }, index) => ({
      middle: (bbox.minX + bbox.maxX) / 2 + positions[index].xOffset,
      top: bbox.maxY + positions[index].yOffset,
      bottom: bbox.minY + positions[index].yOffset,
    }));
    expect(Math.abs(vowel.middle - carrier.middle)).toBeLessThan(40);
    expect(vowel.top).toBeLessThan(carrier.bottom);
  }
});

test('print sets a meteg or a low chanting mark clear of the vowel', () => {
  const font = open('print');
  const letters = [...'אבגדהוזחטיכלמנסעפצקרשת', 'לּ'];
  const words = letters.flatMap((letter) =>
    [...'\u05BD\u0591\u0596\u05A3\u05A5'].map((mark) => `${letter}\u05B7${mark}`),
  );
  const overprinted = words.filter((word) => {
    const { glyphs, positions } = font.layout(word, [], 'hebr', undefined, 'rtl');
    const edge = (index, side) => glyphs[index].bbox[side] + positions[index].xOffset;
    const vowel = glyphs.findIndex(({ codePoints }) => codePoints[0] === 0x5b7);
    // The foot of a chanting mark may pass below the vowel's corner.
    return edge(0, 'maxX') - edge(vowel, 'minX') > 30;
  });
  expect(overprinted).toEqual([]);
});
