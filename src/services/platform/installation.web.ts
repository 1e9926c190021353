import type { Installation } from './installation';

/** The first screen and the first tap come before the download. */
const START_AFTER_MS = 2000;
const FIRST_RETRY_MS = 2000;
const MAX_RETRY_MS = 60_000;
const WATCH_EVERY_MS = 2000;
/** Chromium puts off a new worker's taking over if the old one gets a message as it stops. */
const HANDOVER_MS = 2000;

const wait = (milliseconds: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, milliseconds));
const canWorkOffline = (): boolean => 'serviceWorker' in navigator;

export function browserInstallation(): Installation {
  return { isInstalled: matchMedia('(display-mode: standalone)').matches, canWorkOffline: canWorkOffline() };
}

/** Resolves with whether the host's version is now installed. A failed attempt keeps the files that it got. */
async function installLatest(): Promise<boolean> {
  const registration = await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
  if (!registration.installing) await registration.update();
  const worker = registration.installing;
  if (!worker) return true;
  await new Promise((resolve) => worker.addEventListener('statechange', resolve));
  return worker.state !== 'redundant';
}

/** Asking also has the worker fetch whatever the browser has cleared. */
async function hasEveryFile(): Promise<boolean> {
  const { active } = await navigator.serviceWorker.ready;
  const { port1, port2 } = new MessageChannel();
  active?.postMessage('hasEveryFile', [port2]);
  return new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
}

async function repeatUntilDone(attempt: () => Promise<boolean>): Promise<void> {
  for (let pause = FIRST_RETRY_MS; !(await attempt().catch(() => false)); pause = Math.min(2 * pause, MAX_RETRY_MS))
    await wait(pause);
}

/** In this order, so that an old worker doesn't fetch again what a new one is fetching. */
async function installAndRefill(): Promise<void> {
  await repeatUntilDone(installLatest);
  await wait(HANDOVER_MS);
  await repeatUntilDone(hasEveryFile);
}

export function keepOnDevice(): () => void {
  const timer = setTimeout(() => {
    if (__DEV__ || !canWorkOffline()) return;
    void Promise.allSettled([
      installAndRefill(),
      // Firefox would ask the learner; the others decide in silence. WebKitGTK has no `storage`.
      !navigator.userAgent.includes('Firefox') && navigator.storage?.persist(),
    ]);
  }, START_AFTER_MS);
  return () => clearTimeout(timer);
}

export function watchOfflineCopy(report: (hasEveryFile: boolean) => void): () => void {
  const ask = (): void => void hasEveryFile().then(report);
  ask();
  const timer = setInterval(ask, WATCH_EVERY_MS);
  return () => clearInterval(timer);
}
