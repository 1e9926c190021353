import type { ReactElement } from 'react';
import { StepPlayer } from '../steps/StepPlayer';
import { NothingDue, ReviewFinish } from './ReviewFinish';
import { useReviewRun } from './useReviewRun';

export function ReviewScreen(): ReactElement {
  const { work, outcomes, ...run } = useReviewRun();
  if (run.turns.length === 0) return <NothingDue />;
  if (run.index >= run.turns.length) return <ReviewFinish work={work} outcomes={outcomes} />;
  return <StepPlayer title="Review" {...run} />;
}
