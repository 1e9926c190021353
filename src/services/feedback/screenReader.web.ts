/** A live region is heard only if it was in the page before its text. */
const SETTLE_MS = 150;
const KEPT_MS = 5000;

/** react-native-web's own announcements do nothing. */
export function announce(text: string): void {
  const region = document.createElement('div');
  region.setAttribute('aria-live', 'polite');
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  setTimeout(() => (region.textContent = text), SETTLE_MS);
  setTimeout(() => region.remove(), KEPT_MS);
}

/** A browser doesn't tell, and react-native-web always answers yes. */
export function watchScreenReader(_report: (isOn: boolean) => void): () => void {
  return () => undefined;
}
