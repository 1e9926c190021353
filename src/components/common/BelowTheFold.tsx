import type { PropsWithChildren, ReactNode } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Draws the end of a long screen one frame after the rest, so that the screen opens sooner. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useAfterPaint(true, false) ? children : null;
}
