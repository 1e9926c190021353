import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { today } from '../../services/store/clock';
import { answerRecorded, reviewFinished } from '../../services/store/events';
import { selectDueWork } from '../../services/store/reviewSelectors';
import type { Outcome } from '../../utils/exercise/grade';
import { turnsOf } from '../../utils/lesson/lessonTurns';
import { planReview } from '../../utils/review/planReview';
import { StepPlayer } from '../steps/StepPlayer';
import { NothingDue, ReviewFinish } from './ReviewFinish';

interface Answer {
  outcome: Outcome;
  chosenIds: string[];
}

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
  const [answers, setAnswers] = useState<Record<string, Answer>>({});
  const outcomes = Object.values(answers).map(({ outcome }) => outcome);
  const turn = turns[index];
  if (turns.length === 0) return <NothingDue />;
  if (!turn) return <ReviewFinish work={work} outcomes={outcomes} />;

  const answer = (outcome: Outcome, chosenIds: string[]): void => {
    dispatch(answerRecorded(outcome));
    setAnswers((earlier) => ({ ...earlier, [turn.id]: { outcome, chosenIds } }));
    // The day's work is done with the last answer, even if the line after it is left unread.
    if (turn === turns.findLast(({ step }) => step.kind === 'exercise')) dispatch(reviewFinished());
  };
  return (
    <StepPlayer
      title="Review"
      turns={turns}
      index={index}
      answers={answers}
      onAnswer={answer}
      onNext={() => setIndex(index + 1)}
    />
  );
}
