import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../../providers/theme';
import { useTapGuard } from '../../providers/useTapGuard';
import { useTestID } from './upcoming';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A browser presses only buttons with Space; checkboxes, radios, switches and tabs need it too. */
function pressOnSpace(event: KeyboardEvent): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  (event.target as HTMLElement).click();
}

/** As on a phone, a tap leaves the keyboard's focus alone. Moving it would redraw two more controls in the tap's frame. */
const keepFocus = (event: MouseEvent): void => event.preventDefault();

/** The base of every control: a role, a full-size target, a pressed look and the guard against stray taps. */
export function Tappable({ style, role = 'button', disabled, onPress, testID, ...rest }: TappableProps): ReactElement {
  const guard = useTapGuard(onPress);
  const shownID = useTestID(testID);
  return (
    <Pressable
      {...rest}
      {...guard}
      {...(Platform.OS === 'web' && ({ onMouseDown: keepFocus } as object))}
      {...(Platform.OS === 'web' && role !== 'button' && ({ onKeyDown: pressOnSpace } as object))}
      testID={shownID}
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
