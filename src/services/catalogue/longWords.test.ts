import { course } from './course';
import { figure } from '../../../tests/support/figure';
import { paths } from '../../../tests/support/playPath';
import { linesOf } from '../../utils/course/buildTexts';
import { findText } from './catalogue';

/** Of the lessons with these numbers. */
const saysIn = (first, last) =>
  paths
    .flatMap((path) => path.slice(first - 1, last))
    .flatMap(({ exercises }) => exercises.filter(({ kind }) => kind === 'say').map(({ said }) => said));
const shareOf = (says, counts) => says.filter(counts).length / says.length;

const isLong = ({ reading }) => reading.match(/[aeiou]/g).length >= 3;
/** That of a final kaf is only its dress. */
const hasShva = ({ hebrew }) => /[^ך]\u05B0/.test(hebrew);

test('Say’s words grow along the path, until half have three syllables or more', () => {
  const shares = [
    [1, 9],
    [10, 13],
    [14, 16],
    [17, course.lessons.length],
  ].map(([first, last]) => figure(`Say, long, in lessons ${first} to ${last}`, shareOf(saysIn(first, last), isLong)));
  expect(shares).toEqual([...shares].sort());
  expect(shares.at(-1)).toBeGreaterThanOrEqual(0.5);
});

test('after the shva lesson, two in five have a shva', () => {
  expect(figure('Say, with a shva', shareOf(saysIn(11, course.lessons.length), hasShva))).toBeGreaterThanOrEqual(0.4);
});

test('every run of the path has half of the commonest prayer-book words read, in a row or by Say', () => {
  const common = linesOf(findText('t_prayer_words')).map(({ hebrew }) => hebrew);
  const shares = paths.map((path) => {
    const read = path
      .flatMap(({ steps }) => steps)
      .flatMap(({ hebrew, exercise }) => hebrew?.split(' ') ?? (exercise?.kind === 'say' ? exercise.said.hebrew : []));
    return shareOf(common, (hebrew) => read.includes(hebrew));
  });
  expect(figure('Prayer-book words, in the run with fewest', Math.min(...shares))).toBeGreaterThanOrEqual(0.5);
});

test.each([
  ['c_bet', 'c_vet'],
  ['c_kaf', 'c_khaf'],
  ['c_pe', 'c_fe'],
  ['c_shin', 'c_sin'],
])('%s is set against %s twelve times or more in every run, in six lessons or more', (...twins) => {
  const setsApart = ({ options }) =>
    options.some(({ slips }) => slips.some(({ skill, takenFor }) => twins.includes(skill) && twins.includes(takenFor)));
  const counts = paths.map((path) => path.map(({ exercises }) => exercises.filter(setsApart).length));
  const fewest = Math.min(...counts.map((byLesson) => byLesson.reduce((sum, count) => sum + count)));
  if (process.env.FIGURES) process.stdout.write(`${twins}: ${fewest} in the run with fewest\n`);
  expect(fewest).toBeGreaterThanOrEqual(12);
  expect(Math.min(...counts.map((byLesson) => byLesson.filter(Boolean).length))).toBeGreaterThanOrEqual(6);
});
