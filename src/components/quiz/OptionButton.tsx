import { memo, type ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { selectChosenId } from '../../services/store/selectors';
import type { Option } from '../../utils/quiz';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';

const BORDER = 2;

interface Props {
  option: Option;
  isRight: boolean;
  minHeight: number;
  isFullWidth: boolean;
  maxWidth: number;
  onChoose: (itemId: string) => void;
}

export const OptionButton = memo(function OptionButton({
  option,
  isRight,
  minHeight,
  isFullWidth,
  maxWidth,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { itemId, hebrew, label } = option;
  const verdict = useAppSelector((state) => {
    const chosenId = selectChosenId(state);
    if (chosenId !== undefined && isRight) return 'right';
    return chosenId === itemId ? 'wrong' : undefined;
  });
  return (
    <Tappable
      testID="quiz-option"
      aria-label={verdict && `${label ?? hebrew}, ${verdict} answer`}
      onPress={() => onChoose(itemId)}
      style={[styles.option, isFullWidth && styles.fullWidth, verdict && styles[verdict], { minHeight }]}
    >
      {hebrew !== undefined && <HebrewText size={Math.round(minHeight * 0.58)}>{hebrew}</HebrewText>}
      {label !== undefined && (
        <AppText variant="reading" centered fitWidth={maxWidth - 2 * (BORDER + SPACE.xs)}>
          {label}
        </AppText>
      )}
      {verdict && (
        <Icon
          name={verdict === 'right' ? 'check-circle' : 'close-circle'}
          color={colors[verdict]}
          size={22}
          placement={styles.mark}
        />
      )}
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  option: {
    ...boxStyle(colors),
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: BORDER,
  },
  fullWidth: { flexBasis: '100%' },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 2, right: 2 },
}));
