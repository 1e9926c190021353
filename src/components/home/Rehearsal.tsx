import { useIsFocused, useNavigation } from 'expo-router';
import { Component, startTransition, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IsUpcomingContext, UNSEEN } from '../../providers/upcoming';
import { afterPaint } from '../../services/afterPaint';
import { View } from '../../services/elements';
import type { Lesson } from '../../utils/course';
import { SECTIONS } from '../../utils/sections';
import { ItemScreen } from '../course/ItemScreen';
import { LearnScreen } from '../course/LearnScreen';
import { SectionScreen } from '../course/SectionScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { StatisticsScreen } from '../statistics/StatisticsScreen';

/** What Home opens, and a card. */
const screensFor = (lesson?: Lesson): ReactNode[] => [
  lesson && <LessonScreen key="lesson" lessonId={lesson.id} />,
  <ReviewScreen key="review" />,
  <ItemScreen key="card" itemType="letter" itemId="l_aleph" />,
  ...SECTIONS.map(({ id }) => <SectionScreen key={id} sectionId={id} />),
  <StatisticsScreen key="statistics" />,
  <LearnScreen key="learn" />,
];

/** A screen that fails unseen must not take Home with it. */
class Contained extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/**
 * While the learner looks at Home, draws some screens unseen, one at a time, and drops them.
 * A browser runs code and sets type far more slowly the first time, which would otherwise fall on the first taps.
 */
export function Rehearsal({ lesson }: { lesson?: Lesson }): ReactElement | null {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const isFocused = useIsFocused();
  const [screens] = useState(() => screensFor(lesson));
  const [turn, setTurn] = useState(-1);
  useEffect(() => {
    if (!isFocused || turn === screens.length) return undefined;
    return afterPaint(() => {
      // It changes nothing, and takes the router through its steps.
      navigation.setParams({});
      startTransition(() => setTurn(turn + 1));
    });
  }, [isFocused, navigation, screens, turn]);

  if (!isFocused || !screens[turn]) return null;
  return (
    <View style={[StyleSheet.absoluteFill, UNSEEN]}>
      <IsUpcomingContext value>
        <Contained>{screens[turn]}</Contained>
      </IsUpcomingContext>
    </View>
  );
}
