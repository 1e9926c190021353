import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { ExerciseStage, type AnswerViewProps } from './ExerciseStage';
import { OptionButton } from './OptionButton';
import { optionGrid } from './optionGrid';
import { verdictOn } from './verdict';

/** Options that show themselves, of which the first tapped is the answer. */
export function OptionsView({ chosenIds, isAnswered, onTap, ...framed }: AnswerViewProps): ReactElement {
  const { exercise, stage } = framed;
  const grid = optionGrid(exercise.options, stage);
  return (
    <ExerciseStage {...framed} answersHeight={grid.height}>
      <View style={gridStyles.grid}>
        {exercise.options.map((option) => (
          <OptionButton
            key={option.id}
            option={option}
            grid={grid}
            verdict={isAnswered ? verdictOn(option, exercise, chosenIds) : undefined}
            onTap={onTap}
          />
        ))}
      </View>
    </ExerciseStage>
  );
}

export const gridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
});
