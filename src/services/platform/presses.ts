import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A view's props for hearing of each touch that begins in it. */
export function onTouch(listener: () => void): ViewProps {
  return { onTouchStart: listener };
}

/** False for a press by a keyboard or a screen reader. */
export function isByTouch(press: GestureResponderEvent | undefined): boolean {
  return press?.nativeEvent.changedTouches?.[0] !== undefined;
}

/** For a control that is no plain button. A phone's keyboard presses any control alike. */
export const SPACE_PRESSES = {};
