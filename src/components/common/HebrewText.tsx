import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../../providers/theme';
import { FONT } from '../../services/fonts';
import { IN_HEBREW, useInks } from './AppText';
import { NEVER_SCALED } from './scaleLimit';

/** Room for the marks above and below. */
export const HEBREW_LINE_HEIGHT = 1.5;

/** A generous letter's width, in ems. */
const LETTER_WIDTH = 0.64;

/** The largest size, up to `limit`, at which `text` fits `width` on one line. */
export function fittedSize(text: string, width: number, limit: number): number {
  const letterCount = text.replace(/[\u05B0-\u05C7]/g, '').length;
  return Math.floor(Math.min(limit, width / (LETTER_WIDTH * letterCount + 0.3)));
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
  // The side padding is for marks that overhang their letter, as in לֹ: Android clips at the text's box.
  const metrics = { fontSize: size, lineHeight: Math.ceil(size * HEBREW_LINE_HEIGHT), paddingHorizontal: size * 0.15 };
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
