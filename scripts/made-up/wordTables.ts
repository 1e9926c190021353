import { firstOf, gather } from '../../src/utils/exercise/choosing';
import { easilyMixedUp, soundAlike } from '../../src/utils/exercise/fairness';
import { NO_SKILL } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { changesAt, nearMiss, type Change, type Layout, type Place } from './nearMisses';
import { bestFirst, chanceOf } from './ranking';
import { lettersOf } from './screen';
import type { Table } from './table';

const LOOK_ALIKE_SHARE = 0.85;
/** One who skips the vowels says "a" for them all, so it must be wrong as often as it is right. */
const WRONG_A_SHARE = 0.7;

const isVowel = ({ place }: Change): boolean => place.slot === 'vowel';
const isLookAlike = ({ place, to }: Change): boolean => easilyMixedUp(place.sign, to);
const sideOf = (place: Place, changes: Change[]): string[] => [place.sign.skill, ...changes.map(({ to }) => to.skill)];

export interface Wishes {
  /** This place must be one of the two that vary. */
  place?: Place;
  /** No square will do that a reader of the letters alone, or of one syllable alone, could solve. */
  isStrict?: boolean;
  /** What is best varied, in order. Each outweighs all that follow it. */
  aims?: ((change: Change) => boolean)[];
}

/** Two consonants by two vowels. The word is the first cell. */
export function squareOf(known: Known, layout: Layout, { place, isStrict, aims = [] }: Wishes = {}): Table | undefined {
  const { text, places } = layout;
  const changes = places
    .flatMap((each) => changesAt(known, layout, each))
    .flatMap((change) => {
      const cell = nearMiss(known, layout, [change]);
      return cell ? { ...change, cell } : [];
    });
  const pairs = changes
    .filter((change) => !isVowel(change))
    .flatMap((row) => changes.filter(isVowel).map((column) => ({ row, column })))
    .filter(({ row, column }) => [row.place, column.place, undefined].includes(place));

  type Pair = (typeof pairs)[number];
  const keepsLetters = ({ column }: Pair): boolean => lettersOf(column.cell.hebrew) === lettersOf(text.hebrew);
  const spansSyllables = ({ row, column }: Pair): boolean => row.place.tile !== column.place.tile;
  const wantsLookAlike = chanceOf(text.hebrew) < LOOK_ALIKE_SHARE;
  const wantsA = chanceOf(text.ipa) < WRONG_A_SHARE;
  // Until shuruk is known, holam male has no rival that is written with a letter too.
  const isFair = (pair: Pair): boolean => spansSyllables(pair) && (keepsLetters(pair) || pair.column.place === place);
  const best = bestFirst(isStrict ? pairs.filter(isFair) : pairs, [
    ...aims.map(
      (aim) =>
        ({ row, column }: Pair) =>
          aim(row) || aim(column),
    ),
    keepsLetters,
    spansSyllables,
    ({ column }) => column.place.sign.sound !== 'a',
    ({ row }) => wantsLookAlike && isLookAlike(row),
    ({ column }) => wantsA && column.to.sound === 'a',
    ({ column }) => wantsLookAlike && isLookAlike(column),
  ]);

  return firstOf(best, ({ row, column }) => {
    const both = nearMiss(known, layout, [row, column]);
    const cells = [text, column.cell, row.cell, both];
    return both && { rows: sideOf(row.place, [row]), columns: sideOf(column.place, [column]), cells };
  });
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
