import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { loadFonts } from '../services/platform/fonts';
import { keepOnDevice } from '../services/platform/installation';
import { holdSplash } from '../services/platform/splash';
import { keepInSync, openDeviceStore } from '../services/storage/deviceStore';
import type { OpenStore } from '../services/store/store';

/** Shows nothing until fonts and saved progress are in, so no tap can act on an empty store. */
export function LoadGate({ children }: PropsWithChildren): ReactElement | null {
  const [opened, setOpened] = useState<OpenStore>();

  useEffect(() => {
    const opening = openDeviceStore();
    const syncing = opening.then(({ saver }) => keepInSync(saver));
    Promise.all([opening, loadFonts()])
      .then(([store]) => setOpened(store))
      // Thrown during render, a failure reaches the root error boundary.
      .catch((error: unknown) =>
        setOpened(() => {
          throw error;
        }),
      );
    return () => void syncing.then((stop) => stop());
  }, []);

  // The splash goes once the first screen or the error screen is in place; sooner, it would show an empty window.
  useEffect(() => (opened ? keepOnDevice() : holdSplash()), [opened]);

  return opened ? <Provider store={opened.store}>{children}</Provider> : null;
}
