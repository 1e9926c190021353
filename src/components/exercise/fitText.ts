import { TYPE } from '../../providers/theme';
import { longestWordWidth } from '../common/textWidth';

/** A Latin letter's usual width, with some to spare, in ems. */
const LETTER_WIDTH = 0.58;
const SCALE_STEP = 0.1;

export interface Box {
  width: number;
  height: number;
}

type Variant = keyof typeof TYPE;

function lineCount(text: string, lettersInLine: number): number {
  let [lines, used] = [0, Infinity];
  for (const { length } of text.split(' ')) {
    const fitsOnLine = used + 1 + length <= lettersInLine;
    [lines, used] = fitsOnLine ? [lines, used + 1 + length] : [lines + 1, length];
  }
  return lines;
}

export function fitsBox(text: string, variant: Variant, { width, height }: Box, scale: number): boolean {
  const { fontSize, lineHeight } = TYPE[variant];
  const lines = lineCount(text, width / (fontSize * scale * LETTER_WIDTH));
  return longestWordWidth(text, variant) * scale <= width && lines * lineHeight * scale <= height;
}

/** How far the system's text size may enlarge `texts` before one of them leaves a box that can't grow. */
export function fittingScale(texts: string[], variant: Variant, box: Box, fontScale: number): number {
  let scale = fontScale;
  while (scale > 1 && !texts.every((text) => fitsBox(text, variant, box, scale))) scale -= SCALE_STEP;
  return Math.max(1, scale);
}
