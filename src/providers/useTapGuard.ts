import { useId, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { TouchProps } from '../services/elements';
import { isPressMeant, watchTouches } from '../services/platform/tapGuard';

type OnPress = (event: GestureResponderEvent) => void;

/**
 * The props that make a control ignore a touch that was meant for whatever stood in its place a moment ago.
 * A control is one mounted component, so one that takes on a new meaning needs a new `key`.
 */
export function useTapGuard(onPress: OnPress | null | undefined): TouchProps & { onPress: OnPress } {
  const control = useId();
  // The props stay the same, so that a control whose handler alone has changed is not drawn again.
  const handler = useRef(onPress);
  useLayoutEffect(() => {
    handler.current = onPress;
  });
  return {
    ...watchTouches(control),
    onPress: (event) => {
      if (isPressMeant(control, event)) handler.current?.(event);
    },
  };
}
