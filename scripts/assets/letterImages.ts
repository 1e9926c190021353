import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { course } from '../../src/services/catalogue/course';
import { FONT_FILES } from './fontSources';
import { indexedPng } from './indexedPng';
import { render } from './render';

const OXBLOOD = '#7A1E24';
const GOLD = '#E9C27A';
const PARCHMENT = '#FFFBF1';

/** Pictures are drawn on a 1000 x 1000 grid. */
function writePng(path: string, width: number, body: string): void {
  writeFileSync(path, render(body, 1000, width).asPng());
}

/** Centres a letter on the baseline, scaled so that the font's samekh is `bodyHeight` tall. */
function letterPath(fontFile: string, letter: string, baseline: number, bodyHeight: number, fill: string): string {
  const font = create(readFileSync(fontFile)) as Font;
  const { path, bbox } = font.glyphForCodePoint(letter.charCodeAt(0));
  const scale = bodyHeight / font.glyphForCodePoint('ס'.charCodeAt(0)).bbox.maxY;
  const left = 500 - ((bbox.minX + bbox.maxX) / 2) * scale;
  return `<path fill="${fill}" transform="translate(${left} ${baseline}) scale(${scale} ${-scale})" d="${path.toSVG()}"/>`;
}

/** Drawn with the font that sets words, so that a letter has one hand. Black on clear, for the app to tint.
 * All share the two guide lines, which is how yod, vav and final nun differ. */
export function writeHandwriting(): void {
  const [baseline, bodyHeight] = [700, 370];
  const guides = `<g stroke="#000" stroke-width="7" opacity="0.4">
    <path d="M40 ${baseline}H960"/><path d="M40 ${baseline - bodyHeight}H960" stroke-dasharray="24 24"/></g>`;
  for (const { glyph, handwrittenAsset } of [...course.letters, ...course.finalForms]) {
    const image = render(guides + letterPath(FONT_FILES.cursive, glyph, baseline, bodyHeight, '#000'), 1000, 540);
    writeFileSync(`assets/handwriting/${handwrittenAsset}`, indexedPng(image));
  }
}

export function writeAppIcons(): void {
  const emblem = `<g fill="none" stroke="${GOLD}"><rect x="150" y="150" width="700" height="700" stroke-width="16"/>
    <rect x="186" y="186" width="628" height="628" stroke-width="6"/></g>
    ${letterPath(FONT_FILES.printBold, 'א', 705, 400, PARCHMENT)}`;
  const ground = `<rect width="1000" height="1000" fill="${OXBLOOD}"/>`;
  writePng('assets/images/icon.png', 1024, ground + emblem);
  // Android crops both of these to a circle.
  writePng('assets/images/icon-foreground.png', 1024, `<g transform="translate(200 200) scale(0.6)">${emblem}</g>`);
  writePng(
    'assets/images/splash.png',
    512,
    `<rect x="90" y="90" width="820" height="820" rx="16" fill="${OXBLOOD}"/>${emblem}`,
  );
  for (const size of [192, 512]) writePng(`public/icon-${size}.png`, size, ground + emblem);
  // A launcher may crop this one to a circle of 80% of its width.
  writePng('public/icon-maskable.png', 512, `${ground}<g transform="translate(120 120) scale(0.76)">${emblem}</g>`);
}
