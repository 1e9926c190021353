import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Question } from '../../utils/quiz';
import { Appear } from '../common/Appear';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';

function SoundPrompt({ audioAsset }: { audioAsset: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speak } = useFeedback();
  useEffect(() => speak(audioAsset), [speak, audioAsset]);
  return (
    <Tappable
      testID="quiz-prompt"
      aria-label="Play the sound again"
      onPress={() => speak(audioAsset)}
      style={styles.speaker}
    >
      <Icon name="volume-high" color={colors.onAccent} size={56} />
    </Tappable>
  );
}

interface Props {
  question: Question;
  width: number;
  maxSize: number;
}

export const QuestionPrompt = memo(function QuestionPrompt({
  question: { prompt, itemType },
  width,
  maxSize,
}: Props): ReactElement {
  // Read aloud, a letter or a syllable is its own answer. A word is not: the question is its meaning.
  const cover =
    itemType === 'word' ? {} : ({ accessible: true, role: 'img', 'aria-label': 'The Hebrew to read' } as const);
  return (
    <Appear>
      {prompt.kind === 'sound' ? (
        <SoundPrompt audioAsset={prompt.audioAsset} />
      ) : (
        <View {...cover}>
          <HebrewText testID="quiz-prompt" size={fittedSize(prompt.hebrew, width, maxSize)}>
            {prompt.hebrew}
          </HebrewText>
        </View>
      )}
    </Appear>
  );
});

const useStyles = themedStyles((colors) => ({
  speaker: {
    width: 112,
    height: 112,
    margin: 8,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
