import { startTransition, useRef, useState } from 'react';
import { useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { afterPaint } from '../../services/platform/afterPaint';
import { today } from '../../services/store/clock';
import { answerRecorded } from '../../services/store/events';
import { selectDueWork } from '../../services/store/reviewSelectors';
import { finishPassage, finishReview } from '../../services/store/runThunks';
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

const outcomesOf = ({ answers }: Progress): Outcome[] => Object.values(answers).map(({ outcome }) => outcome);

export function useReviewRun(): Run & ReviewResult {
  const store = useAppStore();
  const [{ turns, work }] = useState(() => openReview(store.getState()));
  const [progress, setProgress] = useState<Progress>({ index: 0, answers: {} });
  // The handlers go by this, so that they never change and no step is drawn again.
  const latest = useRef(progress);
  const questionCount = turns.filter(({ step }) => step.kind === 'exercise').length;

  const onAnswer = (outcome: Outcome, chosenIds: string[]): void => {
    const { index, answers } = latest.current;
    // React Compiler skips a whole hook that has an expression like this for a key.
    const id = turns[index]?.id ?? '';
    latest.current = { index, answers: { ...answers, [id]: { outcome, chosenIds } } };
    // The step shows its own verdict, and the rest of the screen can follow a frame later.
    startTransition(() => setProgress(latest.current));
    const outcomes = outcomesOf(latest.current);
    afterPaint(() => {
      store.dispatch(answerRecorded(outcome));
      // The day's work is done with the last answer, even if the passage after it is left unread.
      if (outcomes.length === questionCount) store.dispatch(finishReview(outcomes));
    });
  };
  const onNext = (): void => {
    const step = turns[latest.current.index]?.step;
    latest.current = { ...latest.current, index: latest.current.index + 1 };
    setProgress(latest.current);
    if (step?.kind === 'passage') store.dispatch(finishPassage(step.passage, questionCount === 0));
  };

  return { turns, ...progress, onAnswer, onNext, work, outcomes: outcomesOf(progress) };
}
