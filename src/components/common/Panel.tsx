import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';

/** A titled group of rows. */
export function Panel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="heading" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ panel: { ...boxStyle(colors), padding: SPACE.l, gap: SPACE.m } }));
