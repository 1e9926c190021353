import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { findLesson } from '../../services/catalogue/catalogue';
import type { Lesson } from '../../utils/course/course';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { StepPlayer } from '../steps/StepPlayer';
import { LessonFinish } from './LessonFinish';
import { lessonName } from './lessonName';
import { useLessonRun } from './useLessonRun';

function LessonRun({ lesson, onAgain }: { lesson: Lesson; onAgain: () => void }): ReactElement {
  const run = useLessonRun(lesson);
  if ('score' in run) return <LessonFinish lesson={lesson} {...run} onAgain={onAgain} />;
  return <StepPlayer title={lessonName(lesson)} {...run} />;
}

export function LessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const [runs, setRuns] = useState(0);
  // After a restore or a reset in another tab, the run opens again from what is stored now.
  const timesReplaced = useAppSelector((state) => state.storageStatus.timesReplaced);
  const lesson = findLesson(lessonId);
  if (!lesson) return <NotFoundScreen />;
  return <LessonRun key={`${lesson.id} ${runs} ${timesReplaced}`} lesson={lesson} onAgain={() => setRuns(runs + 1)} />;
}
