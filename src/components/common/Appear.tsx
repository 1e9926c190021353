import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { MOTION_MS } from '../../providers/theme';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { IsUpcomingContext } from '../../providers/upcoming';
import type { ViewProps } from '../../services/elements';
import { Settling } from '../../services/elements/Settling';

export const NATIVE_DRIVER = Platform.OS !== 'web';

/** Lets its content settle into place when it comes into view. The content is readable from the first frame. */
export function Appear(props: ViewProps): ReactElement {
  const reducedMotion = useReducedMotion();
  return <Settling {...props} duration={reducedMotion ? 0 : MOTION_MS} isWaiting={use(IsUpcomingContext)} />;
}
