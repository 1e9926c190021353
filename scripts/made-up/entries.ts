import { course } from '../../src/services/catalogue/course';
import type { Cell } from '../../src/utils/exercise/grid';
import { gridsIn, rowSyllables, unpackCell, type MadeUpList } from '../../src/utils/exercise/madeUp';
import { spotsIn } from '../../src/utils/exercise/spots';
import { transliterate } from '../../src/utils/hebrew/transliteration';

export const entryOf = ({ hebrew, ipa }: Cell): string => `${hebrew}\t${transliterate(ipa)}`;

/** Every made-up text in `list`, and then the course's syllables, each once: its Hebrew, a tab and its reading. */
export function entriesOf({ words, rules, drills, closed, spares, rows, finale }: MadeUpList): string[] {
  const grids = gridsIn([...Object.values({ ...words, ...rules }).flat(), ...drills, ...closed, ...finale]);
  const rowCells = Object.values(rows)
    .flat()
    .map((hebrew) => ({
      hebrew,
      ipa: rowSyllables(course, hebrew)
        .map(({ ipa }) => ipa)
        .join(' '),
    }));
  const cells = [
    ...grids.flatMap((grid) => spotsIn(grid)).map(({ cell }) => cell),
    ...Object.values(spares).flat().map(unpackCell),
    ...rowCells,
    ...course.syllables.map(({ text, ipa }) => ({ hebrew: text, ipa })),
  ];
  const real = new Set(course.words.map(entryOf));
  return [...new Set(cells.map(entryOf))].filter((entry) => !real.has(entry));
}
