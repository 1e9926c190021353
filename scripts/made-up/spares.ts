import { firstOf, preferring } from '../../src/utils/exercise/choosing';
import { roughSound } from '../../src/utils/exercise/fairness';
import type { Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import type { Spare as ListedSpare } from '../../src/utils/exercise/madeUp';
import { transliterate } from '../../src/utils/hebrew/transliteration';
import { changedTiles, changesAt, layoutOf, nearMiss, type Change, type Place, type WordTile } from './nearMisses';
import { isBarred, isDecent, lettersOf } from './screen';
import { listedCell } from './table';

interface Spare {
  change: Change;
  tile: WordTile;
}

const FEWEST_TILES = 2;
const MOST_TILES = 4;

const rough = ({ ipa }: Cell): string => roughSound(transliterate(ipa));
/** By its letters too, since חָ is not to be told from the חַ that is read "akh". */
const canPassFor = (spare: Cell, tile: Cell): boolean =>
  rough(spare) === rough(tile) || lettersOf(spare.hebrew) === lettersOf(tile.hebrew);

/** Every row of up to `length` of the tiles. */
function rowsOf(tiles: Cell[], length: number): Cell[][] {
  if (length === 0) return [];
  return tiles.flatMap((tile, index) => [
    [tile],
    ...rowsOf(tiles.toSpliced(index, 1), length - 1).map((rest) => [tile, ...rest]),
  ]);
}

/** A learner can read tiles in whatever order they are laid, so no order may make anything barred. */
function layDecently(tiles: Cell[], word: Cell, length: number): boolean {
  return rowsOf(tiles, length)
    .filter((row) => row.length > 1)
    .map((row) => ({ hebrew: row.map(({ hebrew }) => hebrew).join(''), ipa: row.map(({ ipa }) => ipa).join('') }))
    .every((laid) => word.hebrew.includes(laid.hebrew) || !isBarred(laid));
}

/** A spare tile or two. Undefined for a word that can't be built: two orders would sound right, or no spare fits. */
export function sparesOf(known: Known, word: Cell): ListedSpare[] | undefined {
  const layout = layoutOf(word);
  const { tiles, places } = layout;
  const canSwap = (first: Cell, second: Cell): boolean =>
    first.hebrew !== second.hebrew && first.ipa.replace('h', '') === second.ipa.replace('h', '');
  if (tiles.length < FEWEST_TILES || tiles.length > MOST_TILES || word.ipa.includes(' ')) return undefined;
  if (tiles.some((tile) => tiles.some((other) => canSwap(tile, other)))) return undefined;

  const spareAt = (place: Place, earlier: Spare[]): Spare | undefined =>
    firstOf(changesAt(known, layout, place), (change) => {
      const tile = nearMiss(known, layout, [change]) && changedTiles(layout, [change])?.[place.tile];
      const spares = earlier.map((spare) => spare.tile);
      const fits =
        tile &&
        isDecent(tile) &&
        [...tiles.toSpliced(place.tile, 1), ...spares].every((other) => !canPassFor(tile, other)) &&
        layDecently([...tiles, ...spares, tile], word, tiles.length);
      return fits ? { change, tile } : undefined;
    });
  const first = firstOf(places, (place) => spareAt(place, []));
  if (!first) return undefined;
  const { tile, slot } = first.change.place;
  const elsewhere = places.filter((place) => place.tile !== tile);
  const otherSlotsFirst = preferring(elsewhere, (place) => (place.slot === 'vowel') !== (slot === 'vowel'));
  const second = firstOf(otherSlotsFirst, (place) => spareAt(place, [first]));
  return (second ? [first, second] : [first]).map(({ change, tile: spare }) => ({
    skill: change.place.sign.skill,
    takenFor: change.to.skill,
    ...listedCell(spare),
  }));
}
