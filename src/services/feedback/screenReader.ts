import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, after whatever it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Reports whether a screen reader is on, now and at each change. Returns the way to stop. */
export function watchScreenReader(report: (isOn: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(report);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', report);
  return () => subscription.remove();
}
