import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import categories from '../../assets/content/categories.json';
import { FONT_SOURCES } from './fontSources';

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The interface's icons. Paper's chip draws "check" and "close" itself. */
const INTERFACE_ICONS = `arrow-left book-open-page-variant book-open-page-variant-outline chart-box-outline
  check check-circle check-circle-outline checkbox-blank-outline checkbox-marked chevron-left chevron-right close close-circle cog
  cog-outline help-box help-box-outline home home-outline play radiobox-blank radiobox-marked star star-outline swap-vertical
  alert-outline arrow-right book-open-variant chevron-down draw ear-hearing eye-outline history lightbulb-on-outline puzzle-outline refresh translate
  image-off-outline trash-can-outline trophy view-grid-outline volume-high`.split(/\s+/);

const characterRange = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));

async function writeIcons(): Promise<void> {
  const all: Record<string, number> = JSON.parse(readFileSync(require.resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`), 'utf8'));
  const used = [...INTERFACE_ICONS, ...categories.map(({ icon }) => icon)].sort().map((name) => {
    const codePoint = all[name];
    if (codePoint === undefined) throw new Error(`Material Design Icons has no "${name}".`);
    return [name, codePoint] as const;
  });
  const font = readFileSync(require.resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`));
  writeFileSync('assets/fonts/icons.ttf', await subsetFont(font, String.fromCodePoint(...used.map(([, codePoint]) => codePoint))));
  writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

export async function writeFonts(): Promise<void> {
  copyFileSync(FONT_SOURCES.print, 'assets/fonts/print.ttf');
  copyFileSync(FONT_SOURCES.printBold, 'assets/fonts/print-bold.ttf');
  // Without "calt", Playpen keeps to one shape for each letter.
  const cursive = await subsetFont(readFileSync(FONT_SOURCES.playpen), ` ◌${characterRange(0x5b0, 0x5ea)}${characterRange(0xfb1d, 0xfb4e)}`, {
    keepFeatures: ['ccmp', 'kern', 'mark', 'mkmk'],
    preserveNameIds: [13, 14],
  });
  writeFileSync('assets/fonts/cursive.ttf', cursive);
  await writeIcons();
}
