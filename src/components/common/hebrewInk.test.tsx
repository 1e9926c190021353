import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import { itemsByType } from '../../services/catalogue/catalogue';
import { FONT } from '../../services/platform/fonts';
import { isolatedRuns } from '../../utils/hebrew/hebrewText';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { AppText } from './AppText';
import { HebrewText } from './HebrewText';

// fontkit is an ES module, which Node can require and Jest's own loader can't.
const { create } = process.getBuiltinModule('node:module').createRequire(__filename)('fontkit');
const open = (name: string) => create(readFileSync(`assets/fonts/${name}.ttf`));
const FONTS = { [FONT.print]: open('print'), [FONT.cursive]: open('cursive') };

const stringsIn = (value: unknown): string[] =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn);
const isEnglish = (text: string) => /[A-Za-z]/.test(text);
const hasLetter = (text: string) => /[א-ת◌]/.test(text);

const items = Object.values(itemsByType).flatMap((all) => all.map(({ hebrew }) => hebrew));
const courseText = [...new Set(stringsIn(course))].filter(hasLetter);
const tiles = course.words.flatMap((word) => tilesOf(word)).map(({ hebrew }) => hebrew);
const printed = [
  ...new Set([
    ...items,
    ...tiles,
    ...courseText.filter((text) => !isEnglish(text)).flatMap((text) => text.split(/\n+/)),
  ]),
];
// Only print has a Bible's chanting marks, meteg and sof pasuk, which no item has.
const handwritten = [...items, ...printed.filter((text) => !/[\u0591-\u05AF\u05BD\u05C3]/.test(text))];

/** What Android would cut off, or a font would lack, when `text` is centred in a box. Sizes are in dp. */
function faultsOf(text: string, { fontFamily, fontSize, lineHeight, minWidth = 0 }) {
  const font = FONTS[fontFamily];
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, bbox, advanceWidth } = font.layout(text, [], 'hebr', undefined, 'rtl');
  const margin = Math.max(0, minWidth - advanceWidth * scale) / 2;
  // A line is centred between the font's ascent and descent.
  const middle = (font.ascent + font.descent) / 2;
  return Object.entries({
    'has no glyph': glyphs.some(({ id }) => id === 0),
    left: -bbox.minX * scale > margin,
    right: (bbox.maxX - advanceWidth) * scale > margin,
    top: (bbox.maxY - middle) * scale > lineHeight / 2,
    bottom: (middle - bbox.minY) * scale > lineHeight / 2,
  }).flatMap(([fault, isSo]) => (isSo ? [`${text}: ${fault}`] : []));
}

test.each([
  ['print', false, printed],
  ['handwriting', true, handwritten],
])('in %s, all the ink of everything in the course lies inside its content box', (_, cursive, texts) => {
  render(
    <>
      {texts.map((text, index) => (
        <HebrewText key={index} testID="hebrew" size={100} cursive={cursive}>
          {text}
        </HebrewText>
      ))}
    </>,
  );
  const drawn = screen.getAllByTestId('hebrew');
  expect(drawn.length).toBeGreaterThan(400);
  expect(drawn.flatMap(({ props }) => faultsOf(props.children, StyleSheet.flatten(props.style)))).toEqual([]);
});

test.each(Object.keys(TYPE))('Hebrew in %s text loses no ink, even alone on its line', (variant) => {
  render(
    <AppText testID="sentence" variant={variant}>
      Say לָ
    </AppText>,
  );
  const { style, children } = screen.getByTestId('sentence').props;
  const metrics = StyleSheet.flatten([style, children[1].props.style]);
  // A line may break at any space.
  const words = [...printed, ...courseText]
    .flatMap(isolatedRuns)
    .filter(({ isHebrew }) => isHebrew)
    .flatMap(({ text }) => text.slice(1, -1).split(' '));
  expect([...new Set(words)].flatMap((word) => faultsOf(word, metrics))).toEqual([]);
});

test('handwritten nun stands on the line, and final nun hangs below it', () => {
  const depth = (letter: string) => -FONTS[FONT.cursive].layout(letter).bbox.minY;
  expect(depth('נ')).toBeLessThan(30);
  expect(depth('ן')).toBeGreaterThan(250);
});
