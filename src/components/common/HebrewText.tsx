import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../../providers/theme';
import { FONT } from '../../services/fonts';
import { printedWidth } from '../../utils/hebrewText';
import { IN_HEBREW, useInks } from './AppText';
import { NEVER_SCALED } from './scaleLimit';

/** Room for the marks above and below. */
export const HEBREW_LINE_HEIGHT = 1.5;

/** In ems. It is for marks that overhang their letter, as in לֹ: Android clips at the text's box. */
const SIDE_PADDING = 0.15;

/** The largest size, up to `limit`, at which `text` fits `width` on one line. */
export function fittedSize(text: string, width: number, limit: number): number {
  return Math.floor(Math.min(limit, width / (printedWidth(text) + 2 * SIDE_PADDING)));
}

interface Props {
  children: string;
  size: number;
  color?: ColorName;
  cursive?: boolean;
  testID?: string;
}

/** Sized to its frame, so the system's text size does not scale it a second time. */
export const HebrewText = memo(function HebrewText({
  children,
  size,
  color = 'ink',
  cursive,
  testID,
}: Props): ReactElement {
  const inks = useInks();
  const metrics = {
    fontSize: size,
    lineHeight: Math.ceil(size * HEBREW_LINE_HEIGHT),
    paddingHorizontal: size * SIDE_PADDING,
  };
  return (
    <Text
      {...IN_HEBREW}
      testID={testID}
      {...NEVER_SCALED}
      style={[styles.print, cursive && styles.cursive, inks[color], metrics]}
    >
      {children}
    </Text>
  );
});

const styles = StyleSheet.create({
  print: { fontFamily: FONT.print, writingDirection: 'rtl', textAlign: 'center' },
  cursive: { fontFamily: FONT.cursive },
});
