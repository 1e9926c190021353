import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { today } from '../../services/store/clock';
import { answerRecorded, reviewFinished } from '../../services/store/events';
import { selectDueWork } from '../../services/store/reviewSelectors';
import type { Outcome } from '../../utils/exercise/grade';
import { turnsOf } from '../../utils/lesson/lessonRun';
import { planReview } from '../../utils/review/planReview';
import { StepPlayer } from '../steps/StepPlayer';
import { NothingDue, ReviewFinish } from './ReviewFinish';

/** A miss does not come back within a review, which stays short: the schedule makes it due again at once. */
export function ReviewScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [{ turns, work }] = useState(() => {
    const state = store.getState();
    const plan = planReview(course, { ...state, today: today() }, Math.random);
    return { turns: turnsOf(plan, { seed: 0, missedStepIds: [] }), work: selectDueWork(state, new Date()) };
  });
  const [index, setIndex] = useState(0);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  if (turns.length === 0) return <NothingDue />;
  if (index === turns.length) return <ReviewFinish work={work} outcomes={outcomes} />;

  const answer = (outcome: Outcome): void => {
    dispatch(answerRecorded(outcome));
    setOutcomes([...outcomes, outcome]);
    // The day's work is done with the last answer, even if the line after it is left unread.
    if (outcomes.length + 1 === turns.filter(({ step }) => step.kind === 'exercise').length) dispatch(reviewFinished());
  };
  return <StepPlayer title="Review" turns={turns} index={index} onAnswer={answer} onNext={() => setIndex(index + 1)} />;
}
