import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Option } from '../../utils/quiz';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';

export type Verdict = 'right' | 'wrong';

interface Props {
  option: Option;
  verdict?: Verdict;
  minHeight: number;
  isFullWidth: boolean;
  onChoose: (itemId: string) => void;
}

export const OptionButton = memo(function OptionButton({
  option,
  verdict,
  minHeight,
  isFullWidth,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { itemId, hebrew, label } = option;
  return (
    <Tappable
      testID="quiz-option"
      aria-label={verdict && `${label ?? hebrew}, ${verdict} answer`}
      onPress={() => onChoose(itemId)}
      style={[styles.option, isFullWidth && styles.fullWidth, verdict && styles[verdict], { minHeight }]}
    >
      {hebrew !== undefined && <HebrewText size={Math.round(minHeight * 0.58)}>{hebrew}</HebrewText>}
      {label !== undefined && (
        <AppText variant={label.length > 10 ? 'lesson' : 'reading'} centered>
          {label}
        </AppText>
      )}
      {verdict && (
        <View style={styles.mark}>
          <Icon name={verdict === 'right' ? 'check-circle' : 'close-circle'} color={colors[verdict]} size={22} />
        </View>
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
    borderWidth: 2,
  },
  fullWidth: { flexBasis: '100%' },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 2, right: 2 },
}));
