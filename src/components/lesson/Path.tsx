import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';
import { List } from '../common/List';
import { KEYBOARD_SCROLLS } from '../common/Scroller';
import { columnsFor, useLayout } from '../common/useLayout';
import { PathRow } from './PathRow';
import { RestartDialog } from './RestartDialog';

const MIN_WIDTH = 260;
/** The least that a row and its gap take, and the least that the bars and what stands above the path take. */
const ROW_HEIGHT = 70;
const HEIGHT_AROUND = 440;

/** Every lesson, with its title and state, in a list that `children` head. None is locked. */
export function Path({ next, children }: PropsWithChildren<{ next: Lesson | undefined }>): ReactElement {
  const layout = useLayout();
  const { count, width } = columnsFor(layout, MIN_WIDTH);
  const [restarting, setRestarting] = useState<Lesson>();
  const rows = Array.from({ length: Math.ceil(course.lessons.length / count) }, (_, row) =>
    course.lessons.slice(row * count, (row + 1) * count),
  );
  return (
    <>
      <List
        {...KEYBOARD_SCROLLS}
        testID="the-path"
        data={rows}
        initialNumToRender={Math.max(1, Math.ceil((layout.height - HEIGHT_AROUND) / ROW_HEIGHT))}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        contentContainerStyle={styles.list}
        renderItem={({ item: lessons }) => (
          <View style={styles.row}>
            {lessons.map((lesson) => (
              <PathRow key={lesson.id} {...{ lesson, width }} isNext={lesson === next} onRestart={setRestarting} />
            ))}
          </View>
        )}
      />
      {restarting && <RestartDialog lesson={restarting} onClose={() => setRestarting(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  header: { gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s, marginTop: SPACE.s },
});
