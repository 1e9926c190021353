import advances from '../../../assets/fonts/advances.json';
import { TYPE } from '../../providers/theme';

/** A bold Latin letter's width, in ems: a generous average, and what decides in a word as full of m's as "mamam". */
const LETTER_WIDTH = { average: 0.71, wide: 0.98, other: 0.6 };

function wordWidth(word: string): number {
  const wide = word.replace(/[^mw]/gi, '').length;
  const { length } = word;
  return Math.max(length * LETTER_WIDTH.average, wide * LETTER_WIDTH.wide + (length - wide) * LETTER_WIDTH.other);
}

/** The width that `text` needs, at the normal text size, for its lines to break only between words. */
export function longestWordWidth(text: string, variant: keyof typeof TYPE): number {
  return Math.max(...text.split(' ').map(wordWidth)) * TYPE[variant].fontSize;
}

const ADVANCES: Partial<Record<string, number>> = advances;

/** In ems, on each side. It is for ink that hangs over its letter's edge, as the dot of לֹ does. */
const OVERHANG = 0.15;

/** The width in ems that holds all the ink of `text` when it is centred, in print or in handwriting. */
export function hebrewWidth(text: string): number {
  return [...text].reduce((width, character) => width + (ADVANCES[character] ?? 0), 2 * OVERHANG);
}
