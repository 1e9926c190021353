import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { afterPaint } from '../platform/afterPaint';
import { openStore, type OpenStore } from '../store/store';
import type { Saver } from './Saver';
import { tabTurns } from './tabTurns';

const HAS_TABS = Platform.OS === 'web';
const TAB_EVENTS = HAS_TABS ? ['storage', 'pagehide'] : [];

/** The background draws no frames to wait for. */
function offTheFrame(save: () => void): void {
  if (AppState.currentState === 'background') save();
  else afterPaint(save);
}

export function openDeviceStore(): Promise<OpenStore> {
  return openStore(AsyncStorage, { defer: offTheFrame, takeTurn: HAS_TABS ? tabTurns() : undefined });
}

/** Syncs when the app leaves or returns to the screen, and when another tab saves. Returns a function that stops it. */
export function keepInSync(saver: Saver): () => void {
  const sync = (): void => void saver.sync();
  const appState = AppState.addEventListener('change', sync);
  for (const name of TAB_EVENTS) window.addEventListener(name, sync);
  return () => {
    void saver.sync().then(() => saver.stop());
    appState.remove();
    for (const name of TAB_EVENTS) window.removeEventListener(name, sync);
  };
}
