import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { useTapGuard } from '../../providers/TapGuard';
import { TARGET } from '../../providers/theme';
import { SPACE_PRESSES } from '../../services/platform/presses';
import { TOGGLE_REPEAT_MS } from '../../utils/TapRegion';

export type TappableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> &
  Pick<ViewProps, 'style' | 'children'> & {
    onPress: () => void;
    /** For a control that its own tap changes: how long it then ignores touches. A toggle has its own. */
    repeatMs?: number;
  };

/** The base of every control: a role, a full-size target, a pressed look and the guard against stray taps. */
export function Tappable({
  style,
  role = 'button',
  disabled,
  onPress,
  repeatMs,
  ...rest
}: TappableProps): ReactElement {
  const isToggle = role === 'checkbox' || role === 'switch' || rest['aria-expanded'] !== undefined;
  const guard = useTapGuard(onPress, isToggle ? TOGGLE_REPEAT_MS : repeatMs);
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
