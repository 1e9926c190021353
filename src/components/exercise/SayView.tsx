import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import type { Option } from '../../utils/exercise/exercise';
import { ExerciseStage, type AnswerViewProps } from './ExerciseStage';
import { SoundButton } from './SoundButton';
import { soundGrid } from './soundGrid';
import { useCannotListen } from './useCannotListen';
import { verdictOn } from './verdict';

/** Sounds to choose from. A tap plays one and picks it; once Check has answered, a tap only plays. */
export function SayView({ chosenIds, isAnswered, onTap, ...framed }: AnswerViewProps): ReactElement {
  const { exercise, stage } = framed;
  const { speak, speakUnasked } = useFeedback();
  const cannotListen = useCannotListen();
  // One failed clip writes them all out, or its reading would set it apart.
  const [hasFailed, setFailed] = useState(false);
  const grid = soundGrid(exercise.options, stage);

  const press = ({ id, said }: Option): void => {
    if (isAnswered) return speak(said.clip);
    // Whoever can't listen is picking a reading, and has not asked for its sound.
    speakUnasked(said.clip, { failure: () => setFailed(true) });
    onTap(id);
  };
  return (
    <ExerciseStage {...framed} answersHeight={grid.height}>
      <View role="radiogroup" aria-label="Sounds" style={[styles.sounds, !grid.isStacked && styles.sideBySide]}>
        {exercise.options.map((option, index) => (
          <SoundButton
            key={option.id}
            option={option}
            number={index + 1}
            grid={grid}
            isPicked={chosenIds.includes(option.id)}
            isWritten={isAnswered || cannotListen || hasFailed}
            verdict={isAnswered ? verdictOn(option, exercise, chosenIds) : undefined}
            onPress={press}
          />
        ))}
      </View>
    </ExerciseStage>
  );
}

const styles = StyleSheet.create({
  sounds: { justifyContent: 'center', gap: SPACE.s },
  sideBySide: { flexDirection: 'row' },
});
