import type { Lesson } from '../../src/utils/course/course';
import { cardOfSkill } from '../../src/utils/course/skills';
import { firstOf, gather } from '../../src/utils/exercise/choosing';
import type { Cell, Spot } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { canReadSpot, loneSyllables, spotsIn } from '../../src/utils/exercise/spots';
import { ranked } from './ranking';
import { isDecent } from './screen';

const ROW_LENGTH = 6;
const WITH_A_NEW_SIGN = 4;
const ATTEMPTS = 200;

/** Read aloud, neighbours run together, so each run of them is screened as a word. */
export function readsDecently(row: Cell[]): boolean {
  const runs = row.flatMap((_, start) => row.slice(start + 1).map((__, more) => row.slice(start, start + more + 2)));
  return runs.every((run) =>
    isDecent({ hebrew: run.map(({ hebrew }) => hebrew).join(''), ipa: run.map(({ ipa }) => ipa).join('') }),
  );
}

/** Six syllables, most of them with one of the lesson's signs, and no sound twice running. */
export function primerRow(known: Known, lesson: Lesson, number: number): string | undefined {
  const isNew = (skill: string): boolean => lesson.teaches.includes(cardOfSkill(known.course, skill) ?? '');
  // The hatafs are rare alone.
  const spots = spotsIn(loneSyllables(known.course)).filter(
    (spot) => canReadSpot(known, spot) && (isNew(spot.column) || !spot.column.includes('hataf')),
  );
  return firstOf(Array(ATTEMPTS).keys(), (attempt) => {
    const inOrder = (some: Spot[], salt: string): Spot[] =>
      ranked(some, ({ cell }) => `${lesson.id} ${number} ${attempt} ${salt} ${cell.hebrew}`);
    const mixed = inOrder(spots, 'chosen');
    const fresh = gather(mixed, WITH_A_NEW_SIGN, ({ row, column }) => isNew(row) || isNew(column));
    const row = inOrder([...new Set([...fresh, ...mixed])].slice(0, ROW_LENGTH), 'laid').map(({ cell }) => cell);
    const fits = row.every(({ ipa }, index) => ipa !== row[index - 1]?.ipa) && readsDecently(row);
    return fits ? row.map(({ hebrew }) => hebrew).join(' ') : undefined;
  });
}
