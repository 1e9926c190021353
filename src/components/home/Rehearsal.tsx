import { useIsFocused, useNavigation } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IsUpcomingContext, UNSEEN } from '../../providers/upcoming';
import { afterPaint } from '../../services/afterPaint';
import { View } from '../../services/elements';
import type { Lesson } from '../../utils/course';
import { ItemScreen } from '../course/ItemScreen';
import { LearnScreen } from '../course/LearnScreen';
import { SectionScreen } from '../course/SectionScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { StatisticsScreen } from '../statistics/StatisticsScreen';

/** One of each kind, the likeliest first. */
const SCREENS: ((lesson?: Lesson) => ReactNode)[] = [
  (lesson) => lesson && <LessonScreen lessonId={lesson.id} />,
  () => <ReviewScreen />,
  () => <SectionScreen sectionId="alphabet" />,
  () => <ItemScreen itemType="letter" itemId="l_aleph" />,
  () => <StatisticsScreen />,
  () => <LearnScreen />,
];

/**
 * While the learner looks at Home, draws some screens unseen, one at a time, and drops them.
 * A browser runs code and sets type far more slowly the first time, which would otherwise fall on the first taps.
 */
export function Rehearsal({ lesson }: { lesson?: Lesson }): ReactElement | null {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const isFocused = useIsFocused();
  const [turn, setTurn] = useState(-1);
  useEffect(() => {
    if (!isFocused || turn === SCREENS.length) return undefined;
    return afterPaint(() => {
      // It changes nothing, and takes the router through its steps.
      navigation.setParams({});
      startTransition(() => setTurn(turn + 1));
    });
  }, [isFocused, navigation, turn]);

  const draw = SCREENS[turn];
  if (!isFocused || !draw) return null;
  return (
    <View key={turn} style={[StyleSheet.absoluteFill, UNSEEN]}>
      <IsUpcomingContext value>{draw(lesson)}</IsUpcomingContext>
    </View>
  );
}
