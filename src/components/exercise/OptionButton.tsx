import type { ReactElement } from 'react';
import { useColors } from '../../providers/ThemeProvider';
import type { Option } from '../../utils/exercise/exercise';
import { AppText } from '../common/AppText';
import { HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Picture } from '../common/Picture';
import { Tappable } from '../common/Tappable';
import type { OptionGrid } from './optionGrid';
import { useChoiceStyles } from './useChoiceStyles';
import { optionName, VERDICT_ICONS, type Verdict } from './verdict';

interface Props {
  option: Option;
  grid: OptionGrid;
  verdict?: Verdict;
  onTap: (optionId: string) => void;
}

export function OptionButton({ option, grid, verdict, onTap }: Props): ReactElement {
  const styles = useChoiceStyles();
  const colors = useColors();
  const { hebrew, label, picture } = option.shows;
  const { width, height } = grid.cell;
  const flexDirection = picture === undefined ? 'row' : 'column';
  return (
    <Tappable
      testID="quiz-option"
      aria-label={verdict && `${optionName(option)}, ${verdict} answer`}
      onPress={() => onTap(option.id)}
      style={[styles.choice, verdict && styles[verdict], { flexDirection, width, minHeight: height }]}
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
