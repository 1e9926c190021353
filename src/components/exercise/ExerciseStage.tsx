import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Exercise } from '../../utils/exercise/exercise';
import { Appear } from '../common/Appear';
import type { Box } from './fitText';
import { StageFrame, StageView } from './StageView';
import { Status, useFrameParts, type StatusLine } from './Status';
import type { Stage } from './useStage';

export interface PromptProps {
  exercise: Exercise;
  box: Box;
}

interface Framed {
  exercise: Exercise;
  stage: Stage;
  status: StatusLine;
  Prompt: ComponentType<PromptProps>;
  /** Takes the prompt's place. */
  reveal?: (box: Box) => ReactNode;
}

export interface AnswerViewProps extends Framed {
  /** One option, or the tiles in the order that they were placed. */
  chosenIds: string[];
  isAnswered: boolean;
  /** The learner has not met this kind before. */
  showsHow?: boolean;
  onTap: (optionId: string) => void;
}

/** A prompt and its status in their frame, with the controls that answer it, which need `answersHeight`. */
export function ExerciseStage({
  exercise,
  stage,
  status,
  Prompt,
  reveal,
  answersHeight,
  children,
}: PropsWithChildren<Framed & { answersHeight: number }>): ReactElement {
  const boxes = useFrameParts(stage, answersHeight);
  return (
    <StageView
      stage={stage}
      framed={
        <StageFrame stage={stage}>
          {reveal?.(boxes.prompt) ?? (
            <Appear style={[styles.prompt, { height: boxes.prompt.height }]}>
              <Prompt exercise={exercise} box={boxes.prompt} />
            </Appear>
          )}
          <Status line={status} box={boxes.status} fontScale={stage.fontScale} />
        </StageFrame>
      }
    >
      {children}
    </StageView>
  );
}

const styles = StyleSheet.create({ prompt: { alignItems: 'center', justifyContent: 'center' } });
