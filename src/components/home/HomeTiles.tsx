import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { itemsByType } from '../../services/catalogue/catalogue';
import { selectFavoriteItems, selectQuizTotals, selectTotalAnswers } from '../../services/store/selectors';
import type { RootState } from '../../services/store/store';
import { SECTIONS } from '../../utils/course/sections';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HebrewText } from '../common/HebrewText';
import Icon, { type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';
import { LearnedProgress } from '../course/LearnedProgress';

type Describe = (state: RootState) => string;

const SHORTCUTS: { title: string; open: () => void; icon: IconName; describe: Describe }[] = [
  {
    title: 'Quizzes',
    open: () => router.navigate('/quiz'),
    icon: 'help-box-outline',
    describe: (state) => `${selectQuizTotals(state).quizzes} taken`,
  },
  {
    title: 'Favorites',
    open: () => router.navigate('/favorites'),
    icon: 'star-outline',
    describe: (state) => `${selectFavoriteItems(state).size} saved`,
  },
  {
    title: 'Statistics',
    open: () => router.navigate('/statistics'),
    icon: 'chart-box-outline',
    describe: (state) => `${selectTotalAnswers(state)} answers`,
  },
];

function Count({ describe }: { describe: Describe }): ReactElement {
  return (
    <AppText variant="caption" color="fadedInk">
      {useAppSelector(describe)}
    </AppText>
  );
}

export function HomeTiles(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const layout = useLayout();
  // Two or four columns, so that the eight tiles fill their rows.
  const { width } = columnsFor(layout, Math.max(136, layout.contentWidth / (layout.isLandscape ? 4 : 2) - SPACE.s));
  const emblemSize = layout.isTablet ? 76 : 36;

  const tile = (title: string, open: () => void, emblem: ReactNode, count: ReactNode): ReactElement => (
    <Tappable key={title} onPress={open} style={[styles.tile, { width }]}>
      <View style={[styles.emblem, { height: emblemSize * 1.4 }]}>{emblem}</View>
      <AppText variant="heading" fitWidth={width - 2 * SPACE.m}>
        {title}
      </AppText>
      {count}
    </Tappable>
  );

  return (
    <View style={styles.tiles}>
      {SECTIONS.map(({ id, itemType, title, emblem }) =>
        tile(
          title,
          () => router.navigate(`/section/${id}`),
          <HebrewText size={emblemSize} color="accent">
            {emblem}
          </HebrewText>,
          <LearnedProgress items={itemsByType[itemType]} />,
        ),
      )}
      {SHORTCUTS.map(({ title, open, icon, describe }) =>
        tile(
          title,
          open,
          <Icon name={icon} color={colors.rule} size={emblemSize * 0.85} />,
          <Count describe={describe} />,
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: { ...boxStyle(colors), paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
  emblem: { alignItems: 'flex-start', justifyContent: 'center' },
}));
