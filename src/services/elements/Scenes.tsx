import type { ReactNode } from 'react';

export interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
  /** The tab bar, which the navigator's own view has already. */
  bar?: ReactNode;
  /** The navigator's own view. */
  children: ReactNode;
}

/** A navigator's `layout`. A phone keeps the navigator's own view, with its native transitions and gestures. */
export function Scenes({ children }: ScenesProps): ReactNode {
  return children;
}
