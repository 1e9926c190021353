import { firstOf, gather, preferring } from '../../src/utils/exercise/choosing';
import { soundAlike } from '../../src/utils/exercise/fairness';
import { NO_SKILL, type Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { perRecord } from '../../src/utils/perRecord';
import { changesAt, nearMiss, type Change, type Layout, type Place } from './nearMisses';
import { lettersOf } from './screen';
import type { Table } from './table';

const isVowel = ({ slot }: Place): boolean => slot === 'vowel';
const sideOf = (place: Place, changes: Change[]): string[] => [place.sign.skill, ...changes.map(({ to }) => to.skill)];

/**
 * Best first. With a consonant against a vowel, neither alone gives the answer. A vowel that brings or drops a letter
 * (מָ, מוֹ) comes second, since the letters alone then show it.
 */
const SQUARES = [
  { isMixed: true, keepsLetters: true },
  { isMixed: true, keepsLetters: false },
  { isMixed: false, keepsLetters: false },
];

export interface Wishes {
  /** This place must be one of the two that vary. */
  place?: Place;
  /** The third vowel is wanted in both rows, so that any cell can be asked by its vowel alone. */
  isFull?: boolean;
}

/** Two consonants by two vowels, with a third vowel where one is known. The word is the first cell. */
export function squareOf(known: Known, layout: Layout, wishes: Wishes = {}): Table | undefined {
  const { text, places } = layout;
  const alone = perRecord((change: Change) => nearMiss(known, layout, [change]));
  const usableAt = perRecord((place: Place) => changesAt(known, layout, place).filter(alone));
  // A vowel after the first syllable makes the learner read on.
  const laterFirst = preferring(places, ({ tile }) => tile > 0);

  const tableOf = (byRow: Change, byColumns: Change[]): Table | undefined => {
    const both = (byColumn: Change): Cell | undefined => nearMiss(known, layout, [byRow, byColumn]);
    const second = byColumns.find(both);
    if (!second) return undefined;
    const third = byColumns.find(
      (other) => isVowel(other.place) && !soundAlike(other.to, second.to) && (!wishes.isFull || both(other)),
    );
    const columns = third ? [second, third] : [second];
    const lowerRow = columns.map((column) => (column === second || wishes.isFull ? both(column) : undefined));
    return {
      rows: sideOf(byRow.place, [byRow]),
      columns: sideOf(second.place, columns),
      cells: [text, ...columns.map(alone), alone(byRow), ...lowerRow],
    };
  };

  return firstOf(SQUARES, ({ isMixed, keepsLetters }) =>
    firstOf(laterFirst, (column) => {
      if (isVowel(column) !== isMixed) return undefined;
      const byColumns = usableAt(column).filter(
        (change) => !keepsLetters || lettersOf(alone(change)?.hebrew ?? '') === lettersOf(text.hebrew),
      );
      const rows = places.filter(
        (row) => row !== column && !isVowel(row) && [row, column, undefined].includes(wishes.place),
      );
      return firstOf(rows, (row) => firstOf(usableAt(row), (byRow) => tableOf(byRow, byColumns)));
    }),
  );
}

/** Where few signs are known: one place, two or three ways. */
export function lineOf(known: Known, layout: Layout): Table | undefined {
  const lines = layout.places.map((place): Table => {
    const usable = changesAt(known, layout, place).filter((change) => nearMiss(known, layout, [change]));
    const changes = gather(usable, 2, ({ to }, others) => others.every((other) => !soundAlike(other.to, to)));
    const cells = [layout.text, ...changes.map((change) => nearMiss(known, layout, [change]))];
    return { rows: [NO_SKILL], columns: sideOf(place, changes), cells };
  });
  return lines.find(({ cells }) => cells.length > 2) ?? lines.find(({ cells }) => cells.length > 1);
}
