import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import type { ChoiceExercise, Option } from '../../utils/exercise/exercise';
import { ExerciseStage, type ExerciseStageProps } from './ExerciseStage';
import { OptionButton } from './OptionButton';
import { optionGrid } from './optionGrid';
import type { Verdict } from './verdict';

interface Props extends ExerciseStageProps {
  exercise: ChoiceExercise;
  chosenId?: string;
  onChoose: (option: Option) => void;
}

/** A prompt and its options, in a quiz, a lesson or a review. */
export function ChoiceView({ chosenId, onChoose, ...framed }: Props): ReactElement {
  const { options, rightId } = framed.exercise;
  const grid = optionGrid(options, framed.stage);
  const verdictOf = ({ id }: Option): Verdict | undefined => {
    if (chosenId !== undefined && id === rightId) return 'right';
    return id === chosenId ? 'wrong' : undefined;
  };
  return (
    <ExerciseStage {...framed} answersHeight={grid.height}>
      <View style={styles.options}>
        {options.map((option) => (
          <OptionButton key={option.id} option={option} grid={grid} verdict={verdictOf(option)} onChoose={onChoose} />
        ))}
      </View>
    </ExerciseStage>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
});
