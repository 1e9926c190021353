import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from 'react-native-paper';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import { RoomContext } from './maxScale';
import { useRoom } from './useLayout';

/** A titled group of rows. */
export function Panel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  const room = useRoom() - 2 * (1 + SPACE.l);
  return (
    <Card mode="contained" style={styles.panel}>
      <Card.Content style={styles.content}>
        <RoomContext value={room}>
          <AppText role="heading" variant="heading" color="accent">
            {title}
          </AppText>
          {children}
        </RoomContext>
      </Card.Content>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: boxStyle(colors),
  content: { paddingVertical: SPACE.l, gap: SPACE.m },
}));
