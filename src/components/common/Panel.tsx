import type { PropsWithChildren, ReactElement } from 'react';
import { SPACE } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { View } from '../../services/elements';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import { RoomContext } from './maxScale';
import { useRoom } from './useLayout';

/** A titled group of rows. */
export function Panel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  const room = useRoom() - 2 * (1 + SPACE.l);
  return (
    <View style={styles.panel}>
      <RoomContext value={room}>
        <AppText role="heading" variant="heading" color="accent">
          {title}
        </AppText>
        {children}
      </RoomContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ panel: { ...boxStyle(colors), padding: SPACE.l, gap: SPACE.m } }));
