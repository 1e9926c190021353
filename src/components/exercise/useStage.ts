import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../providers/theme';
import { useLayout } from '../common/useLayout';
import type { Box } from './fitText';

/** The header, the progress bar and the body's margins. */
const CHROME_HEIGHT = 92;
const FOOTER_HEIGHT = 73;
/** Side by side, the options need more of the width than the prompt. */
const FRAME_SHARE = 0.4;
/** Above this, a tablet's frame would be mostly empty. */
const MAX_HEIGHT = 860;

/** The room for a question, worked out before anything is drawn, so that the first frame is right. */
export interface Stage extends Box {
  /** The prompt stands beside the options, and not above them. */
  isSplit: boolean;
  frameWidth: number;
  restWidth: number;
  fontScale: number;
}

export function useStage({ hasFooter }: { hasFooter: boolean }): Stage {
  const { contentWidth: width, height, fontScale, isSidewaysPhone: isSplit } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const frameWidth = isSplit ? Math.round(width * FRAME_SHARE) : width;
  return {
    width,
    height: Math.min(MAX_HEIGHT, height - top - bottom - CHROME_HEIGHT - (hasFooter ? FOOTER_HEIGHT : 0)),
    isSplit,
    frameWidth,
    restWidth: isSplit ? width - frameWidth - SPACE.l : width,
    fontScale,
  };
}

/** What the frame has left, with something `restHeight` tall below it. */
export function frameBox({ isSplit, frameWidth, height }: Stage, restHeight: number): Box {
  return { width: frameWidth, height: isSplit ? height : height - restHeight - SPACE.l };
}
