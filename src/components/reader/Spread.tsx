import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE } from '../../providers/theme';
import { Frame } from '../common/Frame';
import { STRIP_HEIGHT } from '../common/MoreBelow';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from '../common/Screen';
import { useLayout } from '../common/useLayout';

/** Any wider, and the eye loses its way back to the next line. */
const WIDEST_PAGE = 720;
/** The frame's two rules, and the margin inside them, which also holds a browser's scroll bar. */
const FRAME_RULES = 7;
const MARGIN = { phone: 10, tablet: 40 };
/** The least holds a row of tiles and a reading. Large text gets a larger share. */
const HELP_BELOW = { least: 140, most: 220, share: 0.27, largestShare: 0.3 };
const HELP_BESIDE = { most: 320, share: 0.42 };

const BOOK_SIZE = { phone: 30, tablet: 38 };
/** Large text stops growing where a line would hold less than this many ems, or the view fewer than three lines. */
const LEAST = { width: 4.5, height: 5.4 };

/** The sizes of a page and its help, worked out before anything is drawn. */
interface SpreadSizes {
  /** The help stands beside the page, and not below it. */
  isSplit: boolean;
  width: number;
  textWidth: number;
  /** About what is seen of the page. */
  textHeight: number;
  helpWidth: number;
  helpHeight: number;
}

export function useSpread(): SpreadSizes {
  const { width: screenWidth, height, fontScale, isLandscape: isSplit, isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(screenWidth, isSplit ? CONTENT_WIDTH : WIDEST_PAGE) - 2 * SPACE.s;
  const helpWidth = isSplit ? Math.min(HELP_BESIDE.most, Math.round(width * HELP_BESIDE.share)) : width - 2 * SPACE.s;
  const usualHelp = Math.max(HELP_BELOW.least, Math.min(HELP_BELOW.most, height * HELP_BELOW.share));
  const helpHeight = Math.round(Math.max(usualHelp, Math.min(usualHelp * fontScale, height * HELP_BELOW.largestShare)));
  const pageWidth = isSplit ? width - helpWidth - SPACE.s : width;
  return {
    isSplit,
    width,
    textWidth: pageWidth - 2 * (FRAME_RULES + MARGIN[isTablet ? 'tablet' : 'phone']),
    textHeight:
      height - top - bottom - HEADER_HEIGHT - 2 * FRAME_RULES - (isSplit ? SPACE.s : helpHeight + FOOTER_HEIGHT),
    helpWidth,
    helpHeight,
  };
}

/** Of the type, in a view `height` tall. */
export function useBookSize(height: number): number {
  const { isTablet, fontScale } = useLayout();
  const { textWidth } = useSpread();
  const usual = BOOK_SIZE[isTablet ? 'tablet' : 'phone'];
  const most = Math.max(usual, Math.min(textWidth / LEAST.width, (height - STRIP_HEIGHT) / LEAST.height));
  return Math.floor(Math.min(most, usual * Math.max(1, fontScale)));
}

interface Props extends PropsWithChildren {
  help: ReactNode;
  /** Below the help. */
  controls?: ReactNode;
}

/** A framed page, with its help below it or beside it. */
export function Spread({ help, controls, children }: Props): ReactElement {
  const { isSplit, width, helpWidth, helpHeight } = useSpread();
  return (
    <View style={[styles.spread, isSplit && styles.split, { width }]}>
      <Frame style={styles.page}>{children}</Frame>
      <View style={isSplit && { width: helpWidth }}>
        <View style={isSplit ? styles.beside : { height: helpHeight }}>{help}</View>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { flex: 1, alignSelf: 'center' },
  // The help is on the side where the lines end.
  split: { flexDirection: 'row-reverse', gap: SPACE.s, paddingBottom: SPACE.s },
  page: { flex: 1, alignItems: 'stretch', padding: FRAME_RULES - 2 },
  beside: { flex: 1 },
});
