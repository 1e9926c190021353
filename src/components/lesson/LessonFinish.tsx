import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { course } from '../../services/catalogue/course';
import { selectIsFinished, selectLessonAfter } from '../../services/store/lessonSelectors';
import type { Lesson } from '../../utils/course/course';
import { wordsGainedIn } from '../../utils/lesson/lessonScope';
import { passesLesson, type Ending } from '../../utils/lesson/score';
import { Heading } from '../common/Heading';
import { Body, Screen } from '../common/Screen';
import { WordShelf } from '../common/WordShelf';
import { goHome } from '../navigation/navigation';
import { TextRow } from '../reader/TextRow';
import { StepFooter, StepHelper } from '../steps/StepFooter';
import { BlindSpotRow } from './BlindSpotRow';
import { FinishCover } from './FinishCover';
import { finishWords } from './finishWords';
import { lessonEmblem, lessonName } from './lessonName';
import { LessonRow } from './LessonRow';

const HOME = <StepHelper icon="home" name="Home" onPress={goHome} />;

const goOnTo = ({ id }: Lesson): void => router.replace(`/lesson/${id}`);

interface Props extends Ending {
  lesson: Lesson;
  onAgain: () => void;
}

export function LessonFinish({ lesson, onAgain, ...ending }: Props): ReactElement {
  const { score, lastCheck } = ending;
  const next = useAppSelector((state) => selectLessonAfter(state, lesson));
  const completesPath = useAppSelector((state) =>
    course.lessons.every((other) => other === lesson || selectIsFinished(state, other)),
  );
  const hasPassed = passesLesson(ending);
  const again = { label: 'Practice again', icon: 'refresh', onPress: onAgain } as const;
  const onward = next
    ? { label: 'Next lesson', onPress: () => goOnTo(next) }
    : ({ label: 'Home', icon: 'home', onPress: goHome } as const);
  const texts = hasPassed ? course.texts.filter(({ afterLessonId }) => afterLessonId === lesson.id) : [];
  return (
    <Screen title={lessonName(lesson)}>
      <View testID="lesson-done" style={styles.finish}>
        <Body style={styles.body}>
          <FinishCover
            emblem={lessonEmblem(lesson)}
            score={score}
            isCelebrated={hasPassed}
            {...finishWords({ ...ending, next, completesPath })}
          />
          {lastCheck && <BlindSpotRow cardIds={lastCheck.blindSpotIds} onOpen={goOnTo} />}
          {!hasPassed && next && <LessonRow lesson={next} onOpen={goOnTo} />}
          {texts.map((text) => (
            <TextRow key={text.id} text={text} detail={text.kind === 'story' ? 'Read the story' : 'Read this page'} />
          ))}
          <Heading>{hasPassed ? 'Now you can read' : 'Words to practice'}</Heading>
          <WordShelf
            entries={wordsGainedIn(course, lesson).map(({ hebrew, meaning, audioAsset, ipa, picture }) => ({
              hebrew,
              name: meaning,
              clip: audioAsset,
              ipa,
              picture,
            }))}
          />
        </Body>
        <StepFooter {...(hasPassed ? onward : again)}>{(next || !hasPassed) && HOME}</StepFooter>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ finish: { flex: 1 }, body: { gap: SPACE.s } });
