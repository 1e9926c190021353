import { firstOf, preferring } from '../../src/utils/exercise/choosing';
import { easilyMixedUp } from '../../src/utils/exercise/fairness';
import type { Cell } from '../../src/utils/exercise/grid';
import type { Known } from '../../src/utils/exercise/known';
import { MARK } from '../../src/utils/hebrew/hebrewText';
import { changedTiles, changesAt, isUsable, joined, layoutOf, nearMiss, type WordTile } from './nearMisses';
import type { Table } from './table';

/** The shva that closes the first syllable becomes a hirik: yalda, yalida. */
function withHirik(tiles: WordTile[]): Cell {
  const opened = (tile: WordTile): WordTile => ({
    ...tile,
    hebrew: tile.hebrew.replace(MARK.shva, MARK.hirik),
    ipa: `${tile.ipa}i`,
  });
  return joined(tiles.map((tile, index) => (index === 0 ? opened(tile) : tile)));
}

/** Two consonants by shva and hirik. Undefined unless a silent shva closes the word's first syllable. */
export function shvaTable(known: Known, text: Cell): Table | undefined {
  const layout = layoutOf(text);
  if (!layout.tiles[0]?.parts?.codaHasShva) return undefined;
  const changes = layout.places
    .filter(({ tile, slot }) => tile > 0 && slot !== 'vowel')
    .flatMap((place) => changesAt(known, layout, place));
  return firstOf(
    preferring(changes, ({ place, to }) => easilyMixedUp(place.sign, to)),
    (change) => {
      const [near, tiles] = [nearMiss(known, layout, [change]), changedTiles(layout, [change])];
      if (!near || !tiles) return undefined;
      const [own, both] = [withHirik(layout.tiles), withHirik(tiles)];
      if (![own, both].every((cell) => isUsable(known, cell, text.ipa))) return undefined;
      const rows = [change.place.sign.skill, change.to.skill];
      return { rows, columns: ['v_shva', 'v_hirik'], cells: [text, own, near, both] };
    },
  );
}
