import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Message } from '../services/feedback/feedback';
import { announce } from '../services/feedback/screenReader';
import { Fresh, useTapGuard } from './TapGuard';
import { SPACE, TARGET, TYPE } from './theme';
import { themedStyles } from './ThemeProvider';
import { useScreenReader } from './useScreenReader';

const MESSAGE_MS = 3500;
const ACTION_MS = 8000;
/** The bar lies over the screen, so large text must not let it cover much. */
const TEXT_SCALE = 1.5;
const SHARED = { visible: true, accessibilityLiveRegion: 'none', maxFontSizeMultiplier: TEXT_SCALE } as const;

interface Props extends Message {
  onDismiss: () => void;
}

/** At the top, because the controls and a quiz's options are at the bottom. */
export function MessageBar({ text, action, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    // A browser reads the live region around this, and would say it twice.
    if (Platform.OS !== 'web') announce(action ? `${text}. ${action.label} is available.` : text);
  }, [text, action]);

  if (action)
    return (
      <Fresh>
        <ActionBar text={text} action={action} onDismiss={onDismiss} />
      </Fresh>
    );
  return (
    <Snackbar
      {...SHARED}
      duration={MESSAGE_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.bar, styles.passive, { top: top + TARGET }]}
    >
      {text}
    </Snackbar>
  );
}

/** Lies over the screen's title, clear of its controls, and goes when the screen does. */
function ActionBar({ text, action, onDismiss }: Required<Props>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const guard = useTapGuard(() => {
    onDismiss();
    action.onPress();
  });

  const path = usePathname();
  const [firstPath] = useState(path);
  useEffect(() => {
    if (path !== firstPath) onDismiss();
  }, [path, firstPath, onDismiss]);

  // Finding the button by ear takes longer than any fair limit.
  const hasScreenReader = useScreenReader();

  return (
    <Snackbar
      // Paper reads the duration once.
      key={String(hasScreenReader)}
      {...SHARED}
      duration={hasScreenReader ? Infinity : ACTION_MS}
      onDismiss={onDismiss}
      style={styles.overTitle}
      contentStyle={styles.content}
      wrapperStyle={[styles.bar, { top }]}
    >
      <View style={styles.row}>
        <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.text}>
          {text}
        </Text>
        <Pressable {...guard} role="button" style={styles.action}>
          <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.label}>
            {action.label}
          </Text>
        </Pressable>
      </View>
    </Snackbar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { bottom: 'auto', maxWidth: 480, alignSelf: 'center', paddingBottom: 0 },
  passive: { pointerEvents: 'none' },
  overTitle: { marginVertical: SPACE.xs },
  content: { marginHorizontal: 0, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { ...TYPE.body, flex: 1, marginLeft: SPACE.l, marginVertical: SPACE.xs, color: colors.page },
  action: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', paddingHorizontal: SPACE.l },
  label: { ...TYPE.heading, color: colors.page, textDecorationLine: 'underline' },
}));
