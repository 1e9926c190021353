export const MARK = {
  shva: '\u05B0',
  hirik: '\u05B4',
  tsere: '\u05B5',
  patach: '\u05B7',
  kamatz: '\u05B8',
  holam: '\u05B9',
  holamForVav: '\u05BA',
  dagesh: '\u05BC',
} as const;

const DOTTED_CIRCLE = '\u25CC';
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const END_ISOLATE = '\u2069';
const HEBREW_PHRASE = /([\u25CC\u05B0-\u05EA]+(?: [\u05B0-\u05EA]+)*)/;

/** Splits a word into letters, each with its marks. */
export function clusters(word: string): string[] {
  return word.match(/[\u05D0-\u05EA][\u05B0-\u05C7]*/g) ?? [];
}

/** The most that `text` takes in print, in ems. Marks take nothing, and shin is wider than every other letter. */
export function printedWidth(text: string): number {
  return [...text.replace(/[\u05B0-\u05C7]/g, '')].reduce((sum, letter) => sum + (letter === 'ש' ? 0.74 : 0.64), 0);
}

export function onDottedCircle(mark: string): string {
  return DOTTED_CIRCLE + mark;
}

export function pointConsonant(glyph: string, mark: string): string {
  // Vav with the ordinary holam would read as holam male, "o" instead of "vo".
  const ownMark = glyph === 'ו' && mark === MARK.holam ? MARK.holamForVav : mark;
  return (glyph + ownMark).normalize('NFC');
}

export interface TextRun {
  text: string;
  isHebrew: boolean;
}

/** Cuts a sentence into English and Hebrew runs, with the marks that keep them in order when they are drawn. */
export function isolatedRuns(sentence: string): TextRun[] {
  const pieces = sentence.split(HEBREW_PHRASE);
  return pieces.map((piece, index) => {
    if (index % 2 === 1) return { text: RIGHT_TO_LEFT_ISOLATE + piece + END_ISOLATE, isHebrew: true };
    // A sentence that starts in Hebrew would otherwise run right to left as a whole.
    return { text: index === 0 && piece === '' && pieces.length > 1 ? LEFT_TO_RIGHT_MARK : piece, isHebrew: false };
  });
}
