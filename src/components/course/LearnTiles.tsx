import { router, type Href } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { itemsByType } from '../../services/catalogue/catalogue';
import { selectLearnedCount } from '../../services/store/selectors';
import type { CourseItem } from '../../utils/course/courseItem';
import { SECTIONS } from '../../utils/course/sections';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { RoomContext } from '../common/maxScale';
import { ProgressBar } from '../common/ProgressBar';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';

const EMBLEM_SIZE = 28;
/** Column counts with which the six tiles fill their rows, and the width that a tile then needs. */
const GRIDS = [
  { columns: 6, minWidth: 90 },
  { columns: 3, minWidth: 80 },
  { columns: 2, minWidth: 60 },
];

function LearnedCount({ items }: { items: CourseItem[] }): ReactElement {
  const learned = useAppSelector((state) => selectLearnedCount(state, items));
  return (
    <>
      <AppText variant="caption" color="fadedInk" centered>{`${learned} / ${items.length}`}</AppText>
      <ProgressBar fraction={learned / items.length} />
    </>
  );
}

interface TileProps extends PropsWithChildren {
  title: string;
  href: Href;
  emblem: ReactNode;
  width: number;
}

function Tile({ title, href, emblem, width, children }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={() => router.navigate(href)} style={[styles.tile, { width }]}>
      <View style={styles.emblem}>{emblem}</View>
      <RoomContext value={width - SPACE.m}>
        <AppText variant="caption" centered style={styles.title}>
          {title}
        </AppText>
        <View style={styles.count}>{children}</View>
      </RoomContext>
    </Tappable>
  );
}

/** The five sections and the rules, small enough to stand above the path. */
export function LearnTiles(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const layout = useLayout();
  const columns = GRIDS.find((grid) => columnsFor(layout, grid.minWidth).count >= grid.columns)?.columns ?? 1;
  const width = Math.floor((layout.contentWidth + SPACE.s) / columns) - SPACE.s;
  return (
    <View style={styles.tiles}>
      {SECTIONS.map(({ id, itemType, title, emblem }) => (
        <Tile
          key={id}
          title={title}
          href={`/section/${id}`}
          width={width}
          emblem={
            <HebrewText size={EMBLEM_SIZE} color="accent">
              {emblem}
            </HebrewText>
          }
        >
          <LearnedCount items={itemsByType[itemType]} />
        </Tile>
      ))}
      <Tile
        title="Reading rules"
        href="/rules"
        width={width}
        emblem={<Icon name="lightbulb-on-outline" color={colors.accent} size={EMBLEM_SIZE} />}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: { ...boxStyle(colors), alignItems: 'center', paddingBottom: SPACE.s },
  emblem: { height: EMBLEM_SIZE * HEBREW_LINE_HEIGHT, justifyContent: 'center' },
  title: { flexGrow: 1 },
  count: { alignSelf: 'stretch', gap: 2, paddingHorizontal: SPACE.s },
}));
