import type { GestureResponderEvent } from 'react-native';
import type { Touch } from '../../utils/tapRun';
import type { TouchProps } from '../elements';

// As touchEvents.ts, for fingers, pens and mice alike.

export function onTouch(listener: (touch: Touch, event: object) => void): TouchProps {
  return {
    onPointerDown: ({ nativeEvent, timeStamp }) =>
      listener({ x: nativeEvent.clientX, y: nativeEvent.clientY, time: timeStamp }, nativeEvent),
  };
}

export function liftTime(press: GestureResponderEvent | undefined): number | undefined {
  const click = press?.nativeEvent as PointerEvent | undefined;
  // A key's event, or the click that a keyboard or a screen reader makes up, has no count or no kind of pointer.
  return click?.detail && click.pointerType !== '' ? click.timeStamp : undefined;
}
