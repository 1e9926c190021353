import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { afterPaint } from '../../services/afterPaint';

/** Draws the end of a long screen one frame after the rest, so that the screen opens sooner. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => afterPaint(() => setIsDrawn(true)), []);
  return isDrawn ? children : null;
}
