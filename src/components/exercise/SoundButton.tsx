import type { ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import type { Option } from '../../utils/exercise/exercise';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { CORNER_ICONS_HEIGHT, type SoundGrid } from './optionGrid';
import { SaidReading } from './SaidReading';
import { useCannotListen } from './useCannotListen';
import { useChoiceStyles } from './useChoiceStyles';
import { VERDICT_ICONS, type Verdict } from './verdict';

const SPEAKER = { most: 80, share: 0.62, small: 20 };
const IN_CORNER = { position: 'absolute', top: SPACE.xs, left: SPACE.xs } as const;

interface Props {
  option: Option;
  /** Names it without giving its sound away. */
  number: number;
  grid: SoundGrid;
  isPicked: boolean;
  /** The app is playing it unasked. */
  isLit: boolean;
  showsReading: boolean;
  verdict?: Verdict;
  onTap: (optionId: string) => void;
  onFailure: () => void;
}

export function SoundButton({
  option,
  number,
  grid,
  isPicked,
  isLit,
  showsReading,
  verdict,
  onTap,
  onFailure,
}: Props): ReactElement {
  const styles = useChoiceStyles();
  const colors = useColors();
  const { speakUnasked } = useFeedback();
  const cannotListen = useCannotListen();
  const isWritten = showsReading || cannotListen;
  const { variant, maxScale } = grid;
  const { width, height } = grid.cell;
  const speakerSize = isWritten ? SPEAKER.small : Math.min(SPEAKER.most, Math.floor(height * SPEAKER.share));
  const radio = isPicked ? 'radiobox-marked' : 'radiobox-blank';
  const press = (): void => {
    speakUnasked(option.said.clip, { failure: onFailure });
    onTap(option.id);
  };
  return (
    <Tappable
      testID="quiz-option"
      role="radio"
      aria-checked={isPicked}
      aria-label={[`Sound ${number}`, isWritten && option.said.reading, verdict && `${verdict} answer`]
        .filter(Boolean)
        .join(', ')}
      onPress={press}
      style={[
        styles.choice,
        isPicked && styles.picked,
        isLit && styles.lit,
        verdict && styles[verdict],
        { width, height, paddingTop: isWritten ? CORNER_ICONS_HEIGHT : 0 },
      ]}
    >
      {!cannotListen && (
        <Icon
          name="volume-high"
          color={colors[isLit ? 'onAccent' : 'accent']}
          size={speakerSize}
          placement={isWritten ? IN_CORNER : undefined}
        />
      )}
      {isWritten && <SaidReading said={option.said} variant={variant} maxScale={maxScale} />}
      <Icon
        name={verdict ? VERDICT_ICONS[verdict] : radio}
        color={colors[verdict ?? (isPicked ? 'accent' : 'rule')]}
        placement={styles.mark}
      />
    </Tappable>
  );
}
