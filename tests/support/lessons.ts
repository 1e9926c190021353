import { course } from '../../src/services/catalogue/course';
import { rightOptions } from '../../src/utils/exercise/exercise';
import { hashOf, startOf } from '../../src/utils/lesson/lessonRun';
import { turnsOf } from '../../src/utils/lesson/lessonTurns';
import { planLesson } from '../../src/utils/lesson/planLesson';
import { seededRandom } from '../../src/utils/random';
import { TIME } from './records';

const SEED = 7;

export const planOf = (lesson, seed = SEED) => planLesson(course, lesson, seededRandom(seed));

/** A turn with its exercise, and the places on the screen of its right options. */
export function drawn(turn) {
  const exercise = turn.step.draw?.(seededRandom(turn.seed));
  const rightPlaces = exercise && rightOptions(exercise).map((option) => exercise.options.indexOf(option));
  return { ...turn, kind: exercise?.kind ?? turn.step.kind, exercise, rightPlaces };
}

/** What a saved place shows. Nothing is saved of a first step, which is the same for every seed. */
export function turnAt(lessons, lessonId: string) {
  const lesson = course.lessons.find(({ id }) => id === lessonId);
  const saved = lessons?.[lessonId]?.place;
  const plan = planOf(lesson, saved?.seed);
  const place = saved ?? startOf(plan, SEED);
  return drawn(turnsOf(plan, place).find(({ id }) => id === place.stepId));
}

/** Every step of one run of the path, each with the place of a learner who has come to it without a miss. */
export const wholePath = () =>
  course.lessons.flatMap((lesson) => {
    const plan = planOf(lesson);
    const start = { ...startOf(plan, SEED), plan: hashOf(plan) };
    return turnsOf(plan, start).map((turn, stepsPassed) => ({
      ...drawn(turn),
      lesson,
      place: { ...start, stepId: turn.id, stepsPassed },
    }));
  });

/** The tables of a learner who has stopped at a step of `wholePath`. */
export const stoppedAt = ({ lesson: { id: lessonId }, place }, missedStepIds: string[] = []) => ({
  lessons: { [lessonId]: { lessonId, finishedAt: null, place: { ...place, missedStepIds } } },
  continue: { screen: 'lesson', section: 'lessons', itemId: lessonId, updatedAt: TIME },
});

/** The taps that answer an exercise, as places among its options. */
export function answerPlaces({ exercise, rightPlaces }, correct: boolean): number[] {
  if (correct) return rightPlaces;
  const wrong = exercise.options.findIndex((_, place) => !rightPlaces.includes(place));
  return [wrong, ...rightPlaces.slice(1)];
}

/** These wait for Check. */
export const isChecked = ({ kind }) => kind === 'build' || kind === 'say';
/** These wait for "Hear it". */
export const isRevealed = ({ kind }) => kind === 'soundOut' || kind === 'row';
