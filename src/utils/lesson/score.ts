import type { Outcome } from '../exercise/grade';
import { isInLastCheck, lastCheckOf } from './lastCheck';
import type { LessonPlace } from './lessonRecords';
import type { Step } from './step';

const PASS_PERCENT = 70;

/** First tries only. */
export interface Score {
  right: number;
  asked: number;
}

export interface Ending {
  score: Score;
  /** Only the last lesson has one. */
  lastCheck?: Score & { blindSpotIds: string[] };
}

export const isPass = ({ right, asked }: Score): boolean => right * 100 >= asked * PASS_PERCENT;

export const passesLesson = ({ score, lastCheck }: Ending): boolean => isPass(score) && !lastCheck?.blindSpotIds.length;

export const scoreOfOutcomes = (outcomes: Outcome[]): Score => ({
  right: outcomes.filter(({ correct }) => correct).length,
  asked: outcomes.length,
});

function scoreOf(steps: Step[], { missedStepIds }: LessonPlace): Score {
  const asked = steps.filter(({ kind }) => kind === 'exercise');
  return { right: asked.filter(({ id }) => !missedStepIds.includes(id)).length, asked: asked.length };
}

/** For a run that has been through all of its plan. */
export function endingOf(plan: Step[], place: LessonPlace): Ending {
  const { words, blindSpotIds } = lastCheckOf(plan, place.answers);
  const score = scoreOf([...plan.filter((step) => !isInLastCheck(step)), ...words], place);
  return words.length > 0 ? { score, lastCheck: { ...scoreOf(words, place), blindSpotIds } } : { score };
}
