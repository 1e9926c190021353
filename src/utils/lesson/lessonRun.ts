import type { Course, Lesson } from '../course/course';
import { cardOfSkill } from '../course/skills';
import type { Outcome } from '../exercise/grade';
import { perRecord } from '../perRecord';
import { newSeed, seededRandom, type Random } from '../random';
import { cardsAtStake } from '../review/credit';
import { roundOf } from './lessonProgress';
import type { LessonPlace, LessonRecord } from './lessonRecords';
import { isFirstTry, turnsOf } from './lessonTurns';
import { planLesson } from './planLesson';
import type { Step } from './step';

/** One going through a lesson. */
export interface LessonRun {
  lessonId: string;
  plan: Step[];
  /** The record's round when it opened. */
  round: number;
  opening: LessonPlace;
}

/** Goes into a saved place, and shows when an update has given its seed another meaning. */
export const hashOf = perRecord((plan: Step[]): number => {
  const text = JSON.stringify(plan.map((step) => [step.id, step.kind === 'exercise' && step.prompt]));
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0, 0);
});

export function startOf(plan: Step[], seed: number): LessonPlace {
  return { seed, stepId: plan[0]?.id ?? '', stepsPassed: 0, missedStepIds: [], answers: {} };
}

/** An answer without `cardIds` is 0.3.0's: it was chosen among other options, and has had its credit. */
function canResume(plan: Step[], saved: LessonPlace): boolean {
  return (
    Object.values(saved.answers ?? {}).every(({ cardIds }) => cardIds) &&
    saved.plan === hashOf(plan) &&
    turnsOf(plan, saved).some(({ id }) => id === saved.stepId)
  );
}

/** At the saved place, or else at the start. */
export function openRun(course: Course, lesson: Lesson, record: LessonRecord | undefined, random: Random): LessonRun {
  const saved = record?.place;
  const lessonId = lesson.id;
  if (saved) {
    const plan = planLesson(course, lesson, seededRandom(saved.seed));
    if (canResume(plan, saved)) return { lessonId, plan, round: roundOf(record), opening: saved };
  }
  const seed = newSeed(random);
  const plan = planLesson(course, lesson, seededRandom(seed));
  // A later round replaces a place that can't be reopened, however far on that was.
  const round = roundOf(record) + (saved ? 1 : 0);
  return { lessonId, plan, round, opening: startOf(plan, seed) };
}

/** A word's meaning has a card too, but it is no sign, and no step can show it. */
function missedCards(course: Course, { slips }: Outcome): string[] {
  const cardIds = slips.flatMap(({ skill }) => cardOfSkill(course, skill) ?? []);
  return [...new Set(cardIds)].filter((cardId) => !course.words.some(({ id }) => id === cardId));
}

export function placeOnceAnswered(
  course: Course,
  place: LessonPlace,
  outcome: Outcome,
  chosenIds: string[],
): LessonPlace {
  const { stepId, missedStepIds, answers } = place;
  const cardIds = isFirstTry(place) ? cardsAtStake(course, outcome) : [];
  return {
    ...place,
    missedStepIds: outcome.correct ? missedStepIds : [...missedStepIds, stepId],
    answers: { ...answers, [stepId]: { chosenIds, missedCardIds: missedCards(course, outcome), cardIds } },
  };
}

/** Undefined after the last step. */
export function placeAfter(plan: Step[], place: LessonPlace): LessonPlace | undefined {
  const turns = turnsOf(plan, place);
  const stepsPassed = turns.findIndex(({ id }) => id === place.stepId) + 1;
  const next = turns[stepsPassed];
  return next && { ...place, stepId: next.id, stepsPassed };
}
