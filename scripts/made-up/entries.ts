import { course } from '../../src/services/catalogue/course';
import type { Cell } from '../../src/utils/exercise/grid';
import { rowSyllables, type ListedGrid, type MadeUpList } from '../../src/utils/exercise/madeUp';
import { transliterate } from '../../src/utils/hebrew/transliteration';

export const entryOf = ({ hebrew, ipa }: Cell): string => `${hebrew}\t${transliterate(ipa)}`;

export const gridsOf = ({ words, rules, drills, closed, shva, lessons, lastCheck }: MadeUpList): ListedGrid[] => [
  ...Object.values({ ...words, ...rules }).flat(),
  ...drills,
  ...closed,
  ...shva,
  ...Object.values(lessons).flatMap((lesson) => lesson.words),
  ...lastCheck,
];

/** Every made-up text in `list`, and then the course's syllables, each once: its Hebrew, a tab and its reading. */
export function entriesOf(list: MadeUpList): string[] {
  const rowCells = Object.values(list.lessons)
    .flatMap(({ rows }) => rows)
    .map((hebrew) => ({
      hebrew,
      ipa: rowSyllables(course, hebrew)
        .map(({ ipa }) => ipa)
        .join(' '),
    }));
  const cells = [
    ...gridsOf(list).flatMap((grid) => grid.cells.filter((cell) => cell !== null)),
    ...Object.values(list.spares).flat(),
    ...rowCells,
    ...course.syllables.map(({ text, ipa }) => ({ hebrew: text, ipa })),
  ];
  const real = new Set([...course.words, ...course.rules.flatMap(({ examples }) => examples)].map(entryOf));
  return [...new Set(cells.map(entryOf))].filter((entry) => !real.has(entry));
}
