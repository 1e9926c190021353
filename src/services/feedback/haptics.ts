import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type Haptic = 'tap' | 'right' | 'wrong';

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  right: () => notificationAsync(NotificationFeedbackType.Success),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(haptic: Haptic): void {
  // A device with no motor has nothing to report.
  HAPTICS[haptic]().catch(() => undefined);
}
