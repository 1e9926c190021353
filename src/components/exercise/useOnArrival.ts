import { use, useEffect, useEffectEvent } from 'react';
import { IsUpcomingContext } from '../../providers/upcoming';

/** Runs once, when a question or a step comes into view. */
export function useOnArrival(arrive: () => void): void {
  const isUpcoming = use(IsUpcomingContext);
  const onArrival = useEffectEvent(arrive);
  useEffect(() => {
    if (!isUpcoming) onArrival();
  }, [isUpcoming]);
}
