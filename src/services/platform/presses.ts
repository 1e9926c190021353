import type { GestureResponderEvent } from 'react-native';

/** The prop by which a view hears of each touch that begins in it. */
export const ON_TOUCH = 'onTouchStart';

/** False for a press by a keyboard or a screen reader. */
export function isByTouch(press: GestureResponderEvent | undefined): boolean {
  return press?.nativeEvent.changedTouches?.[0] !== undefined;
}

/** For a control that is no plain button. A phone's keyboard presses any control alike. */
export const SPACE_PRESSES = {};
