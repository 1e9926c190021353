import advances from '../../../assets/fonts/advances.json';
import { TYPE } from '../../providers/theme';

/** A generous Latin letter's width, in ems: the average in a bold word full of m's. */
const LETTER_WIDTH = 0.71;

/** The width that `text` needs, at the normal text size, for its lines to break only between words. */
export function longestWordWidth(text: string, variant: keyof typeof TYPE): number {
  return Math.max(...text.split(' ').map(({ length }) => length)) * LETTER_WIDTH * TYPE[variant].fontSize;
}

const ADVANCES: Partial<Record<string, number>> = advances;

/** In ems, on each side. It is for ink that hangs over its letter's edge, as the dot of לֹ does. */
const OVERHANG = 0.15;

/** The width in ems that holds all the ink of `text` when it is centred, in print or in handwriting. */
export function hebrewWidth(text: string): number {
  return [...text].reduce((width, character) => width + (ADVANCES[character] ?? 0), 2 * OVERHANG);
}
