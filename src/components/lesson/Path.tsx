import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';
import { columnsFor, useLayout } from '../common/useLayout';
import { PathRow } from './PathRow';
import { RestartDialog } from './RestartDialog';

const MIN_WIDTH = 260;

/** Every lesson, with its title and state. None is locked. */
export function Path({ next }: { next: Lesson | undefined }): ReactElement {
  const { width } = columnsFor(useLayout(), MIN_WIDTH);
  const [restarting, setRestarting] = useState<Lesson>();
  return (
    <View style={styles.path}>
      {course.lessons.map((lesson) => (
        <PathRow key={lesson.id} lesson={lesson} width={width} isNext={lesson === next} onRestart={setRestarting} />
      ))}
      {restarting && <RestartDialog lesson={restarting} onClose={() => setRestarting(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ path: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s } });
