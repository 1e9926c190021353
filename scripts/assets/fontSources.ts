export const FONT_SOURCES = {
  print: require.resolve('@expo-google-fonts/noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf'),
  printBold: require.resolve('@expo-google-fonts/noto-serif-hebrew/700Bold/NotoSerifHebrew_700Bold.ttf'),
  cursive: require.resolve('@expo-google-fonts/playpen-sans-hebrew/400Regular/PlaypenSansHebrew_400Regular.ttf'),
};

export const FONT_FILES = {
  print: 'assets/fonts/print.ttf',
  printBold: 'assets/fonts/print-bold.ttf',
  cursive: 'assets/fonts/cursive.ttf',
};
