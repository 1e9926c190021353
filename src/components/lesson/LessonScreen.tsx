import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch, useAppStore } from '../../providers/storeHooks';
import { afterPaint } from '../../services/afterPaint';
import { findLesson } from '../../services/catalogue';
import { course } from '../../services/course';
import { answerRecorded, lessonFinished, lessonStepReached } from '../../services/store/events';
import type { Lesson } from '../../utils/course';
import { openingPlace, turnsOf } from '../../utils/lessonRun';
import { planLesson } from '../../utils/planLesson';
import { newSeed, seededRandom } from '../../utils/random';
import type { LessonPlace } from '../../utils/userData';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { LessonFinish } from './LessonFinish';
import { lessonName } from './lessonName';
import { StepPlayer } from './StepPlayer';

function LessonRun({ lesson }: { lesson: Lesson }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [{ plan, opening }] = useState(() => {
    const saved = store.getState().lessons[lesson.id]?.place;
    const seed = saved?.seed ?? newSeed(Math.random);
    const steps = planLesson(course, lesson, seededRandom(seed));
    return { plan: steps, opening: openingPlace(steps, seed, saved) };
  });
  // The store keeps a bookmark, and is not read again: another tab must not turn this page.
  const [place, setPlace] = useState<LessonPlace | undefined>(opening);
  useEffect(
    () =>
      afterPaint(() =>
        dispatch(place ? lessonStepReached({ lessonId: lesson.id, ...place }) : lessonFinished(lesson.id)),
      ),
    [dispatch, lesson, place],
  );

  const turns = place ? turnsOf(plan, place) : [];
  const index = turns.findIndex(({ id }) => id === place?.stepId);
  const [turn, next] = [turns[index], turns[index + 1]];
  if (!place || !turn) return <LessonFinish lesson={lesson} />;

  return (
    <StepPlayer
      title={lessonName(lesson)}
      turns={turns}
      index={index}
      onAnswer={(answer) => {
        // Only a first try counts: not a miss that has come back, nor a step reopened after its answer.
        if (turn.isRetry || place.isTried) return;
        afterPaint(() => dispatch(answerRecorded(answer)));
        const missedStepIds = answer.correct ? place.missedStepIds : [...place.missedStepIds, turn.id];
        setPlace({ ...place, missedStepIds, isTried: true });
      }}
      onNext={() => setPlace(next && { ...place, stepId: next.id, isTried: false })}
    />
  );
}

export function LessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const lesson = findLesson(lessonId);
  return lesson ? <LessonRun key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}
