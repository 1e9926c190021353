import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { TYPE, type ColorName } from '../../providers/theme';
import { themedStyles, useFontScale } from '../../providers/ThemeProvider';
import { FONT } from '../../services/platform/fonts';
import { isolatedRuns } from '../../utils/hebrew/hebrewText';
import { MaxScaleContext, RoomContext } from './maxScale';
import { NEVER_SCALED } from './scaleLimit';
import { longestWordWidth } from './textWidth';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  /** For text in a space that can't grow: the most that the system's text size may enlarge it. */
  maxScale?: number;
  /** For the course's own words, of any length: the system's text size stops enlarging them at this width. */
  fitWidth?: number;
}

// `lang` tells a browser's screen reader the language; React Native has its own prop for it.
export const IN_HEBREW = { lang: 'he', accessibilityLanguage: 'he' } as const;

/** Larger than the English around it, or its dots would be specks, and on a line that is tall enough to hold them. */
const INLINE_HEBREW = { fontSize: 24, lineHeight: 34 };

function metricsOf(variant: keyof typeof TYPE, style: Props['style'], scale: number, hasHebrew: boolean): TextStyle {
  const { fontSize = TYPE[variant].fontSize, lineHeight = TYPE[variant].lineHeight } = StyleSheet.flatten(style) ?? {};
  return {
    fontSize: fontSize * scale,
    lineHeight: Math.max(lineHeight, hasHebrew ? INLINE_HEBREW.lineHeight : 0) * scale,
  };
}

/** English text, which may have Hebrew in it. */
export function AppText({
  variant = 'body',
  color = 'ink',
  centered,
  maxScale,
  fitWidth,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  const fontScale = useFontScale();
  const sharedMaxScale = useContext(MaxScaleContext);
  const room = useContext(RoomContext);
  const width = fitWidth ?? room;
  const text = typeof children === 'string' ? children : '';
  const runs = isolatedRuns(text);
  const hasHebrew = runs.some(({ isHebrew }) => isHebrew);
  const fittingScale =
    width === undefined || fontScale <= 1 ? Infinity : Math.max(1, width / longestWordWidth(text, variant));
  const limit = Math.min(maxScale ?? Infinity, sharedMaxScale ?? Infinity, fittingScale);
  // Text over its limit is scaled here: Android's own cap, maxFontSizeMultiplier, lets the line height grow on.
  const isCapped = fontScale > limit;
  const scale = isCapped ? limit : 1;
  const metrics = (isCapped || hasHebrew) && metricsOf(variant, style, scale, hasHebrew);
  // Any other ink was chosen for its ground, which the accent may not stand out on.
  const hebrewInk = color === 'ink' || color === 'fadedInk' ? 'accent' : color;
  const hebrewStyle = [styles.hebrew, inks[hebrewInk], { fontSize: INLINE_HEBREW.fontSize * scale }];
  return (
    <Text
      {...rest}

      {...(isCapped && NEVER_SCALED)}
      style={[styles[variant], styles.english, inks[color], centered && styles.centered, style, metrics]}
    >
      {hasHebrew
        ? runs.map((run, index) =>
            run.isHebrew ? (
              <Text key={index} {...IN_HEBREW} style={hebrewStyle}>
                {run.text}
              </Text>
            ) : (
              run.text
            ),
          )
        : children}
    </Text>
  );
}

export const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);

const styles = StyleSheet.create({
  ...TYPE,
  english: { writingDirection: 'ltr', flexShrink: 1, maxWidth: '100%' },
  hebrew: { fontFamily: FONT.print },
  centered: { textAlign: 'center' },
});
