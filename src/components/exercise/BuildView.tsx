import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Fresh } from '../../providers/TapGuard';
import { CORNER, SPACE, TARGET } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { optionsOf, rightOptions, type Option } from '../../utils/exercise/exercise';
import { fittedSize, HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { ExerciseStage, type AnswerViewProps } from './ExerciseStage';
import type { Box } from './fitText';
import { useCannotListen } from './useCannotListen';
import { CHOICE_INSET } from './useChoiceStyles';
import { placeInRow, TILE_READING_HEIGHT, TileButton, TileRow, type TileLook } from '../common/TileButton';

const MAX_TILE = 112;

interface TileProps extends Box {
  tile: Option;
  look: TileLook;
  size: number;
  /** Where it stands in the word, once it is placed. */
  place?: string;
  isUsed?: boolean;
  /** Without it the answer stands, and a tap says the tile. */
  onMove?: (id: string) => void;
}

function MovableTile({
  tile: { id, said },
  look,
  size,
  place,
  isUsed,
  width,
  height,
  onMove,
}: TileProps): ReactElement {
  const { speakUnasked, tap } = useFeedback();
  const cannotListen = useCannotListen();
  const press = (): void => {
    if (!onMove) return speakUnasked(said.clip);
    onMove(id);
    tap();
  };
  const name = [said.hebrew, place].filter(Boolean).join(', ');
  return (
    <TileButton
      testID={place ? 'lesson-placed' : 'lesson-tile'}
      aria-label={onMove ? place && `Take back ${name}` : `Play ${name}${look === 'plain' ? '' : `, ${look}`}`}
      hebrew={said.hebrew}
      size={size}
      reading={cannotListen && !onMove ? said.reading : undefined}
      look={look}
      disabled={isUsed}
      onPress={press}
      style={{ width, height }}
    />
  );
}

/**
 * Slots to fill from the right, and the tiles to fill them with. A tap places a tile, and a tap on it takes it back.
 * Once checked, the slots hold the right word, since tiles in a wrong order could spell anything.
 */
export function BuildView({ chosenIds, isAnswered, onTap, ...framed }: AnswerViewProps): ReactElement {
  const { exercise, stage } = framed;
  const { options } = exercise;
  const rightTiles = rightOptions(exercise);
  const styles = useStyles();
  const { restWidth, isSplit } = stage;

  const columns = Math.max(rightTiles.length, options.length <= 4 ? options.length : Math.ceil(options.length / 2));
  const rows = 1 + Math.ceil(options.length / columns);
  const width = Math.min(MAX_TILE, Math.floor((restWidth + SPACE.s) / columns) - SPACE.s);
  const height = Math.max(TARGET, Math.min(width, (stage.height * (isSplit ? 1 : 0.45)) / rows - SPACE.m));
  const readingHeight = useCannotListen() && isAnswered ? TILE_READING_HEIGHT : 0;
  const limit = (height - readingHeight - 2 * CHOICE_INSET) / HEBREW_LINE_HEIGHT + SPACE.xs;
  const size = Math.min(...options.map(({ said }) => fittedSize(said.hebrew, width - 2 * CHOICE_INSET, limit)));

  const shape = { width, height, size, onMove: isAnswered ? undefined : onTap };
  const chosen = optionsOf(exercise, chosenIds);
  const placed = isAnswered ? rightTiles : chosen;
  const misplaced = isAnswered ? chosen.filter(({ said }, slot) => said.hebrew !== rightTiles[slot]?.said.hebrew) : [];
  return (
    <ExerciseStage {...framed} answersHeight={rows * (height + SPACE.s)}>
      <Fresh of={chosenIds}>
        <TileRow style={styles.slots}>
          {rightTiles.map((_, index) => {
            const tile = placed[index];
            if (!tile)
              return (
                <View
                  key={index}
                  style={[styles.slot, index === placed.length && styles.nextSlot, { width, height }]}
                />
              );
            return (
              <MovableTile
                key={`placed ${tile.id}`}
                tile={tile}
                look={isAnswered ? 'right' : 'lit'}
                place={placeInRow(index, rightTiles.length)}
                {...shape}
              />
            );
          })}
        </TileRow>
      </Fresh>
      <TileRow>
        {options.map((tile) => (
          <MovableTile
            key={tile.id}
            tile={tile}
            look={misplaced.includes(tile) ? 'wrong' : 'plain'}
            isUsed={isAnswered ? !misplaced.includes(tile) : chosen.includes(tile)}
            {...shape}
          />
        ))}
      </TileRow>
    </ExerciseStage>
  );
}

const useStyles = themedStyles((colors) => ({
  slots: { marginBottom: SPACE.s },
  slot: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.rule, borderRadius: CORNER },
  nextSlot: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
