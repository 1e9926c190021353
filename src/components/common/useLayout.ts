import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE } from '../../providers/theme';
import { RoomContext } from './maxScale';

const TABLET_SIDE = 600;

export interface Layout {
  /** The window, less the notches at its sides. */
  width: number;
  height: number;
  /** The width inside a screen's margins. */
  contentWidth: number;
  fontScale: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** There is so little height that screens put their two parts side by side. */
  isSidewaysPhone: boolean;
  /** The widths of those two parts: the framed Hebrew, and what goes below or beside it. */
  frameWidth: number;
  restWidth: number;
}

export function useLayout(): Layout {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const isTablet = Math.min(windowWidth, height) >= TABLET_SIDE;
  const isLandscape = windowWidth > height;
  const isSidewaysPhone = isLandscape && !isTablet;
  const contentWidth = Math.min(width, CONTENT_WIDTH) - 2 * SPACE.l;
  return {
    width,
    height,
    contentWidth,
    fontScale,
    isTablet,
    isLandscape,
    isSidewaysPhone,
    frameWidth: isSidewaysPhone ? contentWidth / 2 : contentWidth,
    restWidth: isSidewaysPhone ? contentWidth / 2 - SPACE.l : contentWidth,
  };
}

/** The width that a part has: the screen's, or that of the panel or column that it stands in. */
export function useRoom(): number {
  const { contentWidth } = useLayout();
  return useContext(RoomContext) ?? contentWidth;
}

/** As many equal columns as fit, where each needs `minWidth` at the normal text size. */
export function columnsFor({ contentWidth, fontScale }: Layout, minWidth: number): { count: number; width: number } {
  const count = Math.max(1, Math.floor((contentWidth + SPACE.s) / (minWidth * Math.max(1, fontScale) + SPACE.s)));
  return { count, width: Math.floor((contentWidth + SPACE.s) / count) - SPACE.s };
}
