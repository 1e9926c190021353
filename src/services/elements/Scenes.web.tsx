import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '.';
import type { ScenesProps } from './Scenes';

/** Drawn when it is first shown, and then kept. */
function Scene({ isShown, children }: PropsWithChildren<{ isShown: boolean }>): ReactElement | null {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  return wasShown ? (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.covered]}>
      {children}
    </View>
  ) : null;
}

/** A browser has no transitions or headers, so the navigator's own view would only slow every change of screen. */
export function Scenes({ state, descriptors, bar }: ScenesProps): ReactElement {
  return (
    <>
      <View style={styles.scenes}>
        {state.routes.map(({ key }, index) => (
          <Scene key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </View>
      {bar}
    </>
  );
}

const styles = StyleSheet.create({ scenes: { flex: 1 }, covered: { display: 'none' } });
