import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReadAlong } from '../common/useReadAlong';
import { ExerciseStage, type AnswerViewProps } from './ExerciseStage';
import { soundGrid } from './optionGrid';
import { gridStyles } from './OptionsView';
import { SoundButton } from './SoundButton';
import { useOnArrival } from './useOnArrival';
import { verdictOn } from './verdict';

/** Sounds to choose from. A tap plays one and picks it; once Check has answered, a tap only plays. */
export function SayView({ chosenIds, isAnswered, showsHow, onTap, ...framed }: AnswerViewProps): ReactElement {
  const { exercise, stage } = framed;
  // One failed clip writes them all out, or its reading would set it apart.
  const [hasFailed, fail] = useReducer(() => true, false);
  const { lit, sayUnasked } = useReadAlong(exercise.options.map(({ said }) => said.clip));
  // A child who reads no English sees that each speaker is a sound to choose.
  useOnArrival(() => showsHow && !isAnswered && sayUnasked([...exercise.options.keys()]));
  const grid = soundGrid(exercise.options, stage);
  return (
    <ExerciseStage {...framed} answersHeight={grid.height}>
      <View role="radiogroup" aria-label="Sounds" style={gridStyles.grid}>
        {exercise.options.map((option, index) => (
          <SoundButton
            key={option.id}
            option={option}
            number={index + 1}
            grid={grid}
            isPicked={chosenIds.includes(option.id)}
            isLit={index === lit}
            showsReading={isAnswered || hasFailed}
            verdict={isAnswered ? verdictOn(option, exercise, chosenIds) : undefined}
            onTap={onTap}
            onFailure={fail}
          />
        ))}
      </View>
    </ExerciseStage>
  );
}
