import { execSync } from 'node:child_process';
import { PALETTES } from '../src/providers/theme';

jest.mock('expo-font', () => ({}));

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: '' },
  }),
);
const { android, ios } = config._internal.modResults;

test('Android asks only for permissions that never prompt, and has no network', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (isRemoved: boolean) =>
    permissions
      .filter((entry) => (entry['tools:node'] === 'remove') === isRemoved)
      .map((entry) => entry['android:name'].split('.').pop());
  expect(named(false).sort()).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  expect(named(true)).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO']));
});

test('Android stays left-to-right, turns freely and runs no service', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:supportsRtl']).toBe('false');
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(application.service ?? []).toEqual([]);
});

test('iOS has no usage string, background mode or right-to-left language', () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes|CFBundleLocalizations/.test(key)),
  ).toEqual([]);
});

test('iOS follows the system theme, on tablets and in both orientations', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(config.ios.supportsTablet).toBe(true);
});

test('the splash has the ground colour of each theme', () => {
  const splash = ({ resources }) => resources.color.find(({ $ }) => $.name === 'splashscreen_background')._;
  expect([splash(android.colors), splash(android.colorsNight)]).toEqual([PALETTES.light.ground, PALETTES.dark.ground]);
});

test("Android draws no scrim of the system's theme behind its button bar", () => {
  const { item } = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(item.find(({ $ }) => $.name === 'android:enforceNavigationBarContrast')._).toBe('false');
});
