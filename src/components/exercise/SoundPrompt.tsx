import { useState, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE, TARGET } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Utterance } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import type { Box } from './fitText';
import { useOnArrival } from './useOnArrival';

const MAX_SIDE = 128;

interface Props {
  said: Utterance;
  box: Box;
  showsReading?: boolean;
}

/** Plays at once and on each tap. If the clip fails, the reading stands in for it, so that nobody has to guess. */
export function SoundPrompt({ said, box, showsReading }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speak } = useFeedback();
  const [hasFailed, setFailed] = useState(false);
  const play = (): void => speak(said.clips, { failure: () => setFailed(true) });
  useOnArrival(play);
  const isWritten = hasFailed || showsReading;
  const side = Math.max(TARGET, Math.min(MAX_SIDE, box.height - SPACE.s));
  return (
    <Tappable
      testID="quiz-prompt"
      aria-label={isWritten ? `${said.reading}. Play the sound again` : 'Play the sound again'}
      onPress={play}
      style={[
        styles.speaker,
        isWritten && styles.written,
        { minWidth: side, height: side, maxWidth: box.width, borderRadius: side / 2 },
      ]}
    >
      {isWritten ? (
        <AppText variant="title" color="onAccent" centered maxScale={1.3}>
          {said.reading}
        </AppText>
      ) : (
        <Icon name="volume-high" color={colors.onAccent} size={side / 2} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  speaker: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  written: { paddingHorizontal: SPACE.m },
}));
