import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Exercise } from '../../utils/exercise/exercise';
import type { Box } from './fitText';
import { Prompt } from './Prompt';
import { StageFrame, StageView } from './StageView';
import { Status, useFrameParts, type StatusLine } from './Status';
import type { Stage } from './useStage';

export interface ExerciseStageProps {
  exercise: Exercise;
  stage: Stage;
  status: StatusLine;
  showsReading?: boolean;
  /** Takes the prompt's place. */
  reveal?: (box: Box) => ReactNode;
}

/** A prompt and its status in their frame, with the controls that answer it, which need `answersHeight`. */
export function ExerciseStage({
  exercise,
  stage,
  status,
  showsReading,
  reveal,
  answersHeight,
  children,
}: PropsWithChildren<ExerciseStageProps & { answersHeight: number }>): ReactElement {
  const boxes = useFrameParts(stage, answersHeight);
  return (
    <StageView
      stage={stage}
      framed={
        <StageFrame stage={stage}>
          {reveal?.(boxes.prompt) ?? <Prompt exercise={exercise} box={boxes.prompt} showsReading={showsReading} />}
          <Status line={status} box={boxes.status} fontScale={stage.fontScale} />
        </StageFrame>
      }
    >
      {children}
    </StageView>
  );
}
