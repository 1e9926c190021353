import type { Step } from './step';
import type { LessonPlace } from './lessonRecords';

/** Steps between a miss and its return: enough that the answer is read again, and not just remembered. */
const RETRY_GAP = 3;

/** A step, as one run of a lesson reaches it. */
export interface Turn {
  id: string;
  step: Step;
  /** Draws its exercise, so that reopening the step shows the same one. */
  seed: number;
  isRetry: boolean;
}

/** The plan, with each missed step coming back once. */
export function turnsOf(plan: Step[], { seed, missedStepIds }: Pick<LessonPlace, 'seed' | 'missedStepIds'>): Turn[] {
  const retries = plan.flatMap((step, index) => {
    const turn = { id: `${step.id}:again`, step, seed: seed - index - 1, isRetry: true };
    return missedStepIds.includes(step.id) ? { turn, after: Math.min(index + RETRY_GAP, plan.length - 1) } : [];
  });
  return plan.flatMap((step, index) => [
    { id: step.id, step, seed: seed + index + 1, isRetry: false },
    ...retries.flatMap(({ turn, after }) => (after === index ? turn : [])),
  ]);
}

/** The saved place, or the start if there is none or the lesson no longer has its step. */
export function openingPlace(plan: Step[], seed: number, saved?: LessonPlace | null): LessonPlace {
  if (saved && turnsOf(plan, saved).some(({ id }) => id === saved.stepId)) return saved;
  return { seed, stepId: plan[0]?.id ?? '', missedStepIds: [], isTried: false };
}

export function placeOnceTried(place: LessonPlace, correct: boolean): LessonPlace {
  const { stepId, missedStepIds } = place;
  return { ...place, isTried: true, missedStepIds: correct ? missedStepIds : [...missedStepIds, stepId] };
}

/** Undefined after the last step. A miss that comes back has had its first try, the only one that counts. */
export function placeAfter(plan: Step[], place: LessonPlace): LessonPlace | undefined {
  const turns = turnsOf(plan, place);
  const next = turns[turns.findIndex(({ id }) => id === place.stepId) + 1];
  return next && { ...place, stepId: next.id, isTried: next.isRetry };
}
