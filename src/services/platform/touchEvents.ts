import type { GestureResponderEvent } from 'react-native';
import type { Touch } from '../../utils/tapRun';
import type { TouchProps } from '../elements';

/** A view's props for hearing of each touch that begins in it. `event` is the same object in each view on the way up. */
export function onTouch(listener: (touch: Touch, event: object) => void): TouchProps {
  return {
    onTouchStart: ({ nativeEvent }) =>
      listener({ x: nativeEvent.pageX, y: nativeEvent.pageY, time: nativeEvent.timestamp }, nativeEvent),
  };
}

/** When the finger lifted. Undefined for a press by a keyboard or a screen reader, which has no touch. */
export function liftTime(press: GestureResponderEvent | undefined): number | undefined {
  return press?.nativeEvent.changedTouches?.[0]?.timestamp;
}
