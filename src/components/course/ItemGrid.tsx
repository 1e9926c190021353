import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fresh } from '../../providers/TapGuard';
import { SPACE, TARGET, TYPE } from '../../providers/theme';
import { getItem, itemsByType } from '../../services/catalogue/catalogue';
import { ITEM_TYPES, type ItemType } from '../../utils/course/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { gridRows, type GridRow } from '../../utils/course/gridRows';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HEBREW_LINE_HEIGHT } from '../common/HebrewText';
import { List } from '../common/List';
import { MaxScaleContext } from '../common/maxScale';
import { column, Footer, FOOTER_HEIGHT, HEADER_HEIGHT } from '../common/Screen';
import { UnmeasuredCell } from '../common/UnmeasuredCell';
import { columnsFor, useLayout, type Layout } from '../common/useLayout';
import { ItemCell, type CellSize } from './ItemCell';
import { LearnedProgress, PROGRESS_HEIGHT } from './LearnedProgress';
import { LetterPicker } from './LetterPicker';

const CELLS: Record<ItemType, { minWidth: number; glyphSize: number }> = {
  letter: { minWidth: 76, glyphSize: 46 },
  finalForm: { minWidth: 104, glyphSize: 64 },
  vowel: { minWidth: 104, glyphSize: 60 },
  syllable: { minWidth: 76, glyphSize: 46 },
  word: { minWidth: 136, glyphSize: 42 },
};
const TABLET_SCALE = 1.45;
/** Any larger, and one cell would be taller than a small phone's list. */
const maxCellScale = ({ isSidewaysPhone }: Layout): number => (isSidewaysPhone ? 1.3 : 2);
const HEADING_HEIGHT = 44;
/** The progress above the grid stays put, and its headings have a set height. */
const BAR_SCALE = 1.3;

/** A deck of mixed items takes the cell of its widest kind. */
function measureCells(layout: Layout, items: CourseItem[]): CellSize & { columns: number } {
  const cell = CELLS[ITEM_TYPES.findLast((type) => items.some(({ itemType }) => itemType === type)) ?? 'letter'];
  const scale = layout.isTablet ? TABLET_SCALE : 1;
  const fontScale = Math.min(layout.fontScale, maxCellScale(layout));
  const { count, width } = columnsFor({ ...layout, fontScale }, cell.minWidth * scale);
  const glyphSize = Math.round(cell.glyphSize * scale * Math.max(1, fontScale));
  const minHeight = Math.ceil(glyphSize * HEBREW_LINE_HEIGHT + TYPE.caption.lineHeight * fontScale) + SPACE.m;
  return { columns: count, width, minHeight, glyphSize };
}

/** Where each row starts, and then where the last one ends. */
function rowOffsets(rows: GridRow[], cellHeight: number): number[] {
  const offsets = [0];
  let offset = 0;
  for (const { headingId } of rows) offsets.push((offset += cellHeight + SPACE.s + (headingId ? HEADING_HEIGHT : 0)));
  return offsets;
}

function Heading({ letterId }: { letterId: string }): ReactElement {
  const { hebrew, label } = getItem(letterId);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" maxScale={BAR_SCALE}>{`${hebrew}  ${label}`}</AppText>
    </View>
  );
}

interface Props {
  items: CourseItem[];
  onOpen: (item: CourseItem) => void;
  /** Marked, and scrolled into view. */
  current?: CourseItem;
  footer?: ReactNode;
}

export function ItemGrid({ items, onOpen, current, footer }: Props): ReactElement {
  const layout = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<GridRow>>(null);
  const [hasScrolled, setScrolled] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const isGrouped = items === itemsByType.syllable;
  const size = measureCells(layout, items);
  const rows = gridRows(items, size.columns, isGrouped);
  const offsets = rowOffsets(rows, size.minHeight);
  const offsetOf = (row: number): number => offsets[row] ?? Infinity;

  const barHeight = isGrouped ? TARGET + SPACE.m : PROGRESS_HEIGHT;
  const room = layout.height - top - bottom - HEADER_HEIGHT - barHeight - (footer ? FOOTER_HEIGHT : 0);
  const visibleRows = Math.ceil(room / (size.minHeight + SPACE.s));
  const currentRow = rows.findIndex((row) => current && row.items.includes(current));
  // Near the top, the current row is in view already.
  const isNearTop = currentRow < 1 || offsetOf(currentRow + 2) < room;
  // The row above is shown too if there is room, and at the end as many as fit.
  const roomyRow = offsetOf(currentRow + 2) - offsetOf(currentRow - 1) < room ? currentRow - 1 : currentRow;
  const lastFirstRow = offsets.findIndex((offset) => offsetOf(rows.length) - offset < room);
  const firstRow = isNearTop ? 0 : Math.min(roomyRow, lastFirstRow);
  // A list draws the rows above its initial one only after a scroll, which never comes if they all fit.
  const mayFit = rows.length <= visibleRows;
  const scrollToRow = (index: number): void => list.current?.scrollToIndex({ index, animated: false });

  return (
    <>
      <MaxScaleContext value={BAR_SCALE}>
        <View style={styles.bar}>
          <View style={styles.progress}>
            <LearnedProgress items={items} />
          </View>
          {isGrouped && (
            <Button
              testID="letter-picker"
              icon={isPicking ? 'close' : 'chevron-down'}
              label="Letter"
              aria-label="Go to a letter"
              aria-expanded={isPicking}
              onPress={() => setPicking(!isPicking)}
            />
          )}
        </View>
      </MaxScaleContext>
      <Fresh of={isPicking}>
        {isPicking && (
          <LetterPicker
            onPick={(letterId) => {
              scrollToRow(rows.findIndex(({ headingId }) => headingId === letterId));
              setPicking(false);
            }}
          />
        )}
        <MaxScaleContext value={maxCellScale(layout)}>
          <List
            ref={list}
            testID="item-grid"
            data={rows}
            initialNumToRender={firstRow > 0 ? visibleRows : offsets.filter((offset) => offset < room).length}
            CellRendererComponent={UnmeasuredCell}
            maxToRenderPerBatch={3}
            windowSize={3}
            // While this is set, the web's list draws no more rows at the very top.
            initialScrollIndex={hasScrolled || mayFit ? 0 : firstRow}
            onContentSizeChange={mayFit && firstRow > 0 ? () => scrollToRow(firstRow) : undefined}
            onScroll={firstRow > 0 ? () => setScrolled(true) : undefined}
            getItemLayout={(_, index) => ({
              index,
              length: offsetOf(index + 1) - offsetOf(index),
              offset: offsetOf(index),
            })}
            contentContainerStyle={styles.grid}
            renderItem={({ item: row }) => (
              <>
                {row.headingId !== undefined && <Heading letterId={row.headingId} />}
                <View style={styles.row}>
                  {row.items.map((item) => (
                    <ItemCell key={item.itemId} item={item} size={size} isCurrent={item === current} onOpen={onOpen} />
                  ))}
                </View>
              </>
            )}
          />
        </MaxScaleContext>
      </Fresh>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, flexDirection: 'row', alignItems: 'center', gap: SPACE.l, paddingBottom: SPACE.m },
  progress: { flex: 1 },
  grid: { paddingBottom: SPACE.s },
  heading: { height: HEADING_HEIGHT, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACE.s, marginBottom: SPACE.s },
});
