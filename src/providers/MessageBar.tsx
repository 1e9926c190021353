import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../services/screenReader';
import type { Message } from '../services/feedback';
import { TARGET } from './theme';
import { useColors } from './ThemeProvider';
import { useScreenReader } from './useScreenReader';

const MESSAGE_MS = 3500;
const ACTION_MS = 8000;
const TEXT_SCALE = 1.5;

interface Props extends Message {
  onDismiss: () => void;
}

/** At the top, because the controls and a quiz's options are at the bottom. */
export function MessageBar(props: Props): ReactElement {
  const { text, action, onDismiss } = props;
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    // A browser reads the live region around this, and would say it twice.
    if (Platform.OS !== 'web') announce(action ? `${text}. ${action.label} is available.` : text);
  }, [text, action]);

  if (action) return <ActionBar {...props} action={action} />;
  return (
    <Snackbar
      {...COMMON}
      duration={MESSAGE_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.bar, styles.passive, { top: top + TARGET }]}
    >
      {text}
    </Snackbar>
  );
}

/** Lies over the screen's title, where the second half of a double tap can't land, and goes when the screen does. */
function ActionBar({ text, action, onDismiss }: Required<Props>): ReactElement {
  const { top } = useSafeAreaInsets();
  const colors = useColors();
  const hasScreenReader = useScreenReader();
  const path = usePathname();
  const [firstPath] = useState(path);
  useEffect(() => {
    if (path !== firstPath) onDismiss();
  }, [path, firstPath, onDismiss]);

  return (
    <Snackbar
      {...COMMON}
      key={String(hasScreenReader)}
      duration={hasScreenReader ? Infinity : ACTION_MS}
      onDismiss={onDismiss}
      action={{
        ...action,
        textColor: colors.page,
        contentStyle: styles.action,
        labelStyle: styles.label,
        maxFontSizeMultiplier: TEXT_SCALE,
      }}
      style={styles.overTitle}
      wrapperStyle={[styles.bar, { top }]}
    >
      {text}
    </Snackbar>
  );
}

const COMMON = { visible: true, accessibilityLiveRegion: 'none', maxFontSizeMultiplier: TEXT_SCALE } as const;

const styles = StyleSheet.create({
  bar: { bottom: 'auto', maxWidth: 480, alignSelf: 'center', paddingBottom: 0 },
  passive: { pointerEvents: 'none' },
  overTitle: { marginVertical: 2 },
  action: { minHeight: TARGET },
  label: { textDecorationLine: 'underline' },
});
