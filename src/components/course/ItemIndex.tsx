import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { Lesson } from '../../services/catalogue';
import type { CourseItem } from '../../utils/courseItem';
import { Button } from '../common/Button';
import { FULL_WINDOW_MODAL } from '../common/ConfirmDialog';
import { Screen } from '../common/Screen';
import { ItemGrid } from './ItemGrid';

interface Props {
  lesson: Lesson;
  current: CourseItem;
  onPick: (item: CourseItem) => void;
  onClose: () => void;
}

export function ItemIndex({ lesson, current, onPick, onClose }: Props): ReactElement {
  return (
    <Modal {...FULL_WINDOW_MODAL} aria-label={`${lesson.title} index`} onRequestClose={onClose}>
      <Screen
        title="Jump to"
        leading={<Button kind="plain" icon="close" aria-label="Close the index" onPress={onClose} />}
      >
        <ItemGrid items={lesson.items} current={current} onOpen={onPick} />
      </Screen>
    </Modal>
  );
}
