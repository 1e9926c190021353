import { course } from '../../src/services/catalogue/course';
import { gridsIn, madeUp, rowSyllables, unpackCell } from '../../src/utils/exercise/madeUp';
import { spotsIn, wordSpots } from '../../src/utils/exercise/spots';
import { asked, runs } from '../../tests/support/playPath';
import { entriesOf } from './entries';
import { readsDecently } from './rows';
import { holdsAName, isDecent } from './screen';

// Where one of these fails after a change to the course or to excluded.txt, run `npx tsx scripts/made-up/main.ts`.

const entries = entriesOf(madeUp);
const lineOf = ({ hebrew, reading, transliteration }) => `${hebrew}\t${reading ?? transliteration}`;

it('has at most 5,000 entries', () => {
  expect(entries.length).toBeLessThanOrEqual(5000);
});

it('holds all that lessons show or speak, but for the course’s own letters and words', () => {
  const listed = new Set([...entries, ...course.words.map(lineOf)]);
  const madeUpIn = ({ kind, said, options, rightIds = [] }) =>
    kind === 'match' || !/[\u05B0-\u05BB]|.ו/.test(said.hebrew)
      ? []
      : [said, ...options.filter(({ id }) => !rightIds.includes(id)).map((option) => option.said)];
  const rows = runs.map(({ steps }) => steps.find(({ kind }) => kind === 'row').syllables);
  const texts = [
    ...asked.flatMap(({ exercise }) => madeUpIn(exercise)),
    ...rows.map((row) => ({
      hebrew: row.map(({ hebrew }) => hebrew).join(' '),
      reading: row.map(({ reading }) => reading).join(' '),
    })),
  ];
  expect(texts.map(lineOf).filter((line) => !listed.has(line))).toEqual([]);
});

it('passes the screen as it now stands', () => {
  const { words, rules, drills, closed, finale, spares, rows } = madeUp;
  const real = [...course.words, ...course.unseenWords, ...course.rules.flatMap(({ examples }) => examples)];
  const isReal = ({ hebrew, ipa }) =>
    real.some((word) => word.hebrew === hebrew && word.ipa.replace('ʔ', '') === ipa.replace('ʔ', ''));
  const indecent = gridsIn([...Object.values({ ...words, ...rules }).flat(), ...drills, ...closed, ...finale]).flatMap(
    (grid) => {
      const cells = spotsIn(grid).map(({ cell }) => cell);
      const source = cells.find(isReal);
      return cells.filter((cell) => !isReal(cell) && !isDecent(cell, source?.ipa));
    },
  );
  expect(indecent).toEqual([]);
  expect(
    Object.values(spares)
      .flat()
      .filter((spare) => !isDecent(unpackCell(spare))),
  ).toEqual([]);
  expect(
    Object.values(rows)
      .flat()
      .filter((row) => !readsDecently(rowSyllables(course, row))),
  ).toEqual([]);
});

it('fits the course as it now stands', () => {
  const isStale = (word) => {
    const firsts = gridsIn(madeUp.words[word.id] ?? []).map((grid) => spotsIn(grid)[0].cell);
    return (
      firsts.some(({ hebrew, ipa }) => hebrew !== word.hebrew || ipa !== word.ipa) ||
      (!word.picture && !holdsAName(word.hebrew) && wordSpots(word).length === 0)
    );
  };
  expect(course.words.filter(isStale)).toEqual([]);
  expect(Object.keys(madeUp.rows)).toEqual(course.lessons.map(({ id }) => id));
});

it('has none of the words that near misses have been known to make', () => {
  expect(entries.filter((entry) => /nazi|natsi|satan|semen|shit|fak|kha ?ra\b|^אֵל\t|\tel$|yisra/.test(entry))).toEqual(
    [],
  );
});
