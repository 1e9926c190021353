import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../providers/ThemeProvider';

interface Props {
  fraction: number;
  onCover?: boolean;
}

/** Decoration: the count always stands beside it in words. */
export function ProgressBar({ fraction, onCover }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, onCover && styles.trackOnCover]}>
      <View style={[styles.fill, onCover && styles.fillOnCover, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, alignSelf: 'stretch', backgroundColor: colors.faintRule },
  fill: { height: 4, backgroundColor: colors.accent },
  trackOnCover: { backgroundColor: 'rgba(255, 255, 255, 0.22)' },
  fillOnCover: { backgroundColor: colors.gilt },
}));
