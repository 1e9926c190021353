import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../../providers/theme';
import { FONT } from '../../services/platform/fonts';
import { IN_HEBREW, useInks } from './AppText';
import { onItsLine } from './onItsLine';
import { NEVER_SCALED } from './scaleLimit';
import { hebrewWidth } from './textWidth';

/** Room for the marks above and below. */
export const HEBREW_LINE_HEIGHT = 1.5;

/** The largest size, up to `limit`, at which `text` fits `width`. */
export function fittedSize(text: string, width: number, limit: number): number {
  return Math.floor(Math.min(limit, width / hebrewWidth(text)));
}

interface Props {
  children: string;
  size: number;
  color?: ColorName;
  cursive?: boolean;
  testID?: string;
}

/** A letter, word or phrase that never wraps. It is sized to its frame, so the system's text size does not scale it. */
export function HebrewText({ children, size, color = 'ink', cursive, testID }: Props): ReactElement {
  const inks = useInks();

  const metrics = {
    fontSize: size,
    lineHeight: Math.ceil(size * HEBREW_LINE_HEIGHT),
    // Android clips text at its content box, so padding would not save a mark that overhangs.
    minWidth: size * hebrewWidth(children),
  };
  return (
    <Text
      {...IN_HEBREW}
      testID={testID}
      {...NEVER_SCALED}
      style={[styles.print, cursive && styles.cursive, inks[color], metrics]}
    >
      {onItsLine(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  print: { fontFamily: FONT.print, writingDirection: 'rtl', textAlign: 'center' },
  cursive: { fontFamily: FONT.cursive },
});
