import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import type { ViewProps } from '.';

export interface SettlingProps extends ViewProps {
  /** In milliseconds. With none, it starts at its full size. */
  duration: number;
  isWaiting: boolean;
}

/** Grows the last little way to its full size. */
export function Settling({ duration, isWaiting, style, ...rest }: SettlingProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(duration > 0 ? 0.95 : 1));
  useEffect(() => {
    if (isWaiting) return undefined;
    const easing = Easing.out(Easing.quad);
    const animation = Animated.timing(scale, { toValue: 1, duration, easing, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [duration, isWaiting, scale]);
  return <Animated.View {...rest} style={[style, { transform: [{ scale }] }]} />;
}
