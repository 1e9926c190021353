import { useEffect, useState } from 'react';
import { useAppStore } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { afterPaint } from '../../services/platform/afterPaint';
import { answerRecorded } from '../../services/store/events';
import { lessonFinished, lessonStepReached } from '../../services/store/lessonEvents';
import type { Lesson } from '../../utils/course/course';
import type { Outcome } from '../../utils/exercise/grade';
import { isAnsweredElsewhere, roundOf } from '../../utils/lesson/lessonProgress';
import type { LessonPlace, LessonRecord } from '../../utils/lesson/lessonRecords';
import { canResume, placeAfter, placeOnceAnswered, startOf } from '../../utils/lesson/lessonRun';
import { turnsOf } from '../../utils/lesson/lessonTurns';
import { planLesson } from '../../utils/lesson/planLesson';
import { isFinale, isPass, scoreOf, type Score } from '../../utils/lesson/score';
import type { Step } from '../../utils/lesson/step';
import { newSeed, seededRandom } from '../../utils/random';
import type { Run } from '../steps/StepPlayer';

export interface Ending {
  score: Score;
  /** Nothing is asked in any lesson but the last. */
  finale: Score;
}

interface Progress {
  place: LessonPlace;
  /** Set by the answer that led to this place, if that one counts. */
  firstTry?: Outcome;
  isOver?: boolean;
}

function openRun(
  lesson: Lesson,
  record: LessonRecord | undefined,
): { plan: Step[]; round: number; opening: LessonPlace } {
  const saved = record?.place;
  const seed = saved?.seed ?? newSeed(Math.random);
  const plan = planLesson(course, lesson, seededRandom(seed));
  if (saved && canResume(plan, saved)) return { plan, round: roundOf(record), opening: saved };
  // A later round replaces a place that can't be reopened, however far on that was.
  return { plan, round: roundOf(record) + (saved ? 1 : 0), opening: startOf(plan, seed) };
}

export function useLessonRun(lesson: Lesson): Run | Ending {
  const store = useAppStore();
  const [{ plan, round, opening }] = useState(() => openRun(lesson, store.getState().lessons[lesson.id]));
  // The store keeps a bookmark, and is not listened to: another tab must not turn this page.
  const [{ place, firstTry, isOver }, setProgress] = useState<Progress>({ place: opening });

  useEffect(() => {
    if (place === opening && !isOver) return;
    afterPaint(() => {
      const lessonId = lesson.id;
      if (firstTry && !isAnsweredElsewhere(store.getState().lessons[lessonId], round, place))
        store.dispatch(answerRecorded(firstTry));
      if (isOver) store.dispatch(lessonFinished(lessonId, { round, isPass: isPass(scoreOf(plan, place)) }));
      else store.dispatch(lessonStepReached({ lessonId, round, ...place }));
    });
  }, [firstTry, isOver, lesson, opening, place, plan, round, store]);

  // These two never change, so that a step is not drawn again when it comes into view.
  const onAnswer = (outcome: Outcome, chosenIds: string[]): void =>
    setProgress((last) => {
      const answered = placeOnceAnswered(course, last.place, outcome, chosenIds);
      if (answered === last.place) return last;
      return { place: answered, firstTry: plan.some(({ id }) => id === answered.stepId) ? outcome : undefined };
    });
  const onNext = (): void =>
    setProgress((last) => {
      const next = placeAfter(plan, last.place);
      return { place: next ?? last.place, isOver: !next };
    });

  if (isOver) return { score: scoreOf(plan, place), finale: scoreOf(plan.filter(isFinale), place) };
  const turns = turnsOf(plan, place);
  const index = turns.findIndex(({ id }) => id === place.stepId);
  return { turns, index, answers: place.answers ?? {}, onAnswer, onNext };
}
