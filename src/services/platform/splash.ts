import { SplashScreen } from 'expo-router';

void SplashScreen.preventAutoHideAsync();

/** Covers the app until the function that it returns is called. A phone's splash is up from the start, and shows once. */
export function holdSplash(): () => void {
  return () => SplashScreen.hide();
}
