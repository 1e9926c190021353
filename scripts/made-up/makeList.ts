import practiceWords from '../../assets/content/practice-words.json';
import { course } from '../../src/services/catalogue/course';
import type { Lesson, Word } from '../../src/utils/course/course';
import { hasExercise, type AskedRule } from '../../src/utils/course/skills';
import type { Cell } from '../../src/utils/exercise/grid';
import { canRead, knowing, type Known } from '../../src/utils/exercise/known';
import type { ListedGrid, MadeUpList } from '../../src/utils/exercise/madeUp';
import { signsOfItem } from '../../src/utils/exercise/signs';
import { knownBefore, listedWords } from '../../src/utils/lesson/lessonScope';
import { checkTables } from './checkTables';
import { closedTables, drillOf } from './drills';
import { layoutOf, type Change } from './nearMisses';
import { squareAsPrinted } from './printedTables';
import { ranked } from './ranking';
import { primerRow } from './rows';
import { ruleGrid } from './ruleTables';
import { NAME_TABLE, YISRAEL_TABLE } from './sacredWords';
import { holdsAName } from './screen';
import { shvaTable } from './shvaTables';
import { sparesOf } from './spares';
import { listed, needsOf, type Table } from './table';
import { lineOf, squareOf } from './wordTables';

const DRILLS_FOR_A_SIGN = 4;
const ROWS_FOR_A_LESSON = 2;
const CARDS_FOR_A_RULE = 4;

/** Each lesson, with what is known once it has taught. */
const stages = course.lessons.map((lesson) => ({
  lesson,
  known: knowing(knownBefore(course, lesson), lesson.teaches),
}));
const everything: Known = { course, ids: new Set(course.lessons.flatMap(({ teaches }) => teaches)) };

const practiceIn = ({ id }: Lesson): Cell[] =>
  Object.entries(practiceWords).flatMap(([key, words]) => (key === id ? words : []));

const times = (count: number): number[] => [...Array(count).keys()];
const present = <Item>(items: (Item | undefined)[]): Item[] => items.filter((item) => item !== undefined);

function required<Found>(found: Found | undefined, what: string): Found {
  if (found === undefined) throw new Error(`No ${what} can be made that passes the screen.`);
  return found;
}

/** The first square that the path allows, and before it a line for the lessons that know too little for one. */
function gridsOfWord(word: Word): ListedGrid[] {
  if (word.id === 'w_yisrael') return [listed(YISRAEL_TABLE, [word])];
  const listedAt = stages.findIndex(({ lesson }) => lesson.wordIds.includes(word.id));
  const readers = stages.slice(Math.max(0, listedAt)).filter(({ known }) => canRead(known, word));
  const layout = layoutOf(word);
  const lines: Table[] = [];
  for (const { known } of readers) {
    const table = squareOf(known, layout);
    if (table) return [table, ...lines].map((each) => listed(each));
    const line = lineOf(known, layout);
    if (line && line.cells.length > (lines[0]?.cells.length ?? 0)) lines.unshift(line);
  }
  // Review has no other way to ask a word that has no picture.
  if (!word.picture) required(lines[0], `near miss of ${word.hebrew}`);
  return lines.map((line) => listed(line));
}

/** The lesson that teaches a card, and what is known at its step. */
function stepOf(cardId: string): { lesson: Lesson; known: Known } {
  const { lesson } = required(
    stages.find((stage) => stage.lesson.teaches.includes(cardId)),
    `exercise on ${cardId}`,
  );
  const soFar = lesson.teaches.slice(0, lesson.teaches.indexOf(cardId) + 1);
  return { lesson, known: knowing(knownBefore(course, lesson), soFar) };
}

