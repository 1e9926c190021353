import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import codePoints from '../../../assets/fonts/icons.json';
import { FONT } from '../../services/platform/fonts';
import { NEVER_SCALED } from './scaleLimit';

export type IconName = keyof typeof codePoints;

interface Props {
  name: IconName;
  color: string;
  size?: number;
  /** Where it sits. Not named `style`, which Paper fills with things for its own icon set. */
  placement?: TextStyle;
}

/** Always decoration: the control around it has the name. Paper draws its icons with this too (see metro.config.js). */
export default function Icon({ name, color, size = 24, placement }: Props): ReactElement {
  return (
    <Text aria-hidden {...NEVER_SCALED} style={[styles.icon, placement, { color, fontSize: size, lineHeight: size }]}>
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: FONT.icons, userSelect: 'none' } });
