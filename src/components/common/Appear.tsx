import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, type EasingFunction, type ViewProps } from 'react-native';
import { MOTION_MS } from '../../providers/theme';
import { useReducedMotion } from '../../providers/ThemeProvider';

/** A browser has none, and warns of it. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

export interface Motion {
  duration: number;
  fromScale: number;
  fromDegrees: number;
  easing: EasingFunction;
}

/** So slight that the content is readable from the first frame. */
const GENTLE: Motion = { duration: MOTION_MS, fromScale: 0.95, fromDegrees: 0, easing: Easing.out(Easing.quad) };

/** Lets its content grow and turn into place when it comes into view. */
export function Appear({ motion = GENTLE, style, ...rest }: ViewProps & { motion?: Motion }): ReactElement {
  const { duration, fromScale, fromDegrees, easing } = motion;
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isStill) return undefined;
    const animation = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: NATIVE_DRIVER });
    animation.start();
    return () => animation.stop();
  }, [duration, easing, isStill, progress]);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [fromScale, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: [`${fromDegrees}deg`, '0deg'] });
  return <Animated.View {...rest} style={[style, !isStill && { transform: [{ scale }, { rotate }] }]} />;
}
