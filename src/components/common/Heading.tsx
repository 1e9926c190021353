import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../providers/theme';
import { AppText } from './AppText';
import { useLayout } from './useLayout';

/** Starts a group of rows or tiles. */
export function Heading({ children }: { children: string }): ReactElement {
  const { contentWidth } = useLayout();
  return (
    <AppText role="heading" variant="heading" color="accent" fitWidth={contentWidth} style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.s } });
