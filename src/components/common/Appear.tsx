import { use, type ReactElement } from 'react';
import { MOTION_MS } from '../../providers/theme';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { IsUpcomingContext } from '../../providers/upcoming';
import type { ViewProps } from '../../services/elements';
import { Settling, type Motion } from '../../services/elements/Settling';

/** So slight that the content is readable from the first frame. */
const GENTLE: Motion = { duration: MOTION_MS, fromScale: 0.95, fromDegrees: 0, curve: [0.33, 0.67, 0.67, 1] };

/** Lets its content settle into place when it comes into view. */
export function Appear({ motion = GENTLE, ...props }: ViewProps & { motion?: Motion }): ReactElement {
  const duration = useReducedMotion() ? 0 : motion.duration;
  return <Settling {...props} motion={{ ...motion, duration }} isWaiting={use(IsUpcomingContext)} />;
}
