import { TYPE } from '../../providers/theme';

/** A generous Latin letter's width, in ems: the average in a bold word full of m's. */
const LETTER_WIDTH = 0.71;

/** The width that `text` needs, at the normal text size, for its lines to break only between words. */
export function longestWordWidth(text: string, variant: keyof typeof TYPE): number {
  return Math.max(...text.split(' ').map(({ length }) => length)) * LETTER_WIDTH * TYPE[variant].fontSize;
}
