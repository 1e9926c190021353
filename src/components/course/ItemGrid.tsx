import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../providers/theme';
import type { ItemType } from '../../utils/course';
import type { CourseItem } from '../../utils/courseItem';
import { HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { column } from '../common/Screen';
import { columnsFor, useLayout } from '../common/useLayout';
import { ItemCell } from './ItemCell';
import { LearnedProgress } from './LearnedProgress';

const CELLS: Record<ItemType, { minWidth: number; glyphSize: number }> = {
  letter: { minWidth: 76, glyphSize: 46 },
  finalForm: { minWidth: 104, glyphSize: 64 },
  vowel: { minWidth: 104, glyphSize: 60 },
  syllable: { minWidth: 76, glyphSize: 46 },
  word: { minWidth: 136, glyphSize: 42 },
};
const TABLET_SCALE = 1.45;

interface Props {
  items: CourseItem[];
  onOpen: (item: CourseItem) => void;
  /** Marked, and scrolled into view. */
  current?: CourseItem;
}

export function ItemGrid({ items, onOpen, current }: Props): ReactElement {
  const layout = useLayout();
  const list = useRef<FlatList<CourseItem[]>>(null);
  const [hasScrolled, setScrolled] = useState(false);
  const cell = CELLS[items[0]?.itemType ?? 'letter'];
  const scale = layout.isTablet ? TABLET_SCALE : 1;
  const { count, width } = columnsFor(layout, cell.minWidth * scale);
  const glyphSize = Math.round(cell.glyphSize * scale * Math.max(1, layout.fontScale));
  const cellHeight = Math.ceil(glyphSize * HEBREW_LINE_HEIGHT + TYPE.caption.lineHeight * layout.fontScale) + SPACE.m;
  const rowHeight = cellHeight + SPACE.s;

  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(items.length / count) }, (_, row) => items.slice(row * count, (row + 1) * count)),
    [items, count],
  );
  const visibleRows = Math.floor(layout.height / rowHeight);
  // Near the top, the current row is in view already.
  const currentRow = current ? Math.floor(items.indexOf(current) / count) : 0;
  const firstRow =
    currentRow < visibleRows - 2 ? 0 : Math.max(0, Math.min(currentRow - 1, rows.length - visibleRows + 1));
  // A list draws the rows above its initial one only after a scroll, which never comes if they all fit.
  const mayFit = rows.length <= visibleRows;
  const scrollToFirstRow = (): void => list.current?.scrollToIndex({ index: firstRow, animated: false });

  return (
    <>
      <View style={styles.progress}>
        <LearnedProgress items={items} />
      </View>
      <FlatList
        ref={list}
        data={rows}
        initialNumToRender={visibleRows}
        maxToRenderPerBatch={3}
        windowSize={5}
        // While this is set, the web's list draws no more rows at the very top.
        initialScrollIndex={hasScrolled || mayFit ? 0 : firstRow}
        onContentSizeChange={mayFit && firstRow > 0 ? scrollToFirstRow : undefined}
        onScroll={firstRow > 0 ? () => setScrolled(true) : undefined}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
        contentContainerStyle={styles.grid}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((item) => (
              <ItemCell
                key={item.itemId}
                item={item}
                width={width}
                minHeight={cellHeight}
                glyphSize={glyphSize}
                isCurrent={item === current}
                onOpen={onOpen}
              />
            ))}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { ...column, paddingBottom: SPACE.m },
  grid: { ...column, paddingBottom: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s, marginBottom: SPACE.s },
});
