import { loadFont } from './fontLoader';

export const FONT = {
  print: 'NotoSerifHebrew',
  printBold: 'NotoSerifHebrew-Bold',
  cursive: 'HebrewCursive',
  icons: 'AppIcons',
} as const;

export function loadFonts(): Promise<unknown> {
  return Promise.all([
    loadFont(FONT.print, require('../../../assets/fonts/print.ttf')),
    loadFont(FONT.printBold, require('../../../assets/fonts/print-bold.ttf')),
    loadFont(FONT.cursive, require('../../../assets/fonts/cursive.ttf')),
    loadFont(FONT.icons, require('../../../assets/fonts/icons.ttf')),
  ]);
}
