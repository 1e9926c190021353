import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { navigationTheme, paperTheme } from './libraryThemes';
import { useAppSelector } from './storeHooks';
import { PALETTES, type Colors, type Scheme } from './theme';

const SchemeContext = createContext<Scheme>('light');
const ReducedMotionContext = createContext(false);
const FontScaleContext = createContext(1);

export function useColors(): Colors {
  return PALETTES[useContext(SchemeContext)];
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** The system's text size. Unlike `useWindowDimensions`, it costs each piece of text no subscription. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Makes a hook that gives a component's styles for the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}

function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Apart from the theme: Chromium drops the event for a new colour scheme if a resize's render has read it first. */
function FontScaleProvider({ children }: PropsWithChildren): ReactElement {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const setting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;
  const reducedMotion = useSystemReducedMotion();

  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  // The window shows through during rotation and transitions.
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].ground), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <ReducedMotionContext value={reducedMotion}>
        <PaperThemeProvider theme={paperTheme(scheme, reducedMotion)}>
          <NavigationThemeProvider value={navigationTheme(scheme)}>
            <StatusBar style={barStyle} />
            <NavigationBar style={barStyle} />
            <FontScaleProvider>{children}</FontScaleProvider>
          </NavigationThemeProvider>
        </PaperThemeProvider>
      </ReducedMotionContext>
    </SchemeContext>
  );
}
