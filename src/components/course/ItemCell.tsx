import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { selectIsFavorite, selectIsLearned } from '../../services/store/selectors';
import { fullForm, type CourseItem } from '../../utils/course/courseItem';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { fittedSize, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { Tappable } from '../common/Tappable';

export interface CellSize {
  width: number;
  minHeight: number;
  glyphSize: number;
}

interface Props {
  item: CourseItem;
  size: CellSize;
  isCurrent: boolean;
  onOpen: (item: CourseItem) => void;
}

export function ItemCell({ item, size: { width, minHeight, glyphSize }, isCurrent, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [learned, starred] = useAppSelector(
    (state) => [selectIsLearned(state, item), selectIsFavorite(state, item)],
    shallowEqual,
  );
  const { hebrew, label } = fullForm(item);
  const name = [hebrew, label, learned && 'learned', starred && 'favorite'].filter(Boolean).join(', ');
  return (
    <Tappable
      testID={`cell-${item.itemId}`}
      aria-label={name}
      onPress={() => onOpen(item)}
      style={[styles.cell, learned && styles.learned, isCurrent && styles.current, { width, minHeight }]}
    >
      <HebrewText size={fittedSize(hebrew, width - SPACE.s, glyphSize)}>{hebrew}</HebrewText>
      <AppText variant="caption" color="fadedInk" centered fitWidth={width - SPACE.s}>
        {label}
      </AppText>
      {learned && <Icon name="check-circle" color={colors.right} size={16} placement={styles.tick} />}
      {starred && <Icon name="star" color={colors.rule} size={16} placement={styles.star} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { ...boxStyle(colors), alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACE.s },
  learned: { borderColor: colors.right },
  current: { borderColor: colors.accent, backgroundColor: colors.selected },
  tick: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  star: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
}));
