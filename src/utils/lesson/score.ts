import type { Outcome } from '../exercise/grade';
import type { LessonPlace } from './lessonRecords';
import type { Step } from './step';

const PASS_PERCENT = 70;
/** The words that end the path, and how many of them must be right. */
export const FINALE_LENGTH = 12;
export const FINALE_PASS = 10;

/** First tries only. */
export interface Score {
  right: number;
  asked: number;
}

export interface Ending {
  score: Score;
  /** Nothing is asked in any lesson but the last. */
  finale: Score;
  /** No earlier run had shown any of the finale's words. */
  isUnseen: boolean;
}

export const missesCheck = ({ finale }: Ending): boolean => finale.asked > 0 && finale.right < FINALE_PASS;

export const isPass = ({ right, asked }: Score): boolean => right * 100 >= asked * PASS_PERCENT;

export const isFinale = (step: Step): boolean => step.kind === 'exercise' && step.checkWord !== undefined;

export const scoreOfOutcomes = (outcomes: Outcome[]): Score => ({
  right: outcomes.filter(({ correct }) => correct).length,
  asked: outcomes.length,
});

export const checkWordsIn = (steps: Step[]): string[] =>
  steps.flatMap((step) => (step.kind === 'exercise' && step.checkWord) || []);

function scoreOf(steps: Step[], { missedStepIds }: LessonPlace): Score {
  const asked = steps.filter(({ kind }) => kind === 'exercise');
  return { right: asked.filter(({ id }) => !missedStepIds.includes(id)).length, asked: asked.length };
}

/** For a run that has been through all of its plan. */
export function endingOf(plan: Step[], place: LessonPlace): Ending {
  const isUnseen = checkWordsIn(plan).every((word) => !place.shownBefore?.includes(word));
  return { score: scoreOf(plan, place), finale: scoreOf(plan.filter(isFinale), place), isUnseen };
}
