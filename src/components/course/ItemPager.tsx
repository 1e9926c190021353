import {
  createContext,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { CourseItem } from '../../utils/course/courseItem';
import { UnmeasuredCell } from '../common/UnmeasuredCell';
import { useLayout } from '../common/useLayout';
import { IsAsideContext } from './asideContext';
import { ItemPage } from './ItemPage';
import { paging } from './paging';
import { useScrollIndex } from './useScrollIndex';

/** Sizes are rounded to device pixels. */
const ROUNDING = 2;
/** How long a fling may take over its last pixels. */
const FLING_TAIL_MS = 250;

/** Carries the current item past the list, so that a turn redraws two pages' edges and not the list. */
const CurrentContext = createContext<CourseItem | undefined>(undefined);

interface PageProps {
  item: CourseItem;
  width: number;
  /** Returns what to call when the list drops the page again. */
  onDrawn: (item: CourseItem) => () => void;
  ending: ReactNode;
}

function Page({ item, width, onDrawn, ending }: PageProps): ReactElement {
  const isAside = useContext(CurrentContext) !== item;
  useLayoutEffect(() => onDrawn(item), [item, onDrawn]);

  // The list adds a neighbour in the very frame that a tap waits for.
  const isFilled = useDeferredValue(true, !isAside);
  return (
    // Keeps the pages on either side from screen readers, and from a browser's keyboard.
    <View {...{ inert: isAside }} aria-hidden={isAside} collapsable={false} style={{ width }}>
      <IsAsideContext value={isAside}>
        {(isFilled || !isAside) && <ItemPage item={item} ending={ending} />}
      </IsAsideContext>
    </View>
  );
}

interface Props {
  items: CourseItem[];
  current: CourseItem;
  /** Called as soon as another page fills most of the screen. */
  onTurn: (item: CourseItem) => void;
  /** Shown on the last page. */
  ending: ReactNode;
}

function Pages({
  items,
  current,
  onTurn,
  ending,
  width,
  onJump,
}: Props & { width: number; onJump: () => void }): ReactElement {
  const list = useRef<FlatList<CourseItem>>(null);
  const drawn = useRef(new Set<CourseItem>());
  const movesUntil = useRef(0);
  const index = items.indexOf(current);
  const [initialIndex] = useState(index);

  // The list's own first scroll comes a frame or two late on the web, which shows as a blink.
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: initialIndex * width, animated: false }),
    [initialIndex, width],
  );

  const scrolledTo = useScrollIndex({
    index,
    show: (page) => {
      // Chromium's fling would take the list back to the page that it was heading for.
      if (!drawn.current.has(current) || Date.now() < movesUntil.current) onJump();
      // Not animated, so that quick taps each count and each shows at once.
      else list.current?.scrollToOffset({ offset: page * width, animated: false });
    },
    onTurn: (page) => items[page] && onTurn(items[page]),
  });

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    // An event can outlive its list, or come from the middle of a rotation.
    const isStale = drawn.current.size === 0 || Math.abs(nativeEvent.layoutMeasurement.width - width) > ROUNDING;
    if (isStale || !items[page]) return;
    const isBetweenPages = Math.abs(nativeEvent.contentOffset.x - page * width) > ROUNDING;
    movesUntil.current = isBetweenPages ? Infinity : Math.min(movesUntil.current, Date.now() + FLING_TAIL_MS);
    scrolledTo(page);
  };

  const onDrawn = (item: CourseItem): (() => void) => {
    drawn.current.add(item);
    return () => void drawn.current.delete(item);
  };

  return (
    <CurrentContext value={current}>
      <FlatList
        ref={list}
        testID="item-pager"
        horizontal
        {...paging(items.length, width)}
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={({ itemId }) => itemId}
        renderItem={({ item }) => (
          <Page item={item} width={width} onDrawn={onDrawn} ending={item === items.at(-1) && ending} />
        )}
        CellRendererComponent={UnmeasuredCell}
        getItemLayout={(_, page) => ({ index: page, length: width, offset: width * page })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        onScroll={onScroll}
        scrollEventThrottle={16}
      />
    </CurrentContext>
  );
}

/** Turns through `items`, and shows whichever is `current`. */
export function ItemPager(props: Props): ReactElement {
  const { width } = useLayout();
  const [jumps, setJumps] = useState(0);
  // The list starts afresh on the current page when it can't scroll there, and when a new width loses its place.
  return <Pages {...props} key={`${width} ${jumps}`} width={width} onJump={() => setJumps((count) => count + 1)} />;
}
