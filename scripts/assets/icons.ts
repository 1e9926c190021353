import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { categories } from '../../assets/content/categories';

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The interface's icons. Icon.test.ts checks that they cover those that Paper asks for. */
const INTERFACE_ICONS = `arrow-left book-open-page-variant book-open-page-variant-outline chart-box-outline
  check check-circle check-circle-outline checkbox-blank-outline checkbox-marked chevron-left chevron-right close close-circle cog
  cog-outline help-box help-box-outline home home-outline play radiobox-blank radiobox-marked star star-outline swap-vertical
  arrow-right book-open-variant chevron-down draw ear-hearing ear-hearing-off eye-outline history lightbulb-on-outline puzzle-outline translate
  image-off-outline trash-can-outline content-save-outline folder-open-outline pause pencil-outline plus account-voice refresh text-box-outline
  gesture-tap trophy view-grid-outline volume-high`.split(/\s+/);

export async function writeIcons(): Promise<void> {
  const all: Record<string, number> = JSON.parse(
    readFileSync(require.resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`), 'utf8'),
  );
  const used = [...INTERFACE_ICONS, ...categories.map(({ icon }) => icon)].sort().map((name) => {
    const codePoint = all[name];
    if (codePoint === undefined) throw new Error(`Material Design Icons has no "${name}".`);
    return [name, codePoint] as const;
  });
  const font = readFileSync(require.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`));
  writeFileSync(
    'assets/fonts/icons.ttf',
    await subsetFont(font, String.fromCodePoint(...used.map(([, codePoint]) => codePoint))),
  );
  writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}
