import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE, TARGET } from '../../providers/theme';
import { themedStyles, useColors, useFontScale } from '../../providers/ThemeProvider';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import type { PromptProps } from './ExerciseStage';
import { fittingScale } from './fitText';
import { SaidReading } from './SaidReading';
import { useCannotListen } from './useCannotListen';
import { useOnArrival } from './useOnArrival';

const MAX_SIDE = 128;
const SMALL_ICON = 24;
/** The border, the padding and the small speaker. */
const AROUND_READING = 2 * (2 + SPACE.m) + SMALL_ICON + SPACE.s;

/** Plays at once and on each tap. Where it can't be heard, its reading stands in, so that nobody has to guess. */
export function SoundPrompt({ exercise: { said }, box }: PromptProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const { speak, speakUnasked } = useFeedback();
  const [hasFailed, setFailed] = useState(false);
  const cannotListen = useCannotListen();
  const on = { failure: () => setFailed(true) };
  useOnArrival(() => speakUnasked(said.clip, on));
  const side = Math.max(TARGET, Math.min(MAX_SIDE, box.height - SPACE.s));
  const room = { width: box.width - AROUND_READING, height: side };
  const shape = { minWidth: side, height: side, maxWidth: box.width, borderRadius: side / 2 };
  const reading = (cannotListen || hasFailed) && (
    <SaidReading said={said} variant="reading" maxScale={fittingScale([said.reading], 'reading', room, fontScale)} />
  );
  if (cannotListen)
    return (
      <View testID="quiz-prompt" style={[styles.speaker, styles.written, shape]}>
        {reading}
      </View>
    );
  return (
    <Tappable
      testID="quiz-prompt"
      aria-label={hasFailed ? `${said.reading}. Play the sound` : 'Play the sound again'}
      onPress={() => speak(said.clip, on)}
      style={[styles.speaker, hasFailed && styles.written, shape]}
    >
      {reading}
      <Icon
        name="volume-high"
        color={hasFailed ? colors.accent : colors.onAccent}
        size={hasFailed ? SMALL_ICON : side / 2}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  speaker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  written: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
}));
