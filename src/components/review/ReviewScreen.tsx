import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { StepPlayer } from '../steps/StepPlayer';
import { NothingDue, ReviewFinish } from './ReviewFinish';
import { useReviewRun } from './useReviewRun';

function ReviewRun(): ReactElement {
  const { work, outcomes, ...run } = useReviewRun();
  if (run.turns.length === 0) return <NothingDue />;
  if (run.index >= run.turns.length) return <ReviewFinish work={work} outcomes={outcomes} />;
  return <StepPlayer title="Review" {...run} />;
}

/** After a restore or a reset in another tab, it is planned again from what is stored now. */
export function ReviewScreen(): ReactElement {
  return <ReviewRun key={useAppSelector((state) => state.storageStatus.timesReplaced)} />;
}
