import { useRef, useState, type ReactElement } from 'react';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { View } from '../../services/elements';
import type { OnMeasure } from '../../services/elements/scrollMeasures';
import Icon from './Icon';

/** Less than this below the edge is only the content's margin. */
const MARGIN = SPACE.l + SPACE.xs;

/** Whether a scrolling view has more below its edge, and what the view reports its measures to. */
export function useMoreBelow(): [boolean, OnMeasure] {
  const [hasMore, setHasMore] = useState(false);
  const measures = useRef({ height: Infinity, contentHeight: 0, offset: 0 });
  const onMeasure: OnMeasure = (change) => {
    const { height, contentHeight, offset } = Object.assign(measures.current, change);
    setHasMore(contentHeight - height - offset > MARGIN);
  };
  return [hasMore, onMeasure];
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
