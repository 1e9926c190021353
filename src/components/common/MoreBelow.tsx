import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import Icon from './Icon';

/** Less than this below the edge is only the content's margin. */
const MARGIN = SPACE.l + SPACE.xs;

type Watcher = Required<Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>>;

/** Whether a scrolling view has more below its edge, and the props that let it tell. */
export function useMoreBelow(): [boolean, Watcher] {
  const [hasMore, setHasMore] = useState(false);
  const measures = useRef({ height: Infinity, contentHeight: 0, offset: 0 });
  const measure = (change: Partial<typeof measures.current>): void => {
    const { height, contentHeight, offset } = Object.assign(measures.current, change);
    setHasMore(contentHeight - height - offset > MARGIN);
  };
  return [
    hasMore,
    {
      onLayout: ({ nativeEvent }) => measure({ height: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => measure({ contentHeight }),
      onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  ];
}

/** Fades the bottom edge of its parent and points down, since a phone shows no scroll bar at rest. */
export function MoreBelow(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View testID="more-below" style={styles.edge}>
      <View style={styles.tab}>
        <Icon name="chevron-down" size={20} color={colors.accent} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    alignItems: 'center',
    backgroundColor: colors.ground,
    boxShadow: `0 0 12px 10px ${colors.ground}`,
    pointerEvents: 'none',
  },
  tab: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
}));
