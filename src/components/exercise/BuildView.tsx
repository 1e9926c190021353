import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Fresh } from '../../providers/TapGuard';
import { CORNER, SPACE, TARGET } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { optionsOf, type BuildExercise, type Option } from '../../utils/exercise/exercise';
import { fittedSize, HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { ExerciseStage, type ExerciseStageProps } from './ExerciseStage';
import type { Box } from './fitText';
import type { Verdict } from './verdict';
import { TILE_INSET, TileButton, TileRow, type TileLook } from '../common/TileButton';

const MAX_TILE = 112;

interface PieceProps extends Box {
  tile: Option;
  /** Plain until it is placed. */
  look: TileLook;
  size: number;
  isUsed?: boolean;
  onMove: (id: string) => void;
}

function Piece({ tile: { id, said }, look, size, isUsed, width, height, onMove }: PieceProps): ReactElement {
  const { tap } = useFeedback();
  const isPlaced = look !== 'plain';
  return (
    <TileButton
      testID={isPlaced ? 'lesson-placed' : 'lesson-tile'}
      aria-label={isPlaced ? `Take back ${said.hebrew}` : undefined}
      hebrew={said.hebrew}
      size={size}
      look={look}
      disabled={isUsed}
      onPress={() => {
        onMove(id);
        tap();
      }}
      style={{ width, height }}
    />
  );
}

interface Props extends ExerciseStageProps {
  exercise: BuildExercise;
  placedIds: string[];
  /** Set once the word has been checked. */
  verdict?: Verdict;
  onMove: (id: string) => void;
}

/** Slots to fill from the right, and the tiles to fill them with. A tap places a tile, and a tap on it takes it back. */
export function BuildView({ placedIds, verdict, onMove, ...framed }: Props): ReactElement {
  const { exercise, stage } = framed;
  const { options, rightIds } = exercise;
  const styles = useStyles();
  const { restWidth, isSplit } = stage;

  const columns = Math.max(rightIds.length, options.length <= 4 ? options.length : Math.ceil(options.length / 2));
  const rows = 1 + Math.ceil(options.length / columns);
  const width = Math.min(MAX_TILE, Math.floor((restWidth + SPACE.s) / columns) - SPACE.s);
  const height = Math.max(TARGET, Math.min(width, (stage.height * (isSplit ? 1 : 0.45)) / rows - SPACE.m));
  const limit = (height - 2 * TILE_INSET) / HEBREW_LINE_HEIGHT + SPACE.xs;
  const size = Math.min(...options.map(({ said }) => fittedSize(said.hebrew, width - 2 * TILE_INSET, limit)));

  const shape = { width, height, size, onMove };
  const placed = optionsOf(exercise, placedIds);
  return (
    <ExerciseStage {...framed} answersHeight={rows * (height + SPACE.s)}>
      <Fresh of={placedIds}>
        <TileRow style={styles.slots}>
          {rightIds.map((_, index) => {
            const tile = placed[index];
            if (!tile)
              return (
                <View
                  key={index}
                  style={[styles.slot, index === placed.length && styles.nextSlot, { width, height }]}
                />
              );
            return <Piece key={`placed ${tile.id}`} tile={tile} look={verdict ?? 'lit'} {...shape} />;
          })}
        </TileRow>
      </Fresh>
      <TileRow>
        {options.map((tile) => (
          <Piece key={tile.id} tile={tile} look="plain" isUsed={placedIds.includes(tile.id)} {...shape} />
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
