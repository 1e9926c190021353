import type { ViewStyle } from 'react-native';
import { CORNER, type Colors } from '../../providers/theme';

/** The plain ruled box of tiles, cells, rows and options. */
export function boxStyle(colors: Colors): ViewStyle {
  return { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.faintRule, borderRadius: CORNER };
}
