import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../providers/ThemeProvider';

const STROKE = 3;
const HEAD = 14;

/** Runs from a dot on the right to its point on the left, as wide as the Hebrew above it. */
export function ReadingArrow(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="reading-arrow" accessible role="img" aria-label="An arrow from right to left" style={styles.arrow}>
      <View style={styles.head} />
      <View style={styles.shaft} />
      <View style={styles.start} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  arrow: { flexDirection: 'row', alignItems: 'center', height: 1.5 * HEAD },
  head: {
    width: HEAD,
    height: HEAD,
    marginRight: -HEAD,
    borderLeftWidth: STROKE,
    borderBottomWidth: STROKE,
    borderColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  shaft: { flex: 1, height: STROKE, backgroundColor: colors.accent },
  start: { width: 4 * STROKE, height: 4 * STROKE, borderRadius: 2 * STROKE, backgroundColor: colors.accent },
}));
