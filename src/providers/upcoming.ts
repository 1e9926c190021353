import { createContext, use } from 'react';
import { Platform } from 'react-native';

/** True inside whatever is drawn out of sight ahead of its turn. Until then it makes no sound and records nothing. */
export const IsUpcomingContext = createContext(false);

/** Only `visibility` takes it out of a keyboard's reach too, and only browsers have it. */
export const UNSEEN = Platform.select<object>({
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' },
});

/** Only what is in view goes by its test ids. */
export function useTestID(testID: string | undefined): string | undefined {
  return testID !== undefined && use(IsUpcomingContext) ? undefined : testID;
}
