import type { ReactElement } from 'react';
import type { Lesson } from '../../utils/course/course';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { openScreen } from '../navigation/navigation';
import { Row } from '../common/Row';
import { lessonEmblem, lessonName } from './lessonName';

export function openLesson({ id }: Lesson): void {
  openScreen('lesson/[lessonId]', { lessonId: id });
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
