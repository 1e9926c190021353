import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { afterPaint } from '../../services/platform/afterPaint';
import { PageMap } from '../../utils/reader/pageMap';
import type { SetLine } from '../../utils/reader/typeset';
import { RoomContext } from '../common/maxScale';
import { MoreBelow, useMoreBelow } from '../common/MoreBelow';
import { KEYBOARD_SCROLLS } from '../common/Scroller';
import type { Guide } from './Guide';
import { lineHeightFor, Lines } from './Lines';
import { useSpread } from './Spread';
import { usePageScroll } from './usePageScroll';

/** The first frame draws only what is seen. Each later one reaches this much further, in dp, up to a limit. */
const REACH = { step: 300, most: 1200 };
/** A page of no more lines than this is drawn whole in the end. */
const FEW_LINES = 100;

export interface SetPassage {
  lines: SetLine[];
  /** Empty room before it, in dp. */
  gap: number;
  above?: ReactNode;
  below?: ReactNode;
}

interface Props extends PropsWithChildren {
  passages: SetPassage[];
  size: number;
  isCentered: boolean;
  guide: Guide;
  endingStep: number;
  onScrolledTo: (place: number) => void;
}

function useReach(most: number): number {
  const [reach, setReach] = useState(0);
  useEffect(() => (reach < most ? afterPaint(() => setReach(reach + REACH.step)) : undefined), [reach, most]);
  return reach;
}

/** One scrolling page of any length, which draws only the lines near those that are seen. Its children end it. */
export function Page({ passages, size, isCentered, guide, endingStep, onScrolledTo, children }: Props): ReactElement {
  const { textWidth, textHeight } = useSpread();
  const lineHeight = lineHeightFor(size);
  const [heights, setHeights] = useState<Partial<Record<string, number>>>({});
  const heightOf = (name: string, content: ReactNode): number => (content ? (heights[name] ?? 0) : 0);
  const map = new PageMap(
    passages.map(({ lines, gap, above, below }, index) => ({
      lines,
      above: gap + heightOf(`above ${index}`, above),
      below: heightOf(`below ${index}`, below),
    })),
    lineHeight,
  );
  const lineCount = passages.reduce((count, { lines }) => count + lines.length, 0);
  const reach = useReach(lineCount <= FEW_LINES ? map.height : REACH.most);

  const view = useRef<ScrollView>(null);
  const [area, watcher] = useMoreBelow((y, animated) => view.current?.scrollTo({ y, animated }));
  const scroll = usePageScroll({ view, map, guide, height: textHeight, endingStep, onScrolledTo });

  const measure = (name: string, { width, height }: LayoutRectangle): void => {
    // A browser gives no size to a screen that is covered.
    if (width > 0) setHeights((old) => ({ ...old, [name]: height }));
  };
  const measured = (name: string, content: ReactNode): ReactNode =>
    content ? <View onLayout={({ nativeEvent }) => measure(name, nativeEvent.layout)}>{content}</View> : null;
  return (
    <MoreBelow {...area} style={styles.area}>
      <ScrollView
        {...KEYBOARD_SCROLLS}
        {...watcher}
        testID="text-page"
        ref={view}
        contentOffset={scroll.contentOffset}
        contentContainerStyle={[styles.content, { width: textWidth }]}
        onLayout={scroll.onLayout}
        onScroll={(event) => {
          watcher.onScroll(event);
          scroll.onScroll(event);
        }}
        onContentSizeChange={(width, height) => {
          watcher.onContentSizeChange(width, height);
          scroll.onContentHeight(height);
        }}
      >
        <RoomContext value={textWidth}>
          {passages.map(({ lines, gap, above, below }, index) => (
            <View key={index} style={{ paddingTop: gap }}>
              {measured(`above ${index}`, above)}
              <Lines
                lines={lines}
                from={map.linesAbove(index, scroll.offset - lineHeight - reach)}
                to={map.linesAbove(index, scroll.offset + textHeight + reach)}
                size={size}
                guide={guide}
                isCentered={isCentered}
              />
              {measured(`below ${index}`, below)}
            </View>
          ))}
          {children}
        </RoomContext>
      </ScrollView>
    </MoreBelow>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { alignSelf: 'center' },
});
