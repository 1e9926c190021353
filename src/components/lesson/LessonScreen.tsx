import type { ReactElement } from 'react';
import { findLesson } from '../../services/catalogue/catalogue';
import type { Lesson } from '../../utils/course/course';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { LessonFinish } from './LessonFinish';
import { lessonName } from './lessonName';
import { StepPlayer } from '../steps/StepPlayer';
import { useLessonRun } from './useLessonRun';

function LessonRun({ lesson }: { lesson: Lesson }): ReactElement {
  const run = useLessonRun(lesson);
  return run ? <StepPlayer title={lessonName(lesson)} {...run} /> : <LessonFinish lesson={lesson} />;
}

export function LessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const lesson = findLesson(lessonId);
  return lesson ? <LessonRun key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}
