import { readFileSync } from 'node:fs';
import { PALETTES } from '../src/providers/theme';

jest.mock('expo-font', () => ({}));

test('the web page’s cover has the colours of each theme', () => {
  const [light, dark] = readFileSync('public/index.html', 'utf8')
    .split('@media (prefers-color-scheme: dark)')
    .map((styles) =>
      Object.fromEntries([...styles.matchAll(/--(\w+): (#\w+)/g)].map(([, name, hex]) => [name, hex.toUpperCase()])),
    );
  expect(Object.keys(light)).toEqual(['ground', 'cover', 'onCover', 'rule', 'gilt']);
  expect(PALETTES).toMatchObject({ light, dark: { ...light, ...dark } });
});
