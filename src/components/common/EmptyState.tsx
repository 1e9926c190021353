import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import Icon, { type IconName } from './Icon';

export function EmptyState({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.empty}>
      <Icon name={icon} color={colors.rule} size={56} />
      <AppText variant="lesson" color="fadedInk" centered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.l, paddingVertical: SPACE.xl },
  message: { width: 340 },
});
