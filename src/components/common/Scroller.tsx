import { useRef, type ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { MoreBelow, useMoreBelow } from './MoreBelow';

/** In a browser, a scrolling area takes the keyboard's focus so that it can be scrolled without a mouse. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** Scrolls up and down, and shows when there is more. `style` is that of the whole area. */
export function Scroller({ style, ...rest }: ScrollViewProps): ReactElement {
  const view = useRef<ScrollView>(null);
  const [area, watcher] = useMoreBelow((y, animated) => view.current?.scrollTo({ y, animated }));
  return (
    <MoreBelow {...area} style={style}>
      <ScrollView {...KEYBOARD_SCROLLS} {...rest} {...watcher} ref={view} />
    </MoreBelow>
  );
}
