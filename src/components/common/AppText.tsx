import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { TYPE, type ColorName } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { isolatedRuns } from '../../utils/hebrewText';
import { scaleLimit } from './scaleLimit';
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
export const IN_HEBREW = { lang: 'he', accessibilityLanguage: 'he' };

/** English text, which may have Hebrew in it. */
export const AppText = memo(function AppText({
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
  const limit =
    fitWidth !== undefined && typeof children === 'string'
      ? Math.max(1, fitWidth / longestWordWidth(children, variant))
      : maxScale;
  return (
    <Text
      {...rest}
      {...scaleLimit(limit)}
      style={[styles[variant], styles.english, inks[color], centered && styles.centered, style]}
    >
      {typeof children === 'string'
        ? isolatedRuns(children).map(({ text, isHebrew }, index) =>
            isHebrew ? (
              <Text key={index} {...IN_HEBREW} style={[styles.hebrew, inks.accent]}>
                {text}
              </Text>
            ) : (
              text
            ),
          )
        : children}
    </Text>
  );
});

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
  // Larger than the English around it, or its dots would be specks.
  hebrew: { fontSize: 24 },
  centered: { textAlign: 'center' },
});
