import type { Installation } from './installation';

/** The first screen and the first tap come before the download. */
const START_AFTER_MS = 2000;

const canWorkOffline = (): boolean => 'serviceWorker' in navigator;

export function browserInstallation(): Installation {
  return { isInstalled: matchMedia('(display-mode: standalone)').matches, canWorkOffline: canWorkOffline() };
}

export function keepOnDevice(): () => void {
  const timer = setTimeout(() => {
    if (__DEV__ || !canWorkOffline()) return;
    // Whatever the browser refuses is asked for again at the next launch.
    void Promise.allSettled([
      navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`),
      // Firefox would ask the learner; the others decide in silence. WebKitGTK has no `storage`.
      !navigator.userAgent.includes('Firefox') && navigator.storage?.persist(),
    ]);
  }, START_AFTER_MS);
  return () => clearTimeout(timer);
}

export function whenReadyOffline(): Promise<unknown> {
  return navigator.serviceWorker.ready;
}
