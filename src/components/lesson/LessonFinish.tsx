import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { course } from '../../services/catalogue/course';
import { selectNextLesson } from '../../services/store/lessonSelectors';
import type { Lesson } from '../../utils/course/course';
import { wordsGainedIn } from '../../utils/lesson/lessonScope';
import { Heading } from '../common/Heading';
import { goHome } from '../navigation/navigation';
import { Body, Screen } from '../common/Screen';
import { Celebration } from './Celebration';
import { lessonEmblem, lessonName, lessonNumber } from './lessonName';
import { StepFooter, StepHelper } from '../steps/StepFooter';
import { WordShelf } from '../common/WordShelf';

export function LessonFinish({ lesson }: { lesson: Lesson }): ReactElement {
  // The last lesson can be played before the others.
  const undone = useAppSelector(selectNextLesson);
  const next = course.lessons[lessonNumber(lesson)] ?? (undone === lesson ? undefined : undone);
  const words = wordsGainedIn(course, lesson);
  return (
    <Screen title={lessonName(lesson)}>
      <View testID="lesson-done" style={styles.finish}>
        <Body>
          <Celebration
            emblem={lessonEmblem(lesson)}
            title={next ? 'Well done!' : 'You can read Hebrew!'}
            message={
              next
                ? `${lessonName(lesson)} is finished. Next comes “${next.title}”.`
                : 'You have finished the whole path.'
            }
          />
          <Heading>Now you can read</Heading>
          <WordShelf
            entries={words.map(({ hebrew, meaning, audioAsset, picture }) => ({
              hebrew,
              name: meaning,
              clip: audioAsset,
              picture,
            }))}
          />
        </Body>
        {next ? (
          <StepFooter label="Next lesson" onPress={() => router.replace(`/lesson/${next.id}`)}>
            <StepHelper icon="home" name="Home" onPress={goHome} />
          </StepFooter>
        ) : (
          <StepFooter label="Home" icon="home" onPress={goHome} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ finish: { flex: 1 } });
