import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { openStore, type OpenStore } from '../store/store';
import type { Saver } from './Saver';

const HAS_TABS = Platform.OS === 'web';

export function openDeviceStore(): Promise<OpenStore> {
  return openStore(AsyncStorage, HAS_TABS);
}

/** Syncs when the app leaves or returns to the screen, and when another tab saves. Returns a function that stops it. */
export function keepInSync(saver: Saver): () => void {
  const sync = (): void => void saver.sync();
  const appState = AppState.addEventListener('change', sync);
  if (HAS_TABS) window.addEventListener('storage', sync);
  return () => {
    saver.stop();
    appState.remove();
    if (HAS_TABS) window.removeEventListener('storage', sync);
  };
}
