export const MARK = {
  shva: '\u05B0',
  hatafSegol: '\u05B1',
  hatafPatach: '\u05B2',
  hatafKamatz: '\u05B3',
  hirik: '\u05B4',
  tsere: '\u05B5',
  segol: '\u05B6',
  patach: '\u05B7',
  kamatz: '\u05B8',
  holam: '\u05B9',
  holamForVav: '\u05BA',
  kubutz: '\u05BB',
  dagesh: '\u05BC',
  meteg: '\u05BD',
  shinDot: '\u05C1',
  sinDot: '\u05C2',
  kamatzKatan: '\u05C7',
} as const;

const DOTTED_CIRCLE = '\u25CC';
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const END_ISOLATE = '\u2069';
const NO_BREAK_SPACE = '\u00A0';
// The whole Hebrew block: with the letters and points come the chanting marks, maqaf, sof pasuk and geresh.
const HEBREW_PHRASE = /([\u25CC\u0591-\u05F4]+(?: [\u0591-\u05F4]+)*)/;
/** A word's last letter with holam, whose dot hangs over the left edge of all but vav. */
const OVERHANGING_END = /(?:[^\u05D5]\u05B9|\u05BA)[\u05BC\u05C1\u05C2]*(?= |$)/g;
/** A word's first letter with a wide vowel under a stem on its right: tsere, segol or kubutz. */
const OVERHANGING_START = /(^| )(?=[דוזר][\u05B5\u05B6\u05BB])/g;

export function onDottedCircle(mark: string): string {
  return DOTTED_CIRCLE + mark;
}

export function pointConsonant(glyph: string, mark: string): string {
  // Vav with the ordinary holam would read as holam male, "o" instead of "vo".
  const ownMark = glyph === 'ו' && mark === MARK.holam ? MARK.holamForVav : mark;
  return (glyph + ownMark).normalize('NFC');
}

/** WebKitGTK lifts a whole word by the height of a vowel inside its final kaf, unless a space follows that vowel. */
export function spacedAfterFinalKaf(text: string): string {
  return text.replace(/\u05DA[\u0591-\u05BD]+$/, `$&${NO_BREAK_SPACE}`);
}

export interface TextRun {
  text: string;
  isHebrew: boolean;
}

/** Cuts a sentence into English and Hebrew runs, with the marks that keep them in order when they are drawn. */
export function isolatedRuns(sentence: string): TextRun[] {
  const parts = sentence.split(HEBREW_PHRASE);
  return parts.map((part, index) => {
    if (index % 2 === 1) {
      // At the edge of a line Android would cut those dots off, unless a space is there to hold them.
      const spaced = spacedAfterFinalKaf(part)
        .replace(OVERHANGING_END, `$&${NO_BREAK_SPACE}`)
        .replace(OVERHANGING_START, `$1${NO_BREAK_SPACE}`)
        // A phrase that broke across two English lines would be read in the wrong order.
        .replaceAll(' ', NO_BREAK_SPACE);
      return { text: RIGHT_TO_LEFT_ISOLATE + spaced + END_ISOLATE, isHebrew: true };
    }
    // A sentence that starts in Hebrew would otherwise run right to left as a whole.
    return { text: index === 0 && part === '' && parts.length > 1 ? LEFT_TO_RIGHT_MARK : part, isHebrew: false };
  });
}
