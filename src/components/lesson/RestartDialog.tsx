import type { ReactElement } from 'react';
import { useAppStore } from '../../providers/storeHooks';
import { lessonRestarted } from '../../services/store/lessonEvents';
import type { Lesson } from '../../utils/course/course';
import { roundOf } from '../../utils/lesson/lessonProgress';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { lessonName } from './lessonName';
import { openLesson } from './LessonRow';

export function RestartDialog({ lesson, onClose }: { lesson: Lesson; onClose: () => void }): ReactElement {
  const store = useAppStore();
  const restart = (): void => {
    store.dispatch(lessonRestarted({ lessonId: lesson.id, round: roundOf(store.getState().lessons[lesson.id]) }));
    onClose();
    openLesson(lesson);
  };
  return (
    <ConfirmDialog
      title={`Start ${lessonName(lesson)} afresh?`}
      message="It will open at its first step. Your answers so far stay in Statistics."
      cancelLabel="Keep my place"
      confirmLabel="Start afresh"
      onCancel={onClose}
      onConfirm={restart}
    />
  );
}
