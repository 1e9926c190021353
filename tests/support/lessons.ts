import { course } from '../../src/services/catalogue/course';
import { rightOptions } from '../../src/utils/exercise/exercise';
import { turnsOf } from '../../src/utils/lesson/lessonRun';
import { planLesson } from '../../src/utils/lesson/planLesson';
import { seededRandom } from '../../src/utils/random';
import { TIME } from './records';

const SEED = 7;

function turnsAt(lesson, place) {
  return turnsOf(planLesson(course, lesson, seededRandom(place.seed)), place).map((turn) => {
    const exercise = turn.step.draw?.(seededRandom(turn.seed));
    const rightPlaces = exercise && rightOptions(exercise).map((option) => exercise.options.indexOf(option));
    return { ...turn, lesson, kind: exercise?.kind ?? turn.step.kind, exercise, rightPlaces };
  });
}

/** What a saved place shows, with the places on the screen of its right options. */
export function turnAt(lessons, lessonId: string) {
  const { place } = lessons[lessonId];
  const lesson = course.lessons.find(({ id }) => id === lessonId);
  return turnsAt(lesson, place).find(({ id }) => id === place.stepId);
}

/** Every step of one run of the path. */
export const wholePath = () => course.lessons.flatMap((lesson) => turnsAt(lesson, { seed: SEED, missedStepIds: [] }));

/** The tables of a learner who has stopped at a step of `wholePath`. */
export const stoppedAt = ({ lesson: { id: lessonId }, id: stepId }) => ({
  lessons: {
    [lessonId]: { lessonId, finishedAt: null, place: { seed: SEED, stepId, missedStepIds: [], isTried: false } },
  },
  continue: { screen: 'lesson', section: 'lessons', itemId: lessonId, updatedAt: TIME },
});

/** The taps that answer an exercise, as places among its options. */
export function answerPlaces({ exercise, rightPlaces }, correct: boolean): number[] {
  if (correct) return rightPlaces;
  const wrong = exercise.options.findIndex((_, place) => !rightPlaces.includes(place));
  return [wrong, ...rightPlaces.slice(1)];
}
