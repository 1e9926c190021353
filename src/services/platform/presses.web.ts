import type { GestureResponderEvent } from 'react-native';

// As presses.ts, for fingers, pens and mice alike.

export const ON_TOUCH = 'onPointerDown';

export function isByTouch(press: GestureResponderEvent | undefined): boolean {
  const click = press?.nativeEvent as PointerEvent | undefined;
  // A key's event, or the click that a keyboard or a screen reader makes up, has no count or no kind of pointer.
  return Boolean(click?.detail) && click?.pointerType !== '';
}

/** react-native-web presses only buttons with Space. Checkboxes, radios, switches and tabs need it too. */
export const SPACE_PRESSES = {
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) (event.target as HTMLElement).click();
  },
};
