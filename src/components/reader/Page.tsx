import {
  startTransition,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  above?: ReactElement;
  below?: ReactElement;
}

interface Props extends PropsWithChildren {
  passages: SetPassage[];
  size: number;
  isCentered: boolean;
  guide: Guide;
  endingStep: number;
  onScrolledTo: (place: number) => void;
}

/** Of what stands above and below each passage, by side and index. */
type Heights = Partial<Record<string, number>>;
type Side = 'above' | 'below';

interface PassageProps extends Pick<Props, 'size' | 'isCentered' | 'guide'> {
  passage: SetPassage;
  index: number;
  from: number;
  to: number;
  onMeasure: (name: string, height: number) => void;
}

function PassageView({ passage, index, from, to, size, guide, isCentered, onMeasure }: PassageProps): ReactElement {
  const measured = (side: Side): ReactNode =>
    passage[side] && (
      // A browser gives no size to a screen that is covered.
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onMeasure(side + index, layout.height)}>
        {passage[side]}
      </View>
    );
  return (
    <View style={{ paddingTop: passage.gap }}>
      {measured('above')}
      <Lines lines={passage.lines} from={from} to={to} size={size} guide={guide} isCentered={isCentered} />
      {measured('below')}
    </View>
  );
}

function usePageMap(passages: SetPassage[], heights: Heights, lineHeight: number): PageMap {
  // A hook, so that the compiler keeps the map while the page scrolls.
  'use memo';
  const mapped = passages.map((passage, index) => {
    const heightOf = (side: Side): number => (passage[side] ? (heights[side + index] ?? 0) : 0);
    return { lines: passage.lines, above: passage.gap + heightOf('above'), below: heightOf('below') };
  });
  return new PageMap(mapped, lineHeight);
}

function useReach(most: number): number {
  const [reach, setReach] = useState(0);
  useEffect(() => {
    if (reach < most) startTransition(() => setReach(reach + REACH.step));
  }, [reach, most]);
  return reach;
}

/** One scrolling page of any length, which draws only the lines near those that are seen. Its children end it. */
export function Page({ passages, size, isCentered, guide, endingStep, onScrolledTo, children }: Props): ReactElement {
  const { textWidth, textHeight } = useSpread();
  const lineHeight = lineHeightFor(size);
  const [heights, setHeights] = useState<Heights>({});
  const map = usePageMap(passages, heights, lineHeight);
  const lineCount = passages.reduce((count, { lines }) => count + lines.length, 0);
  const reach = useReach(lineCount <= FEW_LINES ? map.height : REACH.most);

  const view = useRef<ScrollView>(null);
  const [area, watcher] = useMoreBelow((y, animated) => view.current?.scrollTo({ y, animated }));
  const scroll = usePageScroll({ view, map, guide, height: textHeight, endingStep, onScrolledTo });

  const measure = (name: string, height: number): void => setHeights((old) => ({ ...old, [name]: height }));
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
          {passages.map((passage, index) => (
            <PassageView
              key={index}
              passage={passage}
              index={index}
              from={map.linesAbove(index, scroll.offset - lineHeight - reach)}
              to={map.linesAbove(index, scroll.offset + textHeight + reach)}
              size={size}
              guide={guide}
              isCentered={isCentered}
              onMeasure={measure}
            />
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
