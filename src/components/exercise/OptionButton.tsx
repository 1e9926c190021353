import type { ReactElement } from 'react';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import type { Option } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { Tappable } from '../common/Tappable';
import type { OptionGrid } from './optionGrid';
import { optionName, VERDICT_ICONS, type Verdict } from './verdict';

interface Props {
  option: Option;
  grid: OptionGrid;
  verdict?: Verdict;
  onTap: (optionId: string) => void;
}

export function OptionButton({ option, grid, verdict, onTap }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { hebrew, label, picture } = option.shows;
  return (
    <Tappable
      testID="quiz-option"
      aria-label={verdict && `${optionName(option)}, ${verdict} answer`}
      onPress={() => onTap(option.id)}
      style={[
        styles.option,
        picture !== undefined && styles.pictured,
        verdict && styles[verdict],
        { width: grid.cell.width, minHeight: grid.cell.height },
      ]}
    >
      {picture !== undefined && <Picture name={picture} size={grid.pictureSize} />}
      {hebrew !== undefined && <HebrewText size={grid.hebrewSize}>{hebrew}</HebrewText>}
      {label !== undefined && (
        <AppText variant={grid.variant} centered maxScale={grid.maxScale}>
          {label}
        </AppText>
      )}
      {verdict && <Icon name={VERDICT_ICONS[verdict]} color={colors[verdict]} size={22} placement={styles.mark} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    ...boxStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
  },
  pictured: { flexDirection: 'column' },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  mark: { position: 'absolute', top: 2, right: 2 },
}));
