import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { CANNOT_LISTEN_MS, cannotListenSet } from '../services/store/cannotListen';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Switches "I can't listen now" off after its hour: at a launch, before any screen has its turn to speak. */
export function CannotListenLapse(): null {
  const dispatch = useAppDispatch();
  const { cannotListen, cannotListenSince } = useAppSelector((state) => state.settings);

  useLayoutEffect(() => {
    if (!cannotListen) return;
    // An earlier release kept no time, so its hour starts now.
    if (!cannotListenSince) return void dispatch(cannotListenSet(true));
    let timer: ReturnType<typeof setTimeout> | undefined;
    const check = (): void => {
      clearTimeout(timer);
      // A clock that was put back must not lengthen it.
      const msLeft = CANNOT_LISTEN_MS - Math.abs(Date.now() - Date.parse(cannotListenSince));
      if (msLeft > 0) timer = setTimeout(check, msLeft);
      else dispatch(cannotListenSet(false));
    };
    check();
    // Timers stand still while a phone sleeps.
    const resuming = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      resuming.remove();
    };
  }, [cannotListen, cannotListenSince, dispatch]);

  return null;
}
