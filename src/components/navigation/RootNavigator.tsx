import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { freshOnFocus } from './FreshOnFocus';

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  // iOS 26 otherwise takes a swipe anywhere for Back, which would fight the item pager.
  return (
    <Stack
      screenLayout={freshOnFocus}
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
    />
  );
}
