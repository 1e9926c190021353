import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Lesson } from '../../utils/course/course';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { Row } from '../common/Row';
import { lessonEmblem, lessonName } from './lessonName';

export function openLesson({ id }: Lesson): void {
  router.navigate(`/lesson/${id}`);
}

/** A link to the lesson that comes next. */
export function LessonRow({ lesson }: { lesson: Lesson }): ReactElement {
  const emblem = lessonEmblem(lesson);
  return (
    <Row
      testID="next-lesson"
      title={`Next: ${lessonName(lesson)}`}
      detail={lesson.title}
      leading={
        <HebrewText size={fittedSize(emblem, 76, 36)} color="accent">
          {emblem}
        </HebrewText>
      }
      onPress={() => openLesson(lesson)}
    />
  );
}
