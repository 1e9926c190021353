import { memo, useContext, useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import type { CellRendererProps, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { CourseItem } from '../../utils/courseItem';
import { CurrentItemContext } from './CurrentItemContext';
import { ItemPage } from './ItemPage';

/** Scroll offsets are rounded to device pixels. */
const SETTLED_WITHIN = 2;

export interface PagerHandle {
  turnTo: (index: number) => void;
}

interface Props {
  ref: Ref<PagerHandle>;
  items: CourseItem[];
  /** Read once, when the pager mounts. */
  firstIndex: number;
  width: number;
  onSettle: (item: CourseItem) => void;
}

/** Keeps the pages on either side from screen readers and the keyboard. */
function PageCell({ item, style, children }: CellRendererProps<CourseItem>): ReactElement {
  const isHidden = useContext(CurrentItemContext) !== item;
  return (
    <View {...{ inert: isHidden }} aria-hidden={isHidden} style={[style, styles.cell]}>
      {children}
    </View>
  );
}

function Pager({ ref, items, firstIndex, width, onSettle }: Props): ReactElement {
  const list = useRef<FlatList<CourseItem>>(null);
  const [initialIndex] = useState(firstIndex);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const settleOn = (index: number): void => {
    const item = items[index];
    if (item) onSettle(item);
  };

  useImperativeHandle(ref, () => ({
    turnTo: (index) => {
      // Not animated, so that quick taps each count and each shows at once.
      list.current?.scrollToOffset({ offset: index * width, animated: false });
      settleOn(index);
    },
  }));

  // The web has no event for the end of a swipe, so the offset tells when a page has settled.
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const isStale = !isMounted.current || Math.abs(nativeEvent.layoutMeasurement.width - width) > SETTLED_WITHIN;
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (!isStale && Math.abs(nativeEvent.contentOffset.x - index * width) <= SETTLED_WITHIN) settleOn(index);
  };

  return (
    <FlatList
      ref={list}
      testID="item-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={({ itemId }) => itemId}
      renderItem={({ item }) => <ItemPage item={item} />}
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
  );
}

export const ItemPager = memo(Pager, (before, after) => before.items === after.items && before.width === after.width);

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // The web wraps each page in a box of its own, which does not stretch its child.
  cell: Platform.select({ web: { height: '100%' }, default: {} }),
});
