import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../utils/exercise/exercise';
import { Appear } from '../common/Appear';
import { Handwriting } from '../common/Handwriting';
import { fittedSize, HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import type { Box } from './fitText';
import { SoundPrompt } from './SoundPrompt';

const MAX_SIZE = 200;

interface Props {
  exercise: Exercise;
  box: Box;
  /** For a learner who can't hear just now. */
  showsReading?: boolean;
}

export function Prompt({ exercise: { kind, said, item }, box, showsReading }: Props): ReactElement {
  const size = fittedSize(said.hebrew, box.width, Math.min(MAX_SIZE, box.height / HEBREW_LINE_HEIGHT));
  // Read aloud, a letter or a syllable is its own answer. A word is not: the question is its meaning.
  const cover =
    item?.itemType === 'word' ? {} : ({ accessible: true, role: 'img', 'aria-label': 'The Hebrew to read' } as const);
  return (
    <Appear style={[styles.prompt, { height: box.height }]}>
      {(kind === 'hear' || kind === 'build') && <SoundPrompt said={said} box={box} showsReading={showsReading} />}
      {kind === 'match' && <Handwriting testID="quiz-prompt" hebrew={said.hebrew} size={size} />}
      {kind === 'read' && (
        <View {...cover}>
          <HebrewText testID="quiz-prompt" size={size}>
            {said.hebrew}
          </HebrewText>
        </View>
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({ prompt: { alignItems: 'center', justifyContent: 'center' } });
