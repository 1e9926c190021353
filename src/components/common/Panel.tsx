import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from 'react-native-paper';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';

/** A titled group of rows. */
export function Panel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <View style={styles.content}>
        <AppText role="heading" variant="heading" color="accent">
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({ card: boxStyle(colors), content: { padding: SPACE.l, gap: SPACE.m } }));
