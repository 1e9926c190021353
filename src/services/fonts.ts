import { loadAsync } from 'expo-font';

export const FONT = {
  print: 'NotoSerifHebrew',
  printBold: 'NotoSerifHebrew-Bold',
  cursive: 'HebrewCursive',
  icons: 'AppIcons',
} as const;

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT.print]: require('../../assets/fonts/print.ttf'),
    [FONT.printBold]: require('../../assets/fonts/print-bold.ttf'),
    [FONT.cursive]: require('../../assets/fonts/cursive.ttf'),
    [FONT.icons]: require('../../assets/fonts/icons.ttf'),
  });
}
