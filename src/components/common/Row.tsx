import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { themedStyles, useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { boxStyle } from './boxStyle';
import Icon from './Icon';
import { Tappable, type TappableProps } from './Tappable';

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
  return (
    <Tappable {...rest} style={[styles.row, style]}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="fadedInk">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      <Icon name="chevron-right" color={colors.rule} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...boxStyle(colors), flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  leading: { minWidth: 60, alignItems: 'center' },
  text: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
}));
