import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { withScreenStore } from '../../providers/ScreenStore';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { watchTouches } from '../../services/tapGuard';

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <View {...watchTouches()} style={styles.app}>
      {/* iOS 26 otherwise takes a swipe anywhere for Back, which would fight the item pager. */}
      <Stack
        screenLayout={withScreenStore}
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
