import { DarkTheme, DefaultTheme } from 'expo-router';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { CORNER, PALETTES, TYPE, type Scheme } from './theme';

export function paperTheme(scheme: Scheme, reducedMotion: boolean): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, ground, page, ink, fadedInk, selected, rule, faintRule } = PALETTES[scheme];
  const body = { ...base.fonts.bodyMedium, ...TYPE.body, letterSpacing: 0 };
  return {
    ...base,
    roundness: CORNER / 2,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: { ...base.fonts, bodyMedium: body, labelLarge: body },
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      secondaryContainer: selected,
      onSecondaryContainer: ink,
      background: ground,
      surface: page,
      onSurface: ink,
      onSurfaceVariant: fadedInk,
      inverseSurface: ink,
      inverseOnSurface: page,
      outline: rule,
      outlineVariant: faintRule,
      backdrop: 'rgba(20, 12, 8, 0.6)',
      elevation: { ...base.colors.elevation, level3: page },
    },
  };
}

export function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { ground, page } = PALETTES[scheme];
  return { ...base, colors: { ...base.colors, background: ground, card: page } };
}
