export const FONT_SOURCES = {
  print: require.resolve('@expo-google-fonts/noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf'),
  printBold: require.resolve('@expo-google-fonts/noto-serif-hebrew/700Bold/NotoSerifHebrew_700Bold.ttf'),
  playpen: require.resolve('@expo-google-fonts/playpen-sans-hebrew/400Regular/PlaypenSansHebrew_400Regular.ttf'),
  playpenMedium: require.resolve('@expo-google-fonts/playpen-sans-hebrew/500Medium/PlaypenSansHebrew_500Medium.ttf'),
  gveretLevin: require.resolve('@expo-google-fonts/gveret-levin/400Regular/GveretLevin_400Regular.ttf'),
};
