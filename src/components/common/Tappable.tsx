import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../providers/theme';
import { useTestID } from '../../providers/upcoming';
import { useTapGuard } from '../../providers/useTapGuard';
import { Pressable, type PressableProps } from '../../services/elements';

/** The base of every control: a role, a full-size target, a pressed look and the guard against stray taps. */
export function Tappable({ style, role = 'button', disabled, onPress, testID, ...rest }: PressableProps): ReactElement {
  const guard = useTapGuard(onPress);
  const shownID = useTestID(testID);
  return (
    <Pressable
      {...rest}
      {...guard}
      testID={shownID}
      role={role}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, userSelect: 'none' },
  disabled: { opacity: 0.38 },
});
