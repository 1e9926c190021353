import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { afterPaint } from '../services/platform/afterPaint';
import { useAppStore } from './storeHooks';

interface Props extends PropsWithChildren {
  navigation: { isFocused: () => boolean };
}

/** The store, as one screen hears it. A covered screen catches up after the next frame, so that it slows no tap. */
function ScreenStore({ navigation, children }: Props): ReactElement {
  const store = useAppStore();
  const [heard] = useState(() => ({
    ...store,
    subscribe: (listener: () => void) =>
      store.subscribe(() => (navigation.isFocused() ? listener() : afterPaint(listener))),
  }));
  return <Provider store={heard}>{children}</Provider>;
}

/** For screens that nobody sees: whatever they would record is dropped. */
export function ReadOnlyStore({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const [readOnly] = useState(() => ({ ...store, dispatch: <Event,>(event: Event) => event }));
  return <Provider store={readOnly}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export function withScreenStore({ navigation, children }: Props): ReactElement {
  return <ScreenStore navigation={navigation}>{children}</ScreenStore>;
}
