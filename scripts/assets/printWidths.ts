import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { FONT_FILES } from './fontSources';

/** The advance of every character in the print font, in ems. The reader breaks its lines by these. */
export function writePrintWidths(): void {
  const font = create(readFileSync(FONT_FILES.print)) as Font;
  const widths = font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .map((codePoint) => [codePoint, font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm]);
  writeFileSync('assets/fonts/print-widths.json', `${JSON.stringify(Object.fromEntries(widths), null, 2)}\n`);
}