/** From the signs known at the rule's own step. A word that a later lesson sounds out is left for that lesson. */
function gridsOfRule(ruleId: AskedRule): ListedGrid[] {
  if (ruleId === 'r_name') return [listed(NAME_TABLE, NAME_TABLE.cells.slice(0, 1))];
  const { lesson, known } = stepOf(ruleId);
  const later = course.lessons.slice(course.lessons.indexOf(lesson) + 1).flatMap(({ wordIds }) => wordIds);
  const examples = course.rules.find(({ id }) => id === ruleId)?.examples ?? [];
  const cards = course.words.filter(
    (word) => !later.includes(word.id) && examples.every(({ hebrew }) => hebrew !== word.hebrew),
  );
  const suits = (text: Cell): boolean => {
    const needs = needsOf(text);
    return !/[ ־׃]/.test(text.hebrew) && needs.includes(ruleId) && needs.every((id) => known.ids.has(id));
  };
  const gridsOf = (texts: Cell[], isExample = false): ListedGrid[] =>
    present(texts.filter(suits).map((text) => ruleGrid(known, ruleId, text, isExample)));
  const grids = [
    ...gridsOf(ranked(cards, ({ id }) => id)).slice(0, CARDS_FOR_A_RULE),
    ...gridsOf(practiceIn(lesson)),
    ...gridsOf(examples, true),
  ];
  required(grids[0], `exercise on ${ruleId}`);
  return grids;
}

function gridsOfShva(): ListedGrid[] {
  const { lesson, known } = stepOf('r_silent_shva');
  const readable = practiceIn(lesson).filter((text) => needsOf(text).every((id) => known.ids.has(id)));
  return present(readable.map((text) => shvaTable(known, text))).map((table) => listed(table));
}

/** The rarer a pair is in the course's own words, the sooner it is taken. */
const DOTTED_LETTERS = ['l_pe', 'l_kaf', 'l_shin', 'l_bet'];

/** Its practice words, but for those that one of its rules asks. Each turns on a new sign if it can, or else on a dot. */
function gridsOfLesson(lesson: Lesson, known: Known): ListedGrid[] {
  const askedRules: string[] = lesson.teaches.filter(hasExercise);
  const aims = [
    ({ place }: Change): boolean => lesson.teaches.includes(place.sign.itemId),
    ...DOTTED_LETTERS.map((id) => (change: Change) => change.place.sign.itemId === id && change.to.itemId === id),
  ];
  return practiceIn(lesson)
    .filter((text) => !needsOf(text).some((id) => askedRules.includes(id)))
    .map((text) => listed(required(squareAsPrinted(known, text, aims), `near miss of ${text.hebrew}`)));
}

function drillsOf(lesson: Lesson, known: Known): ListedGrid[] {
  return lesson.teaches
    .flatMap((id) => signsOfItem(course, id))
    .flatMap((sign) => present(times(DRILLS_FOR_A_SIGN).map((number) => drillOf(known, sign, `${number}`))))
    .map((table) => listed(table));
}

export function makeList(): MadeUpList {
  const spares = stages.flatMap(({ lesson, known }) =>
    listedWords(course, lesson).flatMap((word) => {
      const own = holdsAName(word.hebrew) ? undefined : sparesOf(known, word);
      return own ? [[word.id, own] as const] : [];
    }),
  );
  const lessons = stages.map(({ lesson, known }) => {
    const rowOf = (number: number): string => required(primerRow(known, lesson, number), `row for ${lesson.id}`);
    const rows = lesson.wordRow ? [] : times(ROWS_FOR_A_LESSON).map(rowOf);
    return [lesson.id, { rows, words: gridsOfLesson(lesson, known) }] as const;
  });
  const askedRules = [...everything.ids].filter(hasExercise);
  return {
    words: Object.fromEntries(course.words.map((word) => [word.id, gridsOfWord(word)])),
    rules: Object.fromEntries(askedRules.map((ruleId) => [ruleId, gridsOfRule(ruleId)])),
    drills: stages.flatMap(({ lesson, known }) => drillsOf(lesson, known)),
    // The shva in ךְ is taught before final kaf is, so it need not keep the other rows back.
    closed: closedTables(everything).map((table) =>
      listed(
        table,
        table.cells.filter((cell) => !cell?.hebrew.includes('ך')),
      ),
    ),
    shva: gridsOfShva(),
    spares: Object.fromEntries(spares),
    lessons: Object.fromEntries(lessons),
    lastCheck: checkTables(everything).map((table) => listed(required(table, 'word for the last check'))),
  };
}
