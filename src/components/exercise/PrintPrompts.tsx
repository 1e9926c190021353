import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Handwriting } from '../common/Handwriting';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import type { PromptProps } from './ExerciseStage';

const MAX_SIZE = 200;

const sizeOf = ({ exercise, box }: PromptProps): number =>
  fittedSize(exercise.said.hebrew, box.width, Math.min(MAX_SIZE, box.height / HEBREW_LINE_HEIGHT));

function Print(props: PromptProps): ReactElement {
  return (
    <HebrewText testID="quiz-prompt" size={sizeOf(props)}>
      {props.exercise.said.hebrew}
    </HebrewText>
  );
}

/** Kept from a screen reader, which would say the answer. */
export function SayPrompt(props: PromptProps): ReactElement {
  return (
    <View accessible role="img" aria-label="The Hebrew to read">
      <Print {...props} />
    </View>
  );
}

/** Read aloud, a letter or a syllable is its own answer. A word is not: the question is its meaning. */
export function ReadPrompt(props: PromptProps): ReactElement {
  return props.exercise.item?.itemType === 'word' ? <Print {...props} /> : <SayPrompt {...props} />;
}

export function HandwrittenPrompt(props: PromptProps): ReactElement {
  return <Handwriting testID="quiz-prompt" hebrew={props.exercise.said.hebrew} size={sizeOf(props)} />;
}
