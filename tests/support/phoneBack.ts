import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { FRAME_MS, wait } from './app';

/** Android's Back button, or what the native stack reports when an iOS swipe ends. */
export async function goBackAsPhone() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else {
    const { props } = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
    const event = { nativeEvent: { dismissCount: 1 } };
    act(() => (props.preventNativeDismiss ? props.onNativeDismissCancelled(event) : props.onDismissed(event)));
  }
  await wait(FRAME_MS);
}
