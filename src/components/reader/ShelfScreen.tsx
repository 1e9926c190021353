import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppSelector, useAppStore } from '../../providers/storeHooks';
import { Fresh } from '../../providers/TapGuard';
import { SPACE } from '../../providers/theme';
import { findLesson } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import { STORIES } from '../../services/store/textSelectors';
import { ownTextDeleted, ownTextRestored } from '../../services/store/textTables';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { shelfProblem } from '../../utils/reader/ownText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { Body, Screen } from '../common/Screen';
import { lessonNumber } from '../lesson/lessonName';
import { TextRow } from './TextRow';

function CourseRow({ text }: { text: CourseText }): ReactElement {
  const lesson = findLesson(text.afterLessonId);
  return <TextRow text={text} detail={lesson && `After lesson ${lessonNumber(lesson)}`} />;
}

function OwnRow({ text }: { text: OwnText }): ReactElement {
  const store = useAppStore();
  const { tap, tell } = useFeedback();
  const remove = (): void => {
    const { ownTexts, readings } = store.getState();
    const undo = ownTextRestored({ text, index: ownTexts.indexOf(text), reading: readings[text.id] });
    store.dispatch(ownTextDeleted({ textId: text.id }));
    tap();
    tell(`Deleted ${text.title}`, { label: 'Undo', onPress: () => store.dispatch(undo) });
  };
  return (
    <View style={styles.own}>
      <View style={styles.row}>
        <TextRow text={text} />
      </View>
      <Button kind="plain" icon="trash-can-outline" aria-label={`Delete ${text.title}`} onPress={remove} />
    </View>
  );
}

/** Everything there is to read. Nothing is locked. */
export function ShelfScreen(): ReactElement {
  const ownTexts = useAppSelector((state) => state.ownTexts);
  const noRoom = shelfProblem(ownTexts);
  return (
    <Screen title="Read">
      {/* A deletion moves every row below it. */}
      <Fresh of={ownTexts.length}>
        <Body style={styles.list}>
          <Button icon="plus" label="Add your own text" onPress={() => router.navigate('/read/new')} />
          {ownTexts.length > 0 && <Heading>Your texts</Heading>}
          {noRoom !== undefined && (
            <AppText variant="caption" color="fadedInk">
              {noRoom}
            </AppText>
          )}
          {ownTexts.map((text) => (
            <OwnRow key={text.id} text={text} />
          ))}
          <Heading>Stories</Heading>
          {STORIES.map((text) => (
            <CourseRow key={text.id} text={text} />
          ))}
          <Heading>Beyond the course</Heading>
          {course.texts
            .filter(({ kind }) => kind === 'words')
            .map((text) => (
              <CourseRow key={text.id} text={text} />
            ))}
        </Body>
      </Fresh>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  own: { flexDirection: 'row' },
  row: { flex: 1 },
});
