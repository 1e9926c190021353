import { SplashScreen } from 'expo-router';
import { NavigationBar } from 'expo-navigation-bar';
import { screen } from 'expo-router/testing-library';
import { launch, tap } from '../support/app';

jest.mock('expo-router/build/utils/splash', () => ({
  ...jest.requireActual('expo-router/build/utils/splash'),
  hide: jest.fn(),
}));

// metro.config.js leaves this out of the bundle.
jest.mock(
  require.resolve('@expo/ui/jetpack-compose', { paths: [require.resolve('expo-router')] }),
  () =>
    new Proxy(
      {},
      {
        get: (_, name) => {
          throw new Error(`The toolbar's ${String(name)} is in use.`);
        },
      },
    ),
);

test("the router needs nothing of Android's toolbar library", async () => {
  await launch('/section/alphabet');
  await tap('cell-l_bet');
  expect(screen.getByTestId('item-glyph')).toBeTruthy();
});

test('the splash stays until the first screen is there', async () => {
  const hadHome = [];
  jest.mocked(SplashScreen.hide).mockImplementation(() => hadHome.push(screen.queryByTestId('continue-card') !== null));
  await launch();
  expect(hadHome).toEqual([true]);
});

test("Android's buttons follow the app's theme, not the phone's", async () => {
  await launch('/settings');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('dark');
  await tap('theme-dark');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});
