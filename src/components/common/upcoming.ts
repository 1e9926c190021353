import { createContext, use } from 'react';

/** True inside a lesson's next step, which is drawn out of sight ahead of its turn. It stays quiet until then. */
export const IsUpcomingContext = createContext(false);

/** Only the step in view goes by its test ids. */
export function useTestID(testID: string | undefined): string | undefined {
  return testID !== undefined && use(IsUpcomingContext) ? undefined : testID;
}
