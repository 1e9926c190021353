import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { withScreenStore } from '../../providers/ScreenStore';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { View } from '../../services/elements';
import { Scenes } from '../../services/elements/Scenes';
import { watchTouches } from '../../services/platform/tapGuard';
import { useDirectNavigation } from './navigation';

export function RootNavigator(): ReactElement {
  useDirectNavigation();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <View {...watchTouches()} style={styles.app}>
      {/* iOS 26 otherwise takes a swipe anywhere for Back, which would fight the item pager. */}
      <Stack
        layout={(props) => <Scenes {...props} />}
        screenLayout={withScreenStore}
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
