import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';

/** What the two rules and their padding take from each side. */
export const FRAME_INSET = SPACE.l;

/** The double gold rule around the one thing to study. */
export function Frame({ style, children, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} collapsable={false} style={[styles.outer, style]}>
      <View style={styles.inner} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  outer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: FRAME_INSET - 2,
    borderWidth: 2,
    borderRadius: CORNER,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  inner: {
    position: 'absolute',
    inset: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    opacity: 0.6,
    pointerEvents: 'none',
  },
}));
