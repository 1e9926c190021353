import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { withScreenStore } from '../../providers/ScreenStore';
import { useReducedMotion } from '../../providers/ThemeProvider';
import { View } from '../../services/elements';
import { Scenes, type ScenesProps } from '../../services/elements/Scenes';
import { watchTouches } from '../../services/tapGuard';
import { useAsStack, type Navigator } from './navigation';

function StackLayout({ navigation, ...props }: ScenesProps & { navigation: Navigator }): ReactElement {
  useAsStack(navigation);
  return <Scenes {...props} />;
}

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <View {...watchTouches()} style={styles.app}>
      {/* iOS 26 otherwise takes a swipe anywhere for Back, which would fight the item pager. */}
      <Stack
        layout={(props) => <StackLayout {...props} />}
        screenLayout={withScreenStore}
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
