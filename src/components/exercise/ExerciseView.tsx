import type { ReactElement } from 'react';
import type { AnswerViewProps } from './ExerciseStage';
import { KINDS } from './kinds';

/** A prompt and the means to answer it, in a quiz, a lesson or a review. */
export function ExerciseView(props: Omit<AnswerViewProps, 'Prompt'>): ReactElement {
  const { Prompt, View } = KINDS[props.exercise.kind];
  return <View {...props} Prompt={Prompt} />;
}
