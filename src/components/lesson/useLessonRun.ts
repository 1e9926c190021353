import { useEffect, useState } from 'react';
import { useAppDispatch, useAppStore } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { course } from '../../services/catalogue/course';
import { answerRecorded } from '../../services/store/events';
import { lessonFinished, lessonStepReached } from '../../services/store/lessonEvents';
import type { Lesson } from '../../utils/course/course';
import type { Outcome } from '../../utils/exercise/grade';
import { openingPlace, placeAfter, placeOnceTried, turnsOf, type Turn } from '../../utils/lesson/lessonRun';
import { planLesson } from '../../utils/lesson/planLesson';
import { newSeed, seededRandom } from '../../utils/random';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';

interface Run {
  turns: Turn[];
  index: number;
  onAnswer: (outcome: Outcome) => void;
  onNext: () => void;
}

/** Undefined once the lesson is finished. */
export function useLessonRun(lesson: Lesson): Run | undefined {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [{ plan, opening }] = useState(() => {
    const saved = store.getState().lessons[lesson.id]?.place;
    const seed = saved?.seed ?? newSeed(Math.random);
    const steps = planLesson(course, lesson, seededRandom(seed));
    return { plan: steps, opening: openingPlace(steps, seed, saved) };
  });
  // The store keeps a bookmark, and is not read again: another tab must not turn this page.
  const [{ place, firstTry }, setRun] = useState<{ place?: LessonPlace; firstTry?: Outcome }>({ place: opening });
  useEffect(() => {
    afterPaint(() => {
      if (firstTry) dispatch(answerRecorded(firstTry));
      dispatch(place ? lessonStepReached({ lessonId: lesson.id, ...place }) : lessonFinished(lesson.id));
    });
  }, [dispatch, firstTry, lesson, place]);

  const onAnswer = (outcome: Outcome): void =>
    setRun((run) =>
      !run.place || run.place.isTried ? run : { place: placeOnceTried(run.place, outcome.correct), firstTry: outcome },
    );
  const onNext = (): void => setRun((run) => ({ place: run.place && placeAfter(plan, run.place) }));
  if (!place) return undefined;
  const turns = turnsOf(plan, place);
  return { turns, index: turns.findIndex(({ id }) => id === place.stepId), onAnswer, onNext };
}
