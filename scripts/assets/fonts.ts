import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { carrier, SCHOOL_LETTERS } from './drawings';
import { FONT_FILES, FONT_SOURCES } from './fontSources';
import { writePrintWidths } from './printWidths';
import type { Point } from './penStroke';
import { LICENCE_NAMES, redraw, type Drawing } from './redraw';

const characterRange = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

/** The whole block, and the presentation forms. */
const HEBREW = characterRange(0x591, 0x5f4) + characterRange(0xfb1d, 0xfb4f);
/** Bibles put it between two vowels under one letter. Without it, a phone may draw that letter in another font. */
const GRAPHEME_JOINER = '\u034F';
/** A Latin accent that the subset leaves out. Emptied, it is a mark with no ink. */
const SPARE_MARK = '\u030B';
/** Another, which takes room. Emptied, it is the narrow space on which the page sets a letter's second vowel. */
const SPARE_SPACE = '\u02DD';
const STAND_INS = { [GRAPHEME_JOINER]: SPARE_MARK, '\u202F': SPARE_SPACE, '\u2011': '\u2010' };

const METEG_CORNERS: Point[] = [
  [-128, -276],
  [-128, -73],
  [-75, -70],
  [-75, -273],
];
const LOW_MARK_ON_LAMED: Drawing = { anchorsOf: { '\u0591': 'ו' } };
/**
 * Noto prints a meteg on top of the vowel, which turns a patach into a kamatz, and under lamed a chanting mark too.
 * Both go to the vowel's left. A corner that is given twice stays sharp.
 */
const BESIDE_THE_VOWEL: Record<string, Drawing> = {
  '\u05BD': { outlines: [METEG_CORNERS.flatMap((corner) => [corner, corner])] },
  ל: LOW_MARK_ON_LAMED,
  '\uFB3C': LOW_MARK_ON_LAMED,
};

async function writeTextFonts(): Promise<void> {
  // Latin-1, punctuation with the joiners, the shekel, and a dot that some Bibles put over a letter.
  const printed = `◌${characterRange(0x20, 0xff)}${characterRange(0x2000, 0x206f)}₪\u0307${GRAPHEME_JOINER}${HEBREW}`;
  for (const weight of ['print', 'printBold'] as const) {
    const whole = await redraw(
      readFileSync(FONT_SOURCES[weight]),
      {
        '◌': carrier(297),
        [SPARE_MARK]: { outlines: [] },
        [SPARE_SPACE]: { outlines: [], advance: 130 },
        ...BESIDE_THE_VOWEL,
      },
      STAND_INS,
    );
    writeFileSync(FONT_FILES[weight], await subsetFont(whole, printed, { preserveNameIds: LICENCE_NAMES }));
  }
  // Without "calt", Playpen keeps to one shape for each letter. Its "kern" is for the shapes that are replaced.
  const hebrew = `${characterRange(0x5b0, 0x5ea)}׳״`;
  const cursive = await subsetFont(readFileSync(FONT_SOURCES.cursive), ` ,.!?:"◌${hebrew}`, {
    keepFeatures: ['ccmp', 'mark', 'mkmk'],
    preserveNameIds: LICENCE_NAMES,
  });
  writeFileSync(FONT_FILES.cursive, await redraw(cursive, { ...SCHOOL_LETTERS, '◌': carrier(344) }));
}

/** Each character's advance in ems, in whichever of the two hands has it wider. Marks take none, and are left out. */
function writeAdvances(): void {
  const fonts = [FONT_FILES.print, FONT_FILES.cursive].map((path) => create(readFileSync(path)) as Font);
  const characters = ` ,.!?:;"'-()[]◌${HEBREW}`;
  const advances = [...characters].flatMap((character) => {
    const having = fonts.filter((font) => font.hasGlyphForCodePoint(character.charCodeAt(0)));
    const inEms = having.map((font) => font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth / font.unitsPerEm);
    const advance = /\p{Mark}/u.test(character) ? 0 : Math.max(0, ...inEms);
    return advance > 0 ? [[character, advance]] : [];
  });
  writeFileSync('assets/fonts/advances.json', `${JSON.stringify(Object.fromEntries(advances), null, 2)}\n`);
}

export async function writeFonts(): Promise<void> {
  await writeTextFonts();
  writeAdvances();
  writePrintWidths();
}
