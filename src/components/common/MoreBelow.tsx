import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ScrollViewProps, type ViewProps } from 'react-native';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors, useReducedMotion } from '../../providers/ThemeProvider';
import Icon from './Icon';
import { Tappable } from './Tappable';

/** Less than this below the edge is only the content's margin. */
const MARGIN = SPACE.l + SPACE.xs;
/** Lower than other targets, since it spans the screen and takes its height from the content. */
export const STRIP_HEIGHT = 32;
/** How much of the view a tap scrolls by. The rest stays in sight, to keep the reader's place. */
const PAGE_SHARE = 0.7;

interface AreaProps extends Pick<ViewProps, 'onLayout'> {
  hasMore: boolean;
  onMore: () => void;
}

type ScrollerProps = Required<Pick<ScrollViewProps, 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>>;

/** The props of a `MoreBelow`, and of the scrolling view inside it. */
export function useMoreBelow(scrollTo: (offset: number, animated: boolean) => void): [AreaProps, ScrollerProps] {
  const isStill = useReducedMotion();
  const [hasMore, setHasMore] = useState(false);
  // The height is the whole area's, so that showing the strip does not change the answer.
  const measures = useRef({ height: Infinity, contentHeight: 0, offset: 0 });
  const measure = (change: Partial<typeof measures.current>): void => {
    const { height, contentHeight, offset } = Object.assign(measures.current, change);
    setHasMore(contentHeight - height - offset > MARGIN);
  };
  return [
    {
      hasMore,
      onLayout: ({ nativeEvent }) => measure({ height: nativeEvent.layout.height }),
      onMore: () => scrollTo(measures.current.offset + measures.current.height * PAGE_SHARE, !isStill),
    },
    {
      onContentSizeChange: (_, contentHeight) => measure({ contentHeight }),
      onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  ];
}

/**
 * Points down from below a scrolling view that has more, since a phone shows no scroll bar at rest.
 * Keyboards and screen readers have their own ways to scroll, and pass it by.
 */
export function MoreBelow({
  hasMore,
  onMore,
  children,
  ...rest
}: PropsWithChildren<AreaProps & Pick<ViewProps, 'style'>>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [wasTapped, setTapped] = useState(false);
  return (
    <View {...rest}>
      {/* At the end the content takes the strip's place, under a finger that may still be tapping. */}
      <Fresh of={wasTapped && !hasMore}>{children}</Fresh>
      {hasMore && (
        <Tappable
          testID="more-below"
          role="none"
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            setTapped(true);
            onMore();
          }}
          style={styles.strip}
        >
          <Icon name="chevron-down" color={colors.accent} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    minHeight: STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.faintRule,
  },
}));
