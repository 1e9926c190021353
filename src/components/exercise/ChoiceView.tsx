import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { View } from '../../services/elements';
import type { ChoiceExercise, Option } from '../../utils/exercise';
import type { Box } from './fitText';
import { OptionButton } from './OptionButton';
import { optionGrid } from './optionGrid';
import { Prompt } from './Prompt';
import { StageFrame, StageView } from './StageView';
import { Status, useFrameParts, type StatusLine } from './Status';
import type { Stage } from './useStage';
import type { Verdict } from './verdict';

interface Props {
  exercise: ChoiceExercise;
  stage: Stage;
  status: StatusLine;
  chosenId?: string;
  showsReading?: boolean;
  /** Takes the prompt's place. */
  reveal?: (box: Box) => ReactNode;
  onChoose: (option: Option) => void;
}

/** A prompt and its options, in a quiz, a lesson or a review. */
export function ChoiceView({ exercise, stage, status, chosenId, showsReading, reveal, onChoose }: Props): ReactElement {
  const { options, rightId } = exercise;
  const grid = optionGrid(options, stage);
  const boxes = useFrameParts(stage, grid.height);
  const verdictOf = ({ id }: Option): Verdict | undefined => {
    if (chosenId !== undefined && id === rightId) return 'right';
    return id === chosenId ? 'wrong' : undefined;
  };
  return (
    <StageView
      stage={stage}
      framed={
        <StageFrame stage={stage}>
          {reveal?.(boxes.prompt) ?? <Prompt exercise={exercise} box={boxes.prompt} showsReading={showsReading} />}
          <Status line={status} box={boxes.status} fontScale={stage.fontScale} />
        </StageFrame>
      }
    >
      <View style={styles.options}>
        {options.map((option) => (
          <OptionButton key={option.id} option={option} grid={grid} verdict={verdictOf(option)} onChoose={onChoose} />
        ))}
      </View>
    </StageView>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
});
