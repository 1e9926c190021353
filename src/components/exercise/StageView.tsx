import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { Frame } from '../common/Frame';
import { RoomContext } from '../common/maxScale';
import { Body } from '../common/Screen';
import type { Stage } from './useStage';

interface Props extends PropsWithChildren {
  stage: Stage;
  /** The one thing to study, in its frame. */
  framed: ReactNode;
}

/** A frame, and what goes below or beside it. */
export function StageView({ stage: { isSplit, height, restWidth }, framed, children }: Props): ReactElement {
  return (
    <Body style={styles.body}>
      <View style={[styles.stage, isSplit && styles.split, { minHeight: height }]}>
        {framed}
        {children !== undefined && (
          <View style={[styles.rest, isSplit && styles.beside]}>
            <RoomContext value={restWidth}>{children}</RoomContext>
          </View>
        )}
      </View>
    </Body>
  );
}

/** Takes the stage's spare room. */
export function StageFrame({ stage, children }: PropsWithChildren<{ stage: Stage }>): ReactElement {
  const { isSplit, frameWidth: width, height } = stage;
  return <Frame style={[styles.frame, isSplit ? { width, height } : styles.above]}>{children}</Frame>;
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  stage: { gap: SPACE.l, justifyContent: 'center' },
  split: { flexDirection: 'row' },
  frame: { paddingVertical: SPACE.s },
  above: { flexGrow: 1 },
  rest: { gap: SPACE.s },
  beside: { flex: 1, justifyContent: 'center' },
});
