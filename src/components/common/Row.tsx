import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import Icon from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { useLayout } from './useLayout';

/** With less width than this for its text size, a row puts its picture above its words. */
const MIN_SIDE_BY_SIDE = 240;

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
  const { contentWidth, fontScale } = useLayout();
  const isStacked = contentWidth / fontScale < MIN_SIDE_BY_SIDE;
  return (
    <Tappable {...rest} style={[styles.row, isStacked && styles.stacked, style]}>
      <View style={styles.leading}>{leading}</View>
      <View style={[styles.text, !isStacked && styles.beside]}>
        <AppText variant="heading">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="fadedInk">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {!isStacked && <Icon name="chevron-right" color={colors.rule} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...boxStyle(colors), flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  leading: { minWidth: 60, alignItems: 'center' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  beside: { flex: 1 },
  text: { gap: 2, paddingVertical: SPACE.xs },
}));
