import type { ReactElement } from 'react';
import { TARGET } from '../../providers/theme';
import type { Tile, Word } from '../../utils/course/course';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { useLayout } from './useLayout';
import { placeInRow, TileButton, TileRow, tileSize } from './TileButton';
import { useReadAlong } from './useReadAlong';

const CARD_SIZE = 36;

interface Props {
  tiles: Tile[];
  size: number;
  lit?: number;
  onPress: (index: number) => void;
}

export function Tiles({ tiles, size, lit, onPress }: Props): ReactElement {
  return (
    <TileRow>
      {tiles.map(({ hebrew }, index) => (
        <TileButton
          key={index}
          testID="syllable-tile"
          aria-label={`Play ${hebrew}, ${placeInRow(index, tiles.length)}`}
          hebrew={hebrew}
          size={size}
          look={index === lit ? 'lit' : 'plain'}
          onPress={() => onPress(index)}
          style={{ minWidth: Math.max(TARGET, size * 1.5) }}
        />
      ))}
    </TileRow>
  );
}

/** A word's syllables, which speak when tapped. */
export function SyllableTiles({ word }: { word: Word }): ReactElement {
  const { restWidth } = useLayout();
  const tiles = tilesOf(word);
  const { lit, say } = useReadAlong(tiles.map(({ clips }) => clips));
  const size = tileSize(
    tiles.map(({ hebrew }) => hebrew),
    restWidth,
    CARD_SIZE,
  );
  return <Tiles tiles={tiles} size={size} lit={lit} onPress={(index) => say([index])} />;
}
