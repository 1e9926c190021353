import {
  createContext,
  memo,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ReactElement, Ref } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import type { CellRendererProps, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { afterPaint } from '../../services/afterPaint';
import type { CourseItem } from '../../utils/courseItem';
import { useIsCurrent } from './currentItem';
import { ItemPage } from './ItemPage';

/** Scroll offsets are rounded to device pixels. */
const SETTLED_WITHIN = 2;

export interface PagerHandle {
  /** Shows a page at once. Returns false, and stays put, if the list has not drawn that page yet. */
  showIfDrawn: (item: CourseItem) => boolean;
}

interface Props {
  ref: Ref<PagerHandle>;
  items: CourseItem[];
  /** Read once, when the pager mounts. */
  firstIndex: number;
  width: number;
  onSettle: (item: CourseItem) => void;
}

const DrawnPagesContext = createContext(new Set<CourseItem>());

function PageCell({ item, style, children }: CellRendererProps<CourseItem>): ReactElement {
  const drawn = useContext(DrawnPagesContext);
  useLayoutEffect(() => {
    drawn.add(item);
    return () => void drawn.delete(item);
  }, [drawn, item]);

  // Keeps the pages on either side from screen readers and the keyboard. It restyles the whole page, so it waits a frame.
  const isAside = !useIsCurrent(item);
  const [isHidden, setHidden] = useState(isAside);
  useEffect(() => afterPaint(() => setHidden(isAside)), [isAside]);
  return useMemo(
    () => (
      <View {...{ inert: isHidden }} aria-hidden={isHidden} style={[style, styles.cell]}>
        {children}
      </View>
    ),
    [children, isHidden, style],
  );
}

const renderPage = ({ item }: { item: CourseItem }): ReactElement => <ItemPage item={item} />;

function Pager({ ref, items, firstIndex, width, onSettle }: Props): ReactElement {
  const list = useRef<FlatList<CourseItem>>(null);
  const [initialIndex] = useState(firstIndex);
  const [drawn] = useState(() => new Set<CourseItem>());

  // The list's own first scroll comes a frame or two late on the web, which shows as a blink.
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: initialIndex * width, animated: false }),
    [initialIndex, width],
  );

  useImperativeHandle(ref, () => ({
    showIfDrawn: (item) => {
      // Not animated, so that quick taps each count and each shows at once.
      if (drawn.has(item)) list.current?.scrollToOffset({ offset: items.indexOf(item) * width, animated: false });
      return drawn.has(item);
    },
  }));

  // The web has no event for the end of a swipe, so the offset tells when a page has settled.
  const onScroll = ({
    nativeEvent: { contentOffset, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const index = Math.round(contentOffset.x / width);
    const item = items[index];
    // An event can outlive its list, or come from the middle of a rotation.
    const isStale = !item || drawn.size === 0 || Math.abs(layoutMeasurement.width - width) > SETTLED_WITHIN;
    if (!isStale && Math.abs(contentOffset.x - index * width) <= SETTLED_WITHIN) onSettle(item);
  };

  return (
    <DrawnPagesContext value={drawn}>
      <FlatList
        ref={list}
        testID="item-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={({ itemId }) => itemId}
        renderItem={renderPage}
        CellRendererComponent={PageCell}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        onScroll={onScroll}
        scrollEventThrottle={16}
        style={styles.pager}
      />
    </DrawnPagesContext>
  );
}

export const ItemPager = memo(Pager, (before, after) => before.items === after.items && before.width === after.width);

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // The web wraps each page in a box of its own, which does not stretch its child.
  cell: Platform.select({ web: { height: '100%' }, default: {} }),
});
