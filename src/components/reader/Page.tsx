import { useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { PageMap } from '../../utils/reader/pageMap';
import type { SetLine } from '../../utils/reader/typeset';
import { List } from '../common/List';
import { RoomContext } from '../common/maxScale';
import { KEYBOARD_SCROLLS } from '../common/Scroller';
import { UnmeasuredCell } from '../common/UnmeasuredCell';
import type { Guide } from './Guide';
import { gapAbove, Line, lineHeightFor } from './Line';
import { useSpread } from './Spread';
import { usePageScroll, type PageView } from './usePageScroll';

/** A page of no more lines is drawn whole in the end, for screen readers and so that all of its English is measured. */
const FEW_LINES = 150;
/** How many views' worth of lines are drawn. */
const WINDOW = { few: FEW_LINES, many: 5 };
/** A page that opens at its place draws one batch more before its first frame, so a batch is small. */
const LINES_AT_ONCE = 3;
/** That of a story's pictures. Whatever stands above a line is taken for as tall, until it has been measured. */
export const HEAD_HEIGHT = 80;
const UNMEASURED = { above: HEAD_HEIGHT, below: 0 };

/** A line, with any pictures or English that go with it. */
export interface Row extends SetLine {
  above?: ReactElement;
  below?: ReactElement;
}

interface Props extends PropsWithChildren {
  ref: Ref<PageView>;
  rows: Row[];
  size: number;
  /** About that of the view. */
  height: number;
  isCentered: boolean;
  guide: Guide;
  /** Each change of it brings the children into view. */
  endingStep?: number;
  onScrolledTo?: (place: number) => void;
}

type Side = 'above' | 'below';
/** Of what stands above and below the lines, by side and place. */
type Heights = Partial<Record<string, number>>;

function usePageMap(rows: Row[], heights: Heights, size: number): PageMap {
  // A hook, so that the compiler keeps the map while the page scrolls.
  'use memo';
  const heightOf = (row: Row, side: Side): number =>
    row[side] ? (heights[row[side].key + side] ?? UNMEASURED[side]) : 0;
  const mapped = rows.map((row) => ({
    place: row.place,
    above: gapAbove(row, size) + heightOf(row, 'above'),
    below: heightOf(row, 'below'),
  }));
  return new PageMap(mapped, lineHeightFor(size));
}

/** One scrolling page of any length, which draws only the lines near those that are seen. Its children end it. */
export function Page({ rows, size, isCentered, children, ...rest }: Props): ReactElement {
  const { textWidth } = useSpread();
  const [heights, setHeights] = useState<Heights>({});
  const map = usePageMap(rows, heights, size);
  const list = useRef<FlatList<Row>>(null);
  const scroll = usePageScroll({ ...rest, list, map, lastPlace: rows.at(-1)?.boxes.at(-1)?.place ?? 0 });

  const measured = (part: ReactElement | undefined, side: Side): ReactNode =>
    part && (
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser gives no size to a screen that is covered.
          if (layout.width === 0) return;
          const name = part.key + side;
          setHeights((old) =>
            (old[name] ?? UNMEASURED[side]) === layout.height ? old : { ...old, [name]: layout.height },
          );
        }}
      >
        {part}
      </View>
    );
  return (
    <RoomContext value={textWidth}>
      <List
        {...KEYBOARD_SCROLLS}
        {...scroll}
        testID="text-page"
        ref={list}
        data={rows}
        getItemLayout={(_, index) => map.rows[index] ?? { index, offset: map.height, length: 0 }}
        CellRendererComponent={UnmeasuredCell}
        maxToRenderPerBatch={LINES_AT_ONCE}
        windowSize={WINDOW[rows.length <= FEW_LINES ? 'few' : 'many']}
        contentContainerStyle={[styles.content, isCentered && styles.centered, { width: textWidth }]}
        renderItem={({ item }) => (
          <>
            {measured(item.above, 'above')}
            <Line line={item} size={size} guide={rest.guide} isCentered={isCentered} />
            {measured(item.below, 'below')}
          </>
        )}
        ListFooterComponent={<>{children}</>}
      />
    </RoomContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
