import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { answerRecorded } from '../../services/store/events';
import { selectDueWork } from '../../services/store/reviewSelectors';
import { turnsOf } from '../../utils/lesson/lessonRun';
import { planReview } from '../../utils/review/planReview';
import { newSeed } from '../../utils/random';
import { StepPlayer } from '../steps/StepPlayer';
import { NothingDue, ReviewFinish } from './ReviewFinish';

/** A miss does not come back within a review, which stays short: the schedule makes it due again at once. */
export function ReviewScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [{ turns, scheduleBefore }] = useState(() => {
    const state = store.getState();
    const plan = planReview(course, selectDueWork(state, new Date()), Math.random);
    return { turns: turnsOf(plan, { seed: newSeed(Math.random), missedStepIds: [] }), scheduleBefore: state.schedule };
  });
  const [index, setIndex] = useState(0);
  if (turns.length === 0) return <NothingDue />;
  if (index === turns.length) return <ReviewFinish scheduleBefore={scheduleBefore} />;
  return (
    <StepPlayer
      title="Review"
      turns={turns}
      index={index}
      onAnswer={(outcome) => dispatch(answerRecorded(outcome))}
      onNext={() => setIndex((last) => last + 1)}
    />
  );
}
