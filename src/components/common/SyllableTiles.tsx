import type { ReactElement } from 'react';
import { TARGET } from '../../providers/theme';
import type { Tile, Word } from '../../utils/course/course';
import { tilesOf } from '../../utils/hebrew/splitWord';
import { transliterate } from '../../utils/hebrew/transliteration';
import { useCannotListen } from '../exercise/useCannotListen';
import { useLayout } from './useLayout';
import { placeInRow, TileButton, TileRow, tileSize } from './TileButton';
import { useReadAlong } from './useReadAlong';

const CARD_SIZE = 36;

interface Props {
  tiles: Tile[];
  size: number;
  lit?: number;
  /** Where the learner has a go first: the tiles that were tapped. The others keep their readings back. */
  asked?: number[];
  onPress: (index: number) => void;
}

export function Tiles({ tiles, size, lit, asked, onPress }: Props): ReactElement {
  const cannotListen = useCannotListen();
  return (
    <TileRow>
      {tiles.map(({ hebrew, ipa }, index) => {
        const reading = cannotListen && (asked?.includes(index) ?? true) ? transliterate(ipa) : '';
        return (
          <TileButton
            key={index}
            testID="syllable-tile"
            aria-label={`${reading || `Play ${hebrew}`}, ${placeInRow(index, tiles.length)}`}
            hebrew={hebrew}
            size={size}
            reading={cannotListen ? reading : undefined}
            look={index === lit ? 'lit' : 'plain'}
            onPress={() => onPress(index)}
            style={{ minWidth: Math.max(TARGET, size * 1.5) }}
          />
        );
      })}
    </TileRow>
  );
}

/** Tiles that each say their own syllable. */
export function SpeakingTiles({ tiles, size }: Pick<Props, 'tiles' | 'size'>): ReactElement {
  const { lit, sayUnasked } = useReadAlong(tiles.map(({ clip }) => clip));
  return <Tiles tiles={tiles} size={size} lit={lit} onPress={(index) => sayUnasked([index])} />;
}

/** A word's syllables, at the size of its card. */
export function SyllableTiles({ word }: { word: Word }): ReactElement {
  const { restWidth } = useLayout();
  const tiles = tilesOf(word);
  const texts = tiles.map(({ hebrew }) => hebrew);
  return <SpeakingTiles tiles={tiles} size={tileSize(texts, restWidth, CARD_SIZE)} />;
}
