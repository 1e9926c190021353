import type { ReactElement } from 'react';
import { CORNER, SPACE, type ColorName } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';
import Icon, { type IconName } from './Icon';

type Kind = 'filled' | 'outlined' | 'plain' | 'done' | 'danger';

const INKS: Record<Kind, ColorName> = {
  filled: 'onAccent',
  outlined: 'accent',
  plain: 'accent',
  done: 'right',
  danger: 'wrong',
};

/** A button with only an icon still needs a name. */
type Content = { label: string; icon?: IconName } | { label?: undefined; icon: IconName; 'aria-label': string };

type Props = TappableProps & Content & { kind?: Kind; maxScale?: number };

export function Button({ kind = 'outlined', label, icon, maxScale, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable {...rest} style={[styles.button, styles[kind], label !== undefined && styles.labelled, style]}>
      {icon && <Icon name={icon} color={colors[INKS[kind]]} />}
      {label !== undefined && (
        <AppText variant="heading" color={INKS[kind]} centered maxScale={maxScale}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, maxWidth: '100%' },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { backgroundColor: colors.page, borderColor: colors.rule },
  plain: { borderColor: 'transparent' },
  done: { backgroundColor: colors.rightGround, borderColor: colors.right },
  danger: { backgroundColor: colors.page, borderColor: colors.wrong },
}));
