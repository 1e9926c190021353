import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { holdBrowserBack } from '../../services/platform/browserBack';

/** While mounted, system back, swipe back and the browser's Back call `onAttempt` and leave the screen in place. */
export function useLeaveGuard(onAttempt: () => void): void {
  usePreventRemove(true, onAttempt);
  useEffect(() => holdBrowserBack(onAttempt), [onAttempt]);
}
