import { use, useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { MOTION_MS } from '../../providers/theme';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { IsUpcomingContext } from './upcoming';

export const NATIVE_DRIVER = Platform.OS !== 'web';

/** Lets its content settle into place when it comes into view. The content is readable from the first frame. */
export function Appear({ style, ...rest }: ViewProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(reducedMotion ? 1 : 0.95));
  const isUpcoming = use(IsUpcomingContext);
  useEffect(() => {
    if (isUpcoming) return undefined;
    const animation = Animated.timing(scale, {
      toValue: 1,
      duration: MOTION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [isUpcoming, scale]);
  return <Animated.View {...rest} style={[style, { transform: [{ scale }] }]} />;
}
