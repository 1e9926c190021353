import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { View } from '../../services/elements';
import { measuringProps } from '../../services/elements/scrollMeasures';
import { MoreBelow, useMoreBelow } from './MoreBelow';
import { SCROLL_AREA } from './Screen';

type Props<Item> = Omit<FlatListProps<Item>, 'onLayout'> & { ref?: Ref<FlatList<Item>> };

/** A screen's body that is too long to draw at once. */
export function List<Item>({ onScroll, onContentSizeChange, ...rest }: Props<Item>): ReactElement {
  const [hasMore, onMeasure] = useMoreBelow();
  const watcher = measuringProps(onMeasure);
  return (
    <View style={SCROLL_AREA}>
      <FlatList
        {...rest}
        {...watcher}
        onScroll={(event) => {
          watcher.onScroll(event);
          onScroll?.(event);
        }}
        onContentSizeChange={(width, height) => {
          watcher.onContentSizeChange(width, height);
          onContentSizeChange?.(width, height);
        }}
      />
      {hasMore && <MoreBelow />}
    </View>
  );
}
