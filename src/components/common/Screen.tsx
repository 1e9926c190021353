import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fresh } from '../../providers/TapGuard';
import { CONTENT_WIDTH, SPACE, TARGET } from '../../providers/theme';
import { themedStyles } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { barScale, MaxScaleContext } from './maxScale';
import { goBack } from '../navigation/navigation';
import { Scroller } from './Scroller';
import { useLayout } from './useLayout';

interface Props extends PropsWithChildren {
  title: string;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A header stays put while the body scrolls, so large text must not let it take over the screen. */
const HEADER_SCALE = 1.15;

/** The least that each takes. */
export const HEADER_HEIGHT = 56;
export const FOOTER_HEIGHT = TARGET + 2 * SPACE.s;

/** A position, such as "3 / 10", at the end of the header. */
export function HeaderCount({ testID, children }: { testID: string; children: string }): ReactElement {
  return (
    <AppText testID={testID} variant="caption" color="fadedInk" style={bodyStyles.count}>
      {children}
    </AppText>
  );
}

const BACK = <Button kind="plain" icon="arrow-left" aria-label="Back" onPress={goBack} />;

export function Screen({ title, isTab, leading = BACK, trailing, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      <Fresh>
        <MaxScaleContext value={HEADER_SCALE}>
          <View style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && leading}
            <AppText role="heading" variant="title" color="accent" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
        </MaxScaleContext>
        {children}
      </Fresh>
    </View>
  );
}

/** A centred column with the screen's margins. */
export const column = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.l,
} as const satisfies ViewStyle;

/** A column with the screen's whole width, so that a browser's scroll bar narrows its margins and not its content. */
export function useScrollingColumn(): ViewStyle {
  return { ...column, width: useLayout().width };
}

export function Body({ children, style }: PropsWithChildren<{ style?: ViewStyle }>): ReactElement {
  const scrollingColumn = useScrollingColumn();
  return (
    <Scroller style={bodyStyles.area} contentContainerStyle={[scrollingColumn, bodyStyles.content, style]}>
      {children}
    </Scroller>
  );
}

/** Controls that stay in reach below the body. Their text grows only so far, and past half the screen they scroll. */
export function Footer({ children, style }: PropsWithChildren<{ style?: ViewStyle }>): ReactElement {
  const styles = useStyles();
  const { height } = useLayout();
  return (
    <MaxScaleContext value={barScale(height)}>
      <ScrollView
        testID="footer"
        alwaysBounceVertical={false}
        style={styles.footer}
        contentContainerStyle={[bodyStyles.controls, style]}
      >
        {children}
      </ScrollView>
    </MaxScaleContext>
  );
}

const bodyStyles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.l, gap: SPACE.l },
  count: { flexShrink: 0 },
  controls: { ...column, paddingVertical: SPACE.s, gap: SPACE.s },
});

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  tabHeader: { paddingHorizontal: SPACE.l },
  // In a browser, one long word would otherwise push the controls out.
  title: { flex: 1, minWidth: 0 },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', borderTopWidth: 1, borderColor: colors.faintRule },
}));
