import { useEffect, useState } from 'react';
import { useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { afterPaint } from '../../services/platform/afterPaint';
import { today } from '../../services/store/clock';
import { answerRecorded, reviewFinished } from '../../services/store/events';
import { selectDueWork } from '../../services/store/reviewSelectors';
import type { RootState } from '../../services/store/store';
import type { Outcome } from '../../utils/exercise/grade';
import { turnsOf, type Turn } from '../../utils/lesson/lessonTurns';
import type { DueWork } from '../../utils/review/dueWork';
import { planReview } from '../../utils/review/planReview';
import type { Run } from '../steps/StepPlayer';

export interface ReviewResult {
  /** What was due when the review began. */
  work: DueWork;
  outcomes: Outcome[];
}

interface Progress {
  index: number;
  answers: Record<string, { outcome: Outcome; chosenIds: string[] }>;
}

/** A miss does not come back within a review, which stays short: the schedule makes it due again at once. */
function openReview(state: RootState): { turns: Turn[]; work: DueWork } {
  const plan = planReview(course, { ...state, today: today() }, Math.random);
  return { turns: turnsOf(plan, { seed: 0, missedStepIds: [] }), work: selectDueWork(state, new Date()) };
}

export function useReviewRun(): Run & ReviewResult {
  const store = useAppStore();
  const [{ turns, work }] = useState(() => openReview(store.getState()));
  const [{ index, answers }, setProgress] = useState<Progress>({ index: 0, answers: {} });
  const outcomes = Object.values(answers).map(({ outcome }) => outcome);

  // The day's work is done with the last answer, even if the line after it is left unread.
  const isAnswered = turns.length > 0 && turns.every(({ id, step }) => step.kind !== 'exercise' || id in answers);
  useEffect(() => {
    if (isAnswered) afterPaint(() => store.dispatch(reviewFinished()));
  }, [isAnswered, store]);

  // These two never change, so that a step is not drawn again when it comes into view.
  const onAnswer = (outcome: Outcome, chosenIds: string[]): void => {
    afterPaint(() => store.dispatch(answerRecorded(outcome)));
    setProgress((last) => {
      const turn = turns[last.index];
      return turn ? { ...last, answers: { ...last.answers, [turn.id]: { outcome, chosenIds } } } : last;
    });
  };
  const onNext = (): void => setProgress((last) => ({ ...last, index: last.index + 1 }));

  return { turns, index, answers, onAnswer, onNext, work, outcomes };
}
