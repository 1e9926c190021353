import type { ReactElement } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Option } from '../../utils/exercise/exercise';
import { boxStyle } from '../common/boxStyle';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { SaidReading } from './SaidReading';
import type { SoundGrid } from './soundGrid';
import { useCannotListen } from './useCannotListen';
import { VERDICT_ICONS, type Verdict } from './verdict';

interface Props {
  option: Option;
  /** Names it without giving its sound away. */
  number: number;
  grid: SoundGrid;
  isPicked: boolean;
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
  showsReading,
  verdict,
  onTap,
  onFailure,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speakUnasked } = useFeedback();
  const cannotListen = useCannotListen();
  const isWritten = showsReading || cannotListen;
  const { isStacked, cell, speakerSize, variant, maxScale } = grid;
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
      style={[styles.sound, isPicked && styles.picked, verdict && styles[verdict], cell]}
    >
      {!cannotListen && (
        <Icon
          name="volume-high"
          color={colors.accent}
          size={speakerSize}
          placement={isStacked && isWritten ? styles.speakerInRow : undefined}
        />
      )}
      {isWritten && <SaidReading said={option.said} variant={variant} maxScale={maxScale} />}
      <Icon
        name={verdict ? VERDICT_ICONS[verdict] : radio}
        color={colors[verdict ?? (isPicked ? 'accent' : 'rule')]}
        placement={isStacked ? styles.markInRow : styles.mark}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  sound: { ...boxStyle(colors), alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  picked: { borderColor: colors.accent, backgroundColor: colors.selected },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 2, right: 2 },
  speakerInRow: { position: 'absolute', left: SPACE.s },
  markInRow: { position: 'absolute', right: SPACE.s },
}));
