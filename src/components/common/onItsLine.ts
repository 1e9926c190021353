import { Platform } from 'react-native';
import { NO_BREAK_SPACE, POINTED_FINAL_KAF } from '../../utils/hebrew/hebrewText';
import { hebrewWidth } from './textWidth';

/** In ems. */
const SPACE_WIDTH = hebrewWidth(' ') - hebrewWidth('');

/**
 * WebKitGTK lifts a whole word by the height of a vowel inside its final kaf, unless a space follows that vowel.
 * Gives the text to draw, and the offset that keeps it centred.
 */
export function onItsLine(text: string, fontSize: number): { drawn: string; left?: number } {
  if (Platform.OS !== 'web' || !POINTED_FINAL_KAF.test(text)) return { drawn: text };
  return { drawn: text + NO_BREAK_SPACE, left: (-SPACE_WIDTH * fontSize) / 2 };
}
