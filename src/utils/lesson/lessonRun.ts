import type { Course } from '../course/course';
import { cardOfSkill } from '../course/skills';
import type { Outcome } from '../exercise/grade';
import type { LessonPlace } from './lessonRecords';
import { turnsOf } from './lessonTurns';
import type { Step } from './step';

function hashOf(plan: Step[]): number {
  const text = JSON.stringify(plan.map((step) => [step.id, step.kind === 'exercise' && step.prompt]));
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0, 0);
}

export function startOf(plan: Step[], seed: number): LessonPlace {
  const stepId = plan[0]?.id ?? '';
  return { seed, plan: hashOf(plan), stepId, stepsPassed: 0, missedStepIds: [], answers: {}, isTried: false };
}

/** False once an update has changed the plan, or taken the step away. */
export function canResume(plan: Step[], saved: LessonPlace): boolean {
  return saved.plan === hashOf(plan) && turnsOf(plan, saved).some(({ id }) => id === saved.stepId);
}

/** A word's meaning has a card too, but it is no sign, and no step can show it. */
function missedCards(course: Course, { slips }: Outcome): string[] {
  const cardIds = slips.flatMap(({ skill }) => cardOfSkill(course, skill) ?? []);
  return [...new Set(cardIds)].filter((cardId) => !course.words.some(({ id }) => id === cardId));
}

/** An answer already given stands. */
export function placeOnceAnswered(
  course: Course,
  place: LessonPlace,
  outcome: Outcome,
  chosenIds: string[],
): LessonPlace {
  const { stepId, missedStepIds, answers } = place;
  if (answers?.[stepId]) return place;
  return {
    ...place,
    missedStepIds: outcome.correct ? missedStepIds : [...missedStepIds, stepId],
    answers: { ...answers, [stepId]: { chosenIds, missedCardIds: missedCards(course, outcome) } },
  };
}

/** Undefined after the last step. */
export function placeAfter(plan: Step[], place: LessonPlace): LessonPlace | undefined {
  const turns = turnsOf(plan, place);
  const stepsPassed = turns.findIndex(({ id }) => id === place.stepId) + 1;
  const next = turns[stepsPassed];
  return next && { ...place, stepId: next.id, stepsPassed };
}
