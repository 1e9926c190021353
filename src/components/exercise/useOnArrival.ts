import { use, useEffect, useEffectEvent } from 'react';
import { useClipsOnShow } from '../../providers/FeedbackProvider';
import { IsUpcomingContext } from '../common/upcoming';

/** Runs once, when a question or a step comes into view. */
export function useOnArrival(arrive: () => void): void {
  const isUpcoming = use(IsUpcomingContext);
  const onArrival = useEffectEvent(arrive);
  useEffect(() => {
    if (!isUpcoming) onArrival();
  }, [isUpcoming]);
}

/** Gets a step's clips ready once it is in view. */
export function useStepClips(clips: string[]): void {
  useClipsOnShow(use(IsUpcomingContext) ? [] : clips);
}
