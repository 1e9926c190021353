import { startTransition, useRef, useState } from 'react';
import { useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { afterPaint } from '../../services/platform/afterPaint';
import { finishLesson, saveLessonPlace } from '../../services/store/runThunks';
import type { Lesson } from '../../utils/course/course';
import type { Outcome } from '../../utils/exercise/grade';
import type { LessonPlace } from '../../utils/lesson/lessonRecords';
import { openRun, placeAfter, placeOnceAnswered } from '../../utils/lesson/lessonRun';
import { turnsOf } from '../../utils/lesson/lessonTurns';
import { endingOf, type Ending } from '../../utils/lesson/score';
import type { Run } from '../steps/StepPlayer';

export function useLessonRun(lesson: Lesson): Run | Ending {
  const store = useAppStore();
  const [run] = useState(() => openRun(course, lesson, store.getState().lessons[lesson.id], Math.random));
  // The store keeps a bookmark, and is not listened to: another tab must not turn this page.
  const [place, setPlace] = useState(run.opening);
  const [isOver, setIsOver] = useState(false);
  // The handlers go by this, so that they never change and no step is drawn again. It is empty once the run is over.
  const latest = useRef<LessonPlace | undefined>(run.opening);

  const moveTo = (next: LessonPlace, outcome?: Outcome): void => {
    latest.current = next;
    setPlace(next);
    afterPaint(() => store.dispatch(saveLessonPlace(run, next, outcome)));
  };
  const onAnswer = (outcome: Outcome, chosenIds: string[]): void => {
    const last = latest.current;
    // The step shows its own verdict, and the rest of the screen can follow a frame later.
    if (last) startTransition(() => moveTo(placeOnceAnswered(course, last, outcome, chosenIds), outcome));
  };
  const onNext = (): void => {
    const last = latest.current;
    if (!last) return;
    const next = placeAfter(run.plan, last);
    if (next) return moveTo(next);
    latest.current = undefined;
    setIsOver(true);
    afterPaint(() => store.dispatch(finishLesson(run, last)));
  };

  if (isOver) return endingOf(run.plan, place);
  const turns = turnsOf(run.plan, place);
  const index = turns.findIndex(({ id }) => id === place.stepId);
  return { turns, index, answers: place.answers ?? {}, onAnswer, onNext };
}
