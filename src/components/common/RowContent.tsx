import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import Icon from './Icon';
import { useLayout } from './useLayout';

const CHEVRON_SIZE = 24;
export const CHEVRON_WIDTH = CHEVRON_SIZE + SPACE.xs;

interface Props extends PropsWithChildren {
  leading: ReactNode;
  /** At the normal text size. With less room than this beside the picture, the words go below it. */
  minTextWidth: number;
  chevronColor: string;
}

/** A picture, some words and a chevron. */
export function RowContent({ leading, minTextWidth, chevronColor, children }: Props): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={styles.content}>
      {leading}
      <View style={[styles.trailing, { flexBasis: minTextWidth * fontScale + CHEVRON_WIDTH }]}>
        <View style={styles.text}>{children}</View>
        <Icon name="chevron-right" size={CHEVRON_SIZE} color={chevronColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.s,
  },
  trailing: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
});
