import type { GestureResponderEvent } from 'react-native';
import { isMeant, withTouch, type TapRun } from '../../utils/tapRun';
import type { TouchProps } from '../elements';
import { liftTime, onTouch } from './touchEvents';

let run: TapRun | undefined;
let lastEvent: object | undefined;

/** A control's props. With no control, the props of the view around the app, for touches that land between controls. */
export function watchTouches(control?: string): TouchProps {
  return onTouch((touch, event) => {
    // The innermost view hears first.
    if (event === lastEvent) return;
    lastEvent = event;
    run = withTouch(run, touch, control);
  });
}

export function isPressMeant(control: string, press: GestureResponderEvent | undefined): boolean {
  const time = liftTime(press);
  if (time === undefined) return true;
  // A slow tap's repeat is timed from its lift.
  run &&= { ...run, time };
  return isMeant(run, control);
}
