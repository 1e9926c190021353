import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE, type ColorName } from '../../providers/theme';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from '../common/AppText';
import { FRAME_INSET } from '../common/Frame';
import Icon, { type IconName } from '../common/Icon';
import { fittingScale, type Box } from './fitText';
import { frameBox, type Stage } from './useStage';

const ICON_SIZE = 24;
const MAX_SHARE = 0.3;

export interface StatusLine {
  text: string;
  /** Tells a child who reads no English what to do. */
  icon: IconName;
  color?: ColorName;
}

/** A frame's inside: room for the prompt, and below it for a status that can change without moving the prompt. */
export function useFrameParts(stage: Stage, restHeight: number): { prompt: Box; status: Box } {
  // A hook, so that the compiler keeps its boxes, and the prompt with them, from one answer to the next.
  'use memo';
  const frame = frameBox(stage, restHeight);
  const { fontScale } = stage;
  const [width, height] = [frame.width - 2 * FRAME_INSET, frame.height - 2 * (SPACE.s + 2)];
  const twoLines = 2 * TYPE.body.lineHeight;
  const statusHeight = Math.max(twoLines, Math.min(twoLines * fontScale, height * MAX_SHARE));
  return { prompt: { width, height: height - statusHeight }, status: { width, height: statusHeight } };
}

export function Status({ line, box, fontScale }: { line: StatusLine; box: Box; fontScale: number }): ReactElement {
  const colors = useColors();
  const { text, icon, color = 'fadedInk' } = line;
  const textBox = { ...box, width: box.width - ICON_SIZE - SPACE.s };
  return (
    <View style={[styles.status, { minHeight: box.height, maxWidth: box.width }]}>
      <Icon name={icon} color={colors[color]} size={ICON_SIZE} />
      <AppText color={color} maxScale={fittingScale([text], 'body', textBox, fontScale)}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', gap: SPACE.s },
});
