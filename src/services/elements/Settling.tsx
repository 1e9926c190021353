import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import type { ViewProps } from '.';

export interface Motion {
  /** In milliseconds. With none, the view starts at rest. */
  duration: number;
  fromScale: number;
  fromDegrees: number;
  /** The control points of a Bézier curve. */
  curve: [number, number, number, number];
}

export interface SettlingProps extends ViewProps {
  motion: Motion;
  isWaiting: boolean;
}

/** Grows and turns until it is at rest, with no help from JavaScript on the way. */
export function Settling({ motion, isWaiting, style, ...rest }: SettlingProps): ReactElement {
  const { duration, fromScale, fromDegrees, curve } = motion;
  const [progress] = useState(() => new Animated.Value(duration > 0 ? 0 : 1));
  useEffect(() => {
    if (isWaiting) return undefined;
    const easing = Easing.bezier(...curve);
    const animation = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [curve, duration, isWaiting, progress]);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [fromScale, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: [`${fromDegrees}deg`, '0deg'] });
  return <Animated.View {...rest} style={[style, { transform: [{ scale }, { rotate }] }]} />;
}
