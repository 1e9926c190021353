import { useReducer, type ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE, TARGET } from '../../providers/theme';
import { themedStyles, useColors, useFontScale } from '../../providers/ThemeProvider';
import Icon from '../common/Icon';
import { Sounding } from '../common/Sounding';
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
  const { speakUnasked } = useFeedback();
  const [hasFailed, fail] = useReducer(() => true, false);
  const cannotListen = useCannotListen();
  const isWritten = cannotListen || hasFailed;
  useOnArrival(() => speakUnasked(said.clip, { failure: fail }));
  const side = Math.max(TARGET, Math.min(MAX_SIDE, box.height - SPACE.s));
  const maxScale = fittingScale(
    [said.reading],
    'reading',
    { width: box.width - AROUND_READING, height: side },
    fontScale,
  );
  const shape = { minWidth: side, height: side, maxWidth: box.width, borderRadius: side / 2 };
  return (
    <Sounding
      testID="quiz-prompt"
      clip={said.clip}
      name={hasFailed ? said.reading : 'the sound again'}
      onFailure={fail}
      style={[styles.speaker, isWritten && styles.written, shape]}
    >
      {isWritten && <SaidReading said={said} variant="reading" maxScale={maxScale} />}
      {!cannotListen && (
        <Icon
          name="volume-high"
          color={colors[hasFailed ? 'accent' : 'onAccent']}
          size={hasFailed ? SMALL_ICON : side / 2}
        />
      )}
    </Sounding>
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
