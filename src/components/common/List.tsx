import { useRef, type ReactElement, type RefObject } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { MoreBelow, useMoreBelow } from './MoreBelow';
import { useScrollingColumn } from './Screen';

type Props<Item> = FlatListProps<Item> & { ref?: RefObject<FlatList<Item> | null> };

/** A screen's body that is too long to draw at once. */
export function List<Item>({
  ref,
  contentContainerStyle,
  onScroll,
  onContentSizeChange,
  ...rest
}: Props<Item>): ReactElement {
  const ownRef = useRef<FlatList<Item>>(null);
  const list = ref ?? ownRef;
  const scrollingColumn = useScrollingColumn();
  const [area, watcher] = useMoreBelow((offset, animated) => list.current?.scrollToOffset({ offset, animated }));
  return (
    <MoreBelow {...area} style={styles.area}>
      <FlatList
        {...rest}
        {...watcher}
        ref={list}
        contentContainerStyle={[scrollingColumn, contentContainerStyle]}
        onScroll={(event) => {
          watcher.onScroll(event);
          onScroll?.(event);
        }}
        onContentSizeChange={(width, height) => {
          watcher.onContentSizeChange(width, height);
          onContentSizeChange?.(width, height);
        }}
      />
    </MoreBelow>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
