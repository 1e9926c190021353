import { useEffect, useEffectEvent } from 'react';

/** Runs once, when a question or a step appears. */
export function useOnArrival(arrive: () => void): void {
  const onArrival = useEffectEvent(arrive);
  useEffect(() => onArrival(), []);
}
