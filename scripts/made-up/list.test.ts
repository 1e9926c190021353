import practiceWords from '../../assets/content/practice-words.json';
import { course } from '../../src/services/catalogue/course';
import { madeUp, rowSyllables } from '../../src/utils/exercise/madeUp';
import { asked, runs } from '../../tests/support/playPath';
import { entriesOf, gridsOf } from './entries';
import { readsDecently } from './rows';
import { isDecent } from './screen';

// Where one of these fails after a change to the course or to excluded.txt, run `npm run made-up:make`.

const entries = entriesOf(madeUp);
const examples = course.rules.flatMap((rule) => rule.examples);
const lineOf = ({ hebrew, reading, transliteration }) => `${hebrew}\t${reading ?? transliteration}`;

it('has at most 5,000 entries', () => {
  expect(entries.length).toBeLessThanOrEqual(5000);
});

it('holds all that lessons show or speak, but for the course’s own letters and words', () => {
  const listed = new Set([...entries, ...[...course.words, ...examples].map(lineOf)]);
  const madeUpIn = ({ kind, said, options, rightIds = [] }) =>
    kind === 'match' || !/[\u05B0-\u05BB]|.ו/.test(said.hebrew)
      ? []
      : [said, ...options.filter(({ id }) => !rightIds.includes(id)).map((option) => option.said)];
  const rows = runs.flatMap(({ steps }) =>
    steps.filter(({ kind }) => kind === 'row').map(({ syllables }) => syllables),
  );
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
  const real = [...course.words, ...examples, ...Object.values(practiceWords).flat()];
  const isReal = ({ hebrew, ipa }) => real.some((word) => word.hebrew === hebrew && word.ipa === ipa);
  const indecent = gridsOf(madeUp).flatMap((grid) => {
    const cells = grid.cells.filter(Boolean);
    const source = cells.find(isReal);
    return cells.filter((cell) => !isReal(cell) && !isDecent(cell, source?.ipa));
  });
  const spares = Object.values(madeUp.spares).flat();
  const rows = Object.values(madeUp.lessons).flatMap((lesson) => lesson.rows);
  expect([...indecent, ...spares.filter((spare) => !isDecent(spare))]).toEqual([]);
  expect(rows.filter((row) => !readsDecently(rowSyllables(course, row)))).toEqual([]);
});

it('fits the course as it now stands', () => {
  const firstOf = ({ cells: [{ hebrew, ipa }] }) => [hebrew, ipa];
  const isStale = ({ id, hebrew, ipa, picture }) =>
    !madeUp.words[id] ||
    madeUp.words[id].some((grid) => String(firstOf(grid)) !== String([hebrew, ipa])) ||
    (!picture && madeUp.words[id].length === 0);
  expect(course.words.filter(isStale)).toEqual([]);
  const asked = new Set(gridsOf(madeUp).map(({ cells }) => cells[0]?.hebrew));
  expect(
    Object.values(practiceWords)
      .flat()
      .filter(({ hebrew }) => !asked.has(hebrew)),
  ).toEqual([]);
  expect(Object.keys(madeUp.lessons)).toEqual(course.lessons.map(({ id }) => id));
});

it('has none of the words that near misses have been known to make', () => {
  expect(entries.filter((entry) => /nazi|natsi|satan|semen|shit|fak|kha ?ra\b|^אֵל\t|\tel$|yisra/.test(entry))).toEqual(
    [],
  );
});
