import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { PAGE_END, PAGE_TOP, type Anchor, type PageMap } from '../../utils/reader/pageMap';
import type { Guide } from './Guide';

interface Options {
  view: RefObject<ScrollView | null>;
  map: PageMap;
  guide: Guide;
  /** About the view's height, until it has been measured. */
  height: number;
  /** Each change of it brings what follows the text into view. */
  endingStep: number;
  /** With the place of the lit word if it is in view, and otherwise of the top line. */
  onScrolledTo: (place: number) => void;
}

export interface PageScroll extends Required<Pick<ScrollViewProps, 'contentOffset' | 'onLayout' | 'onScroll'>> {
  /** How far it has scrolled, to the nearest line. */
  offset: number;
  onContentHeight: (height: number) => void;
}

/** With a line above it, to read into it from. */
function anchorFor(place: number, map: PageMap, height: number): Anchor {
  return map.topOf(place) > height / 3 ? { place, inset: -map.lineHeight } : { place: PAGE_TOP, inset: 0 };
}

/** Opens a page at the lit word, follows that word while it is read aloud, and holds the place through a new layout. */
export function usePageScroll({ view, map, guide, height, endingStep, onScrolledTo }: Options): PageScroll {
  const isStill = useReducedMotion();
  const [start] = useState(() => {
    const anchor = anchorFor(guide.state.word?.place ?? PAGE_TOP, map, height);
    return { anchor, contentOffset: { x: 0, y: map.offsetOf(anchor) } };
  });
  const [offset, setOffset] = useState(start.contentOffset.y);
  const now = useRef({ anchor: start.anchor, y: start.contentOffset.y, height, contentHeight: 0, endingStep });

  const isInView = (place: number, margin: number): boolean => {
    const top = map.topOf(place) - now.current.y;
    return top >= -map.lineHeight / 2 && top + margin <= now.current.height;
  };

  const restore = (): void => {
    const y = map.offsetOf(now.current.anchor);
    view.current?.scrollTo({ y, animated: false });
    setOffset(y);
  };
  const onNewLayout = useEffectEvent(() => {
    if (now.current.endingStep !== endingStep)
      Object.assign(now.current, { endingStep, anchor: { place: PAGE_END, inset: 0 } });
    if (now.current.anchor.place !== PAGE_TOP) restore();
  });
  useLayoutEffect(() => onNewLayout(), [map.height, endingStep]);

  const follow = useEffectEvent(() => {
    const { word, isListening } = guide.state;
    if (!isListening || !word || isInView(word.place, 1.5 * map.lineHeight)) return;
    const above = Math.min(map.lineHeight, now.current.height / 4);
    view.current?.scrollTo({ y: Math.max(0, map.topOf(word.place) - above), animated: !isStill });
  });
  useEffect(() => guide.subscribe(() => follow()), [guide]);

  return {
    offset,
    contentOffset: start.contentOffset,
    onLayout: ({ nativeEvent }) => (now.current.height = nativeEvent.layout.height),
    onContentHeight: (contentHeight) => {
      now.current.contentHeight = contentHeight;
      // A phone may have scrolled before its content had this height.
      if (now.current.anchor.place !== PAGE_TOP) restore();
    },
    onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
      const { y } = contentOffset;
      now.current.y = y;
      setOffset(Math.round(y / map.lineHeight) * map.lineHeight);
      // The view also scrolls by itself when its content changes, before `map` knows of it.
      if (Math.abs(contentSize.height - now.current.contentHeight) > 2) return;
      now.current.anchor = map.anchorAt(y);
      const { word, isListening } = guide.state;
      const half = map.lineHeight / 2;
      if (!isListening) onScrolledTo(word && isInView(word.place, half) ? word.place : map.placeBelow(y - half));
    },
  };
}
