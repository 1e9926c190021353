import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { Ref, RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from '../../providers/ThemeProvider';
import type { PageWord } from '../../utils/reader/boxes';
import { PAGE_END, PAGE_TOP, type Anchor, type PageMap } from '../../utils/reader/pageMap';
import type { Guide } from './Guide';

export interface PageView {
  /** Where the learner is: at the lit word if it is in view, else past an end that they have reached, else at the top line. */
  place: () => number;
}

interface Options<Row> {
  ref: Ref<PageView>;
  list: RefObject<FlatList<Row> | null>;
  map: PageMap;
  /** The words of a question stand after it. */
  lastPlace: number;
  guide: Guide;
  height: number;
  endingStep?: number;
  onScrolledTo?: (place: number) => void;
}

/** In lines: what a word needs between its top and the view's foot, to be seen whole above the strip that scrolls. */
const CLEARANCE = 2;

/** At the lit word, with a line above to read into it from, unless the word can be seen from the top. */
function opening({ state }: Guide, map: PageMap, height: number): Anchor {
  const place = state.word?.place ?? PAGE_TOP;
  return map.topOf(place) > height / 3 ? { place, inset: -map.lineHeight } : map.anchorAt(0);
}

/** Opens a page at the lit word, follows that word while it is read aloud, and holds the place through a new layout. */
export function usePageScroll<Row>(options: Options<Row>): Partial<FlatListProps<Row>> {
  const { ref, list, map, lastPlace, guide, height, endingStep = 0, onScrolledTo } = options;
  const { lineHeight } = map;
  const isStill = useReducedMotion();
  const [start] = useState(() => {
    const anchor = opening(guide, map, height);
    const y = map.offsetOf(anchor);
    // A list draws no more than its first rows until it has scrolled, and a short page can't scroll that far.
    const index = map.rowAt(Math.min(y, map.height - height));
    // That scroll must be a real one. iOS reports none for the opening offset, so `restore` is left a point to go.
    const contentOffset = { x: 0, y: Math.max(0, y - 1) };
    return { anchor, index, count: map.rowAt(y + height) - index + 1, contentOffset };
  });
  // While it has a first row, a browser's list stays blank after a jump to the very top.
  const [firstRow, setFirstRow] = useState(start.index);
  const now = useRef({ anchor: start.anchor, y: start.contentOffset.y, height, contentHeight: 0, endingStep });
  const lastHeard = useRef<PageWord>(undefined);

  const depthOf = (place: number): number => map.topOf(place) - now.current.y;
  const isInView = (word: PageWord | undefined, clearance = 0.5): word is PageWord => {
    const depth = word && word.place <= lastPlace ? depthOf(word.place) : Infinity;
    return depth >= -lineHeight / 2 && depth + clearance * lineHeight <= now.current.height;
  };
  const place = (): number => {
    const { word, endedAt } = guide.state;
    if (isInView(word)) return word.place;
    const isHeardOut = endedAt && endedAt.place <= lastPlace && depthOf(endedAt.place) < now.current.height;
    const isAtEnding = endingStep > 0 && depthOf(PAGE_END) < now.current.height / 2;
    return isHeardOut || isAtEnding ? PAGE_END : map.placeBelow(now.current.y - lineHeight / 2);
  };
  useImperativeHandle(ref, () => ({ place }));

  const holdPlace = (): void => {
    const { word } = guide.state;
    now.current.anchor = map.anchorAt(now.current.y, isInView(word) ? word.place : undefined);
  };
  const restore = (): void => {
    if (now.current.anchor.place === PAGE_TOP) return;
    list.current?.scrollToOffset({ offset: map.offsetOf(now.current.anchor), animated: false });
  };
  const onNewLayout = useEffectEvent(() => {
    const { anchor } = now.current;
    if (now.current.endingStep !== endingStep)
      Object.assign(now.current, { endingStep, anchor: map.anchorAt(map.height, PAGE_END) });
    else if (anchor.place === guide.state.word?.place)
      now.current.anchor = { ...anchor, inset: Math.min(0, Math.max(anchor.inset, CLEARANCE * lineHeight - height)) };
    restore();
  });
  useLayoutEffect(() => onNewLayout(), [map.height, height, endingStep]);

  const onGuideMoved = useEffectEvent(() => {
    const { word, isListening } = guide.state;
    const before = lastHeard.current;
    lastHeard.current = isListening ? word : undefined;
    holdPlace();
    if (!isListening || !word || word.place > lastPlace) return;
    // The learner has scrolled away, and the page waits for the lit word to come into view again.
    if (before && !isInView(before, 0)) return;
    const offset = Math.max(0, map.topOf(word.place) - Math.min(lineHeight, now.current.height / 4));
    if (!isInView(word, 1.5)) list.current?.scrollToOffset({ offset, animated: !isStill });
  });
  useEffect(() => guide.subscribe(() => onGuideMoved()), [guide]);

  return {
    initialScrollIndex: firstRow,
    initialNumToRender: start.count,
    contentOffset: start.contentOffset,
    onLayout: ({ nativeEvent }) => (now.current.height = nativeEvent.layout.height),
    onContentSizeChange: (_, contentHeight) => {
      now.current.contentHeight = contentHeight;
      // A phone may have scrolled before its content had this height.
      restore();
    },
    onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
      now.current.y = contentOffset.y;
      if (contentOffset.y <= 0) setFirstRow(0);
      // The view also scrolls by itself when its content changes, before `map` knows of it.
      if (Math.abs(contentSize.height - now.current.contentHeight) > 2) return;
      holdPlace();
      if (!guide.state.isListening) onScrolledTo?.(place());
    },
  };
}
