import { course } from '../../src/services/catalogue/course';
import type { Lesson, Word } from '../../src/utils/course/course';
import type { Cell } from '../../src/utils/exercise/grid';
import { canRead, knowing, knownSigns, type Known } from '../../src/utils/exercise/known';
import type { MadeUpList } from '../../src/utils/exercise/madeUp';
import { signsOfItem } from '../../src/utils/exercise/signs';
import { knownBefore, listedWords } from '../../src/utils/lesson/lessonScope';
import { closedTables, drillOf } from './drills';
import { layoutOf } from './nearMisses';
import { ranked } from './ranking';
import { primerRow } from './rows';
import { packedRuleGrid, WITHOUT_RULE } from './ruleTables';
import { holdsAName } from './screen';
import { packedSpares } from './spares';
import { needsOf, pack, type Table } from './table';
import { lineOf, squareOf } from './wordTables';

const DRILLS_FOR_A_SIGN = 3;
const FEWEST_DRILLS = 4;
const ROWS_FOR_A_LESSON = 2;
const WORDS_FOR_A_RULE = 4;

/** Each lesson, with what is known once it has taught. */
const stages = course.lessons.map((lesson) => ({
  lesson,
  known: knowing(knownBefore(course, lesson), lesson.teaches),
}));
const everything: Known = { course, ids: new Set(course.lessons.flatMap(({ teaches }) => teaches)) };

const times = (count: number): number[] => [...Array(count).keys()];
const present = <Item>(items: (Item | undefined)[]): Item[] => items.filter((item) => item !== undefined);

function required<Found>(found: Found | undefined, what: string): Found {
  if (found === undefined) throw new Error(`No ${what} can be made that passes the screen.`);
  return found;
}

/** The first square that the path allows, and before it a line for the lessons that know too little for one. */
function gridsOfWord(word: Word): string[] {
  const listedAt = stages.findIndex(({ lesson }) => lesson.wordIds.includes(word.id));
  const readers = stages.slice(Math.max(0, listedAt)).filter(({ known }) => canRead(known, word));
  const layout = layoutOf(word);
  const lines: Table[] = [];
  for (const { known } of readers) {
    const table = squareOf(known, layout);
    if (table) return [table, ...lines].map((each) => pack(each));
    const line = lineOf(known, layout);
    if (line && line.cells.length > (lines[0]?.cells.length ?? 0)) lines.unshift(line);
  }
  // Review has no other way to ask a word that has no picture.
  if (!word.picture && !holdsAName(word.hebrew)) required(lines[0], `near miss of ${word.hebrew}`);
  return lines.map((line) => pack(line));
}

/** From the signs known at the rule's own step. A word that a later lesson sounds out is left for that lesson. */
function gridsOfRule(ruleId: string): string[] {
  const at = stages.findIndex(({ lesson }) => lesson.teaches.includes(ruleId));
  const { lesson } = required(stages[at], `exercise on ${ruleId}`);
  const known = knowing(knownBefore(course, lesson), lesson.teaches.slice(0, lesson.teaches.indexOf(ruleId) + 1));
  const later = stages.slice(at + 1).flatMap((stage) => stage.lesson.wordIds);
  const examples = course.rules.find(({ id }) => id === ruleId)?.examples ?? [];
  const suits = (text: Word | (typeof examples)[number]): boolean =>
    !/[ ־׃]/.test(text.hebrew) && canRead(known, text) && needsOf(text).includes(ruleId);
  const gridOf = (isExample: boolean) => (text: Cell) => packedRuleGrid(known, ruleId, text, isExample);
  const words = course.words.filter(
    (word) => !later.includes(word.id) && examples.every(({ hebrew }) => hebrew !== word.hebrew) && suits(word),
  );
  const grids = [
    ...present(ranked(words, ({ id }) => id).map(gridOf(false))).slice(0, WORDS_FOR_A_RULE),
    ...present(examples.filter(suits).map(gridOf(true))),
  ];
  required(grids[0], `exercise on ${ruleId}`);
  return grids;
}

/** For each new sign. A lesson that has few to ask gets more on earlier signs, which wait for its first card. */
function drillsOf(lesson: Lesson, known: Known): string[] {
  const own = lesson.teaches
    .flatMap((id) => signsOfItem(course, id))
    .flatMap((sign) => present(times(DRILLS_FOR_A_SIGN).map((number) => drillOf(known, sign, `${number}`))));
  const [gate] = lesson.teaches;
  if (!gate) return own.map((table) => pack(table));
  const earlier = ranked(knownSigns(known), ({ skill }) => lesson.id + skill).slice(0, 2 * FEWEST_DRILLS);
  const more = own.length < FEWEST_DRILLS ? present(earlier.map((sign) => drillOf(known, sign, lesson.id))) : [];
  return [
    ...own.map((table) => pack(table)),
    ...more.slice(0, FEWEST_DRILLS - own.length).map((table) => pack({ ...table, waitsFor: gate })),
  ];
}

export function makeList(): MadeUpList {
  const spares = stages.flatMap(({ lesson, known }) =>
    listedWords(course, lesson).flatMap((word) => {
      const packed = packedSpares(known, word);
      return packed ? [[word.id, packed] as const] : [];
    }),
  );
  const rows = stages.map(({ lesson, known }) => [
    lesson.id,
    times(ROWS_FOR_A_LESSON).map((number) => required(primerRow(known, lesson, number), `row for ${lesson.id}`)),
  ]);
  return {
    words: Object.fromEntries(course.words.map((word) => [word.id, gridsOfWord(word)])),
    rules: Object.fromEntries(Object.keys(WITHOUT_RULE).map((ruleId) => [ruleId, gridsOfRule(ruleId)])),
    drills: stages.flatMap(({ lesson, known }) => drillsOf(lesson, known)),
    // The shva in ךְ is taught before final kaf is, so it need not keep the other rows back.
    closed: closedTables(everything).map((table) =>
      pack(
        table,
        table.cells.filter((cell) => !cell?.hebrew.includes('ך')),
      ),
    ),
    spares: Object.fromEntries(spares),
    rows: Object.fromEntries(rows),
    finale: present(course.unseenWords.map((word) => squareOf(everything, layoutOf(word)))).map((table) => pack(table)),
  };
}
