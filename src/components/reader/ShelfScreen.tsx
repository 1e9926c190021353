import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { SPACE, TARGET } from '../../providers/theme';
import { findLesson } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import { STORIES } from '../../services/store/textSelectors';
import { ownTextDeleted } from '../../services/store/textTables';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { shelfProblem } from '../../utils/reader/ownText';
import { titleOf } from '../../utils/reader/title';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Heading } from '../common/Heading';
import { List } from '../common/List';
import { HEADER_HEIGHT, Screen } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { lessonNumber } from '../lesson/lessonName';
import { TextRow } from './TextRow';

function CourseRow({ text }: { text: CourseText }): ReactElement {
  const lesson = findLesson(text.afterLessonId);
  return <TextRow text={text} detail={lesson && `After lesson ${lessonNumber(lesson)}`} />;
}

function OwnRow({ text }: { text: OwnText }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <View style={styles.own}>
      <View style={styles.row}>
        <TextRow text={text} />
      </View>
      <Button
        kind="plain"
        icon="trash-can-outline"
        aria-label={`Delete ${text.title}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete this text?"
          message={`“${titleOf(text)}” will be erased from this device. This can’t be undone.`}
          cancelLabel="Keep it"
          confirmLabel="Delete"
          onCancel={() => setAsking(false)}
          onConfirm={() => dispatch(ownTextDeleted({ textId: text.id }))}
        />
      )}
    </View>
  );
}

/** A heading, or a text. */
type Entry = string | CourseText | OwnText;

const BUNDLED: Entry[] = [
  'Stories',
  ...STORIES,
  'Beyond the course',
  ...course.texts.filter(({ kind }) => kind === 'words'),
];
/** The least that a row takes, with its gap. */
const ROW_HEIGHT = 78;

function drawEntry({ item }: { item: Entry }): ReactElement {
  if (typeof item === 'string') return <Heading>{item}</Heading>;
  return 'kind' in item ? <CourseRow text={item} /> : <OwnRow text={item} />;
}

/** Everything there is to read. Nothing is locked. */
export function ShelfScreen(): ReactElement {
  const { height } = useLayout();
  const ownTexts = useAppSelector((state) => state.ownTexts);
  const noRoom = shelfProblem(ownTexts);
  return (
    <Screen title="Read">
      <List
        data={ownTexts.length > 0 ? ['Your texts', ...ownTexts, ...BUNDLED] : BUNDLED}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        renderItem={drawEntry}
        initialNumToRender={Math.ceil((height - HEADER_HEIGHT - TARGET) / ROW_HEIGHT)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <Button icon="plus" label="Add your own text" onPress={() => router.navigate('/read/new')} />
            {noRoom !== undefined && (
              <AppText variant="caption" color="fadedInk">
                {noRoom}
              </AppText>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  own: { flexDirection: 'row' },
  row: { flex: 1 },
});
