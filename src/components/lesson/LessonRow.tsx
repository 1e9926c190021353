import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { selectLessonState, type LessonState } from '../../services/store/lessonSelectors';
import type { Lesson } from '../../utils/course/course';
import { fittedSize, HebrewText } from '../common/HebrewText';
import { Row } from '../common/Row';
import { lessonEmblem, lessonName } from './lessonName';

export function openLesson({ id }: Lesson): void {
  router.navigate(`/lesson/${id}`);
}

interface Props {
  lesson: Lesson;
  onOpen?: (lesson: Lesson) => void;
}

const LEADS: Partial<Record<LessonState, string>> = { begun: 'Go on with', tried: 'Practice' };

/** A link to the lesson that comes next. */
export function LessonRow({ lesson, onOpen = openLesson }: Props): ReactElement {
  const lead = useAppSelector((state) => LEADS[selectLessonState(state, lesson)] ?? 'Next:');
  const emblem = lessonEmblem(lesson);
  return (
    <Row
      testID="next-lesson"
      title={`${lead} ${lessonName(lesson)}`}
      detail={lesson.title}
      leading={
        <HebrewText size={fittedSize(emblem, 76, 36)} color="accent">
          {emblem}
        </HebrewText>
      }
      onPress={() => onOpen(lesson)}
    />
  );
}
