import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { carrier, SCHOOL_LETTERS } from './drawings';
import { FONT_FILES, FONT_SOURCES } from './fontSources';
import { LICENCE_NAMES, redraw } from './redraw';

const characterRange = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

async function writeTextFonts(): Promise<void> {
  // Latin-1, punctuation and all of Hebrew.
  const printed = `◌${characterRange(0x20, 0xff)}${characterRange(0x2000, 0x206f)}${characterRange(0x591, 0x5f4)}`;
  for (const weight of ['print', 'printBold'] as const) {
    const whole = await redraw(readFileSync(FONT_SOURCES[weight]), { '◌': carrier([297, 295], 250) });
    writeFileSync(FONT_FILES[weight], await subsetFont(whole, printed, { preserveNameIds: LICENCE_NAMES }));
  }
  // Without "calt", Playpen keeps to one shape for each letter. Its "kern" is for the shapes that are replaced.
  const hebrew = `${characterRange(0x5b0, 0x5ea)}׳״`;
  const cursive = await subsetFont(readFileSync(FONT_SOURCES.cursive), ` ,.!?◌${hebrew}`, {
    keepFeatures: ['ccmp', 'mark', 'mkmk'],
    preserveNameIds: LICENCE_NAMES,
  });
  writeFileSync(FONT_FILES.cursive, await redraw(cursive, { ...SCHOOL_LETTERS, '◌': carrier([344, 290], 265) }));
}

/** Each character's advance in ems, in whichever of the two hands has it wider. Marks take none, and are left out. */
function writeAdvances(): void {
  const fonts = [FONT_FILES.print, FONT_FILES.cursive].map((path) => create(readFileSync(path)) as Font);
  const advances = [...` ,.!?:◌־׃׳״${characterRange(0x5d0, 0x5ea)}`].map((character) => {
    const having = fonts.filter((font) => font.hasGlyphForCodePoint(character.charCodeAt(0)));
    const inEms = having.map((font) => font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth / font.unitsPerEm);
    return [character, Math.max(...inEms)];
  });
  writeFileSync('assets/fonts/advances.json', `${JSON.stringify(Object.fromEntries(advances), null, 2)}\n`);
}

export async function writeFonts(): Promise<void> {
  await writeTextFonts();
  writeAdvances();
}
