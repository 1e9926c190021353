import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isByTouch, ON_TOUCH } from '../services/platform/presses';
import { TapRegion } from '../utils/TapRegion';

const RegionContext = createContext<TapRegion | undefined>(undefined);

/** Its controls ignore touches for a moment after it appears, and again whenever what it is `of` changes. */
export function Fresh({ of, ms, children }: PropsWithChildren<{ of?: unknown; ms?: number }>): ReactElement {
  const outer = use(RegionContext);
  const [region] = useState(() => new TapRegion(outer, ms));
  useLayoutEffect(() => region.renew(performance.now()), [of, region]);
  return <RegionContext value={region}>{children}</RegionContext>;
}

/** For whatever covers the screen: what it uncovers as it goes has just appeared. */
export function useUncovering(): void {
  const region = use(RegionContext);
  useLayoutEffect(() => () => region?.renewOutermost(performance.now()), [region]);
}

type OnPress = (event: GestureResponderEvent) => void;

/** The props that make a control ignore a touch which began before it could be seen, or within `repeatMs` of its last. */
export function useTapGuard(onPress: OnPress, repeatMs?: number): { [ON_TOUCH]: () => void; onPress: OnPress } {
  const region = use(RegionContext);
  const touchedAt = useRef(-Infinity);
  const restsUntil = useRef(-Infinity);
  return {
    [ON_TOUCH]: () => {
      touchedAt.current = performance.now();
    },
    onPress: (event) => {
      if (isByTouch(event)) {
        const began = touchedAt.current;
        if (region?.takesTouchAt(began) === false || began < restsUntil.current) return;
        if (repeatMs) restsUntil.current = performance.now() + repeatMs;
      }
      onPress(event);
    },
  };
}
