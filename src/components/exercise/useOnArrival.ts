import { useEffect, useEffectEvent } from 'react';

/** Runs once, when a question or a step comes into view. */
export function useOnArrival(arrive: () => void): void {
  const onArrival = useEffectEvent(arrive);
  useEffect(() => void onArrival(), []);
}
