import { useEffect, useEffectEvent } from 'react';
import { afterPaint } from '../../services/platform/afterPaint';

/** Runs once, when a question or a step has come into view. Starting a sound would hold up its first frame. */
export function useOnArrival(arrive: () => void): void {
  const onArrival = useEffectEvent(arrive);
  useEffect(() => afterPaint(() => onArrival()), []);
}
