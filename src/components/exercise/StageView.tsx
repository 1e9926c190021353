import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { Frame } from '../common/Frame';
import { Body } from '../common/Screen';
import type { Stage } from './useStage';

interface Props extends PropsWithChildren {
  stage: Stage;
  /** The one thing to study. */
  framed: ReactNode;
}

/** A frame that takes the spare room, and what goes below or beside it. */
export function StageView({ stage: { isSplit, frameWidth, height }, framed, children }: Props): ReactElement {
  return (
    <Body style={styles.body}>
      <View style={[styles.stage, isSplit && styles.split, { minHeight: height }]}>
        <Frame style={[styles.frame, isSplit ? { width: frameWidth, height } : styles.above]}>{framed}</Frame>
        <View style={[styles.rest, isSplit && styles.beside]}>{children}</View>
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  stage: { gap: SPACE.l },
  split: { flexDirection: 'row' },
  frame: { paddingVertical: SPACE.s },
  above: { flexGrow: 1 },
  rest: { gap: SPACE.s },
  beside: { flex: 1, justifyContent: 'center' },
});
