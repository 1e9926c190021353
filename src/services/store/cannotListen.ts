import { now } from './clock';
import { settingsChanged } from './events';

/** Long enough for a bus ride, and short enough that a stray tap does no lasting harm. */
export const CANNOT_LISTEN_MS = 3_600_000;

export const cannotListenSet = (isOn: boolean): ReturnType<typeof settingsChanged> =>
  settingsChanged({ cannotListen: isOn, cannotListenSince: isOn ? now() : undefined });
