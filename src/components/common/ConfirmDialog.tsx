import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Fresh } from '../../providers/TapGuard';
import { CORNER, SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { FullWindowModal } from './FullWindowModal';
import { MaxScaleContext } from './maxScale';
import { Scroller } from './Scroller';

/** Any larger, and a word of its title would not fit across a small phone's dialog. */
const DIALOG_SCALE = 2;

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  confirmTestID?: string;
  onCancel: () => void;
  onConfirm: () => void;
}

function Step({
  title,
  message,
  cancelLabel,
  confirmLabel,
  confirmTestID,
  onCancel,
  onConfirm,
  children,
}: Props): ReactElement {
  return (
    <Fresh>
      <Scroller style={styles.step} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        {children}
        <View style={styles.actions}>
          <Button label={cancelLabel} onPress={onCancel} style={styles.action} />
          <Button testID={confirmTestID} kind="filled" label={confirmLabel} onPress={onConfirm} style={styles.action} />
        </View>
      </Scroller>
    </Fresh>
  );
}

/**
 * Shown while mounted, with new controls for each title.
 * The Modal around Paper's dialog holds the focus of keyboards and screen readers.
 */
export function ConfirmDialog({ title, onCancel, ...step }: Props): ReactElement {
  const { rule } = useColors();
  // A modal stays in front of whichever screen comes next.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onCancel();
  }, [isFocused, onCancel]);
  return (
    <FullWindowModal aria-label={title} onRequestClose={onCancel}>
      {/* The backdrop is no control, or the second of two taps on a button would close the dialog that it opened. */}
      <Dialog visible dismissable={false} onDismiss={onCancel} style={[styles.dialog, { borderColor: rule }]}>
        <MaxScaleContext value={DIALOG_SCALE}>
          <Step {...step} key={title} title={title} onCancel={onCancel} />
        </MaxScaleContext>
      </Dialog>
    </FullWindowModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  step: { flexShrink: 1, overflow: 'hidden' },
  content: { padding: SPACE.xl, gap: SPACE.m },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, marginTop: SPACE.s },
  action: { flexGrow: 1 },
});
