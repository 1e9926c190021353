import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, TARGET } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import { CHEVRON_WIDTH, RowContent } from './RowContent';
import { longestWordWidth } from './textWidth';
import { useRoom } from './useLayout';

const MIN_TEXT_WIDTH = 90;

/** The border, padding and chevron, and room for a button beside the row. */
const AROUND_TEXT = 2 * (1 + SPACE.s) + CHEVRON_WIDTH + TARGET;

interface Props extends TappableProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A list row that opens something. */
export function Row({ leading, title, detail, children, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const room = useRoom();
  return (
    <Tappable {...rest} style={[styles.row, style]}>
      <RowContent
        leading={<View style={styles.leading}>{leading}</View>}
        minTextWidth={Math.max(MIN_TEXT_WIDTH, longestWordWidth(title, 'heading'))}
        chevronColor={colors.rule}
      >
        <AppText variant="heading" fitWidth={room - AROUND_TEXT}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="fadedInk" fitWidth={room - AROUND_TEXT}>
            {detail}
          </AppText>
        )}
        {children}
      </RowContent>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...boxStyle(colors), justifyContent: 'center', padding: SPACE.s },
  leading: { minWidth: 60, alignItems: 'center' },
}));
