import { isDisordered } from './disorder';

const HEBREW_LETTER = /[\u05D0-\u05F2\uFB1D-\uFB4F]/;
/** A vowel mark on a letter, a shuruk, or a presentation form that holds a vowel. */
const POINTED_LETTER =
  /[\u05D0-\u05F2\uFB1D-\uFB4F][\u0591-\u05C7\u034F\u200C-\u200F]{0,4}[\u05B0-\u05BB\u05C7]|\u05D5\u05BC|[\uFB1D\uFB1F\uFB2E\uFB2F\uFB35\uFB4B]/;
/** What Hebrew turns into when it is opened in the wrong encoding. */
const GARBLED = /\uFFFD|\u0000|[\u00D6\u00D7][^\s\w][\u00D6\u00D7]|[\u00C0-\u00FA]{5}/;
const POINTED_TEXT = 'Pointed text has dots and dashes around its letters, like שָׁלוֹם.';

/** A prayer book's instructions have no vowels, so much of a good page may lack them. */
const LEAST_POINTED_SHARE = 0.2;

/** Why a text can't make a page, in words for the learner. */
export function textProblem(text: string): string | undefined {
  if (HEBREW_LETTER.test(text) && isDisordered(text)) {
    return 'Many of this text’s letters and vowel marks are out of order, so it would be misread. Copying from a PDF often does that. Copy the text from a web page instead.';
  }
  const words = text.split(/\s/).filter((word) => HEBREW_LETTER.test(word));
  const pointedShare = words.filter((word) => POINTED_LETTER.test(word)).length / words.length;
  if (pointedShare >= LEAST_POINTED_SHARE) return undefined;
  if (pointedShare > 0) return `Hardly any of this Hebrew has vowel marks, so it can’t be read aloud. ${POINTED_TEXT}`;
  if (text.trim() === '') return `There is no text yet. Paste some pointed Hebrew. ${POINTED_TEXT}`;
  if (text.startsWith('{\\rtf')) {
    return `This is the code of an RTF document, with no pointed Hebrew to read. Open the document and copy its words. ${POINTED_TEXT}`;
  }
  if (GARBLED.test(text)) {
    return `This text has no pointed Hebrew, and looks garbled by a wrong encoding. Copy it from where it shows as Hebrew. ${POINTED_TEXT}`;
  }
  if (HEBREW_LETTER.test(text)) return `This Hebrew has no vowel marks, so it can’t be read aloud. ${POINTED_TEXT}`;
  return `There is no Hebrew in this text. ${POINTED_TEXT}`;
}
