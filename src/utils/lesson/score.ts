import type { LessonPlace } from './lessonRecords';
import type { Step } from './step';

const PASS_PERCENT = 70;
/** Of the twelve words that end the path. */
export const FINALE_PASS = 10;

/** First tries only. */
export interface Score {
  right: number;
  asked: number;
}

export const isPass = ({ right, asked }: Score): boolean => right * 100 >= asked * PASS_PERCENT;

export const isFinale = (step: Step): boolean =>
  step.kind === 'exercise' && (step.isFinale === true || step.checkWord !== undefined);

/** For a run that has been through all of `steps`. */
export function scoreOf(steps: Step[], { missedStepIds }: LessonPlace): Score {
  const asked = steps.filter(({ kind }) => kind === 'exercise');
  return { right: asked.filter(({ id }) => !missedStepIds.includes(id)).length, asked: asked.length };
}
