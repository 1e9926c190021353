import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { useTapGuard } from '../../providers/TapGuard';
import { TARGET } from '../../providers/theme';
import { SPACE_PRESSES } from '../../services/platform/presses';

export type TappableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> &
  Pick<ViewProps, 'style' | 'children'> & { onPress: () => void };

/** The base of every control: a role, a full-size target, a pressed look and the guard against stray taps. */
export function Tappable({ style, role = 'button', disabled, onPress, ...rest }: TappableProps): ReactElement {
  const guard = useTapGuard(onPress, role === 'checkbox' || role === 'switch' || rest['aria-expanded'] !== undefined);
  return (
    <Pressable
      {...rest}
      {...guard}
      {...(role !== 'button' && SPACE_PRESSES)}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
