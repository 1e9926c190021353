import { readdirSync, readFileSync } from 'node:fs';
import { mappings } from 'react-native-paper/lib/mappings.json';
import icons from '../../../assets/fonts/icons.json';

const read = (path: string) => readFileSync(path, 'utf8');

// Paper takes an icon's name as any string, so the type of the app's own icons does not reach it.
test('the icon font has every icon that the Paper components in use ask for', () => {
  const components = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx$/.test(path))
    .flatMap(
      (path) =>
        read(`src/${path}`)
          .match(/import \{([^}]*)\} from 'react-native-paper'/)?.[1]
          .match(/\w+/g) ?? [],
    )
    .filter((name) => mappings[name]?.path.includes('/components/'));
  const asked = components.flatMap((name) => {
    const code = read(require.resolve(`react-native-paper/${mappings[name].path}`)).replace(/\/\*[^]*?\*\//g, '');
    const values = code.match(/\b(name|source|icon)(:| =) [^\n]*/g) ?? [];
    return values.flatMap((value) => [...value.matchAll(/["']([a-z-]+)["']/g)].map(([, icon]) => icon));
  });
  expect(asked).toContain('close');
  expect(asked.filter((icon) => !(icon in icons))).toEqual([]);
});
