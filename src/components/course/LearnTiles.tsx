import { router, type Href } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { itemsByType } from '../../services/catalogue/catalogue';
import { SECTIONS } from '../../utils/course/sections';
import { AppText } from '../common/AppText';
import { boxStyle } from '../common/boxStyle';
import { HEBREW_LINE_HEIGHT, HebrewText } from '../common/HebrewText';
import Icon from '../common/Icon';
import { RoomContext } from '../common/maxScale';
import { Tappable } from '../common/Tappable';
import { columnsFor, useLayout } from '../common/useLayout';
import { LearnedProgress } from './LearnedProgress';

const EMBLEM_SIZE = 28;
const MIN_WIDTH = 70;
/** Those with which the six tiles fill their rows. */
const COLUMN_COUNTS = [6, 3, 2];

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
  const fitting = columnsFor(layout, layout.contentWidth > 500 ? 90 : MIN_WIDTH).count;
  const columns = COLUMN_COUNTS.find((count) => count <= fitting) ?? 1;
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
          <LearnedProgress items={itemsByType[itemType]} />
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
  tile: { ...boxStyle(colors), alignItems: 'center', paddingHorizontal: SPACE.xs, paddingBottom: SPACE.s },
  emblem: { height: EMBLEM_SIZE * HEBREW_LINE_HEIGHT, justifyContent: 'center' },
  title: { flexGrow: 1 },
  count: { alignSelf: 'stretch', paddingHorizontal: SPACE.xs },
}));
