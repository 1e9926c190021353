import { useIsFocused } from 'expo-router';
import { Component, Fragment, startTransition, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReadOnlyStore } from '../../providers/ScreenStore';
import { useAppStore } from '../../providers/storeHooks';
import { IsUpcomingContext, UNSEEN } from '../../providers/upcoming';
import { afterPaint } from '../../services/platform/afterPaint';
import { View } from '../../services/elements';
import { selectNextLesson } from '../../services/store/lessonSelectors';
import { selectIsReviewDue } from '../../services/store/reviewSelectors';
import type { RootState } from '../../services/store/store';
import { SECTIONS } from '../../utils/course/sections';
import { FullWindowModal } from '../common/FullWindowModal';
import { rehearseNavigation } from '../navigation/navigation';
import { ItemScreen } from '../course/ItemScreen';
import { LearnScreen } from '../course/LearnScreen';
import { SectionScreen } from '../course/SectionScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { StatisticsScreen } from '../statistics/StatisticsScreen';

/** What Home opens, a card and its index's modal. */
function screensFor(state: RootState): ReactElement[] {
  const lesson = selectNextLesson(state);
  return [
    ...(lesson ? [<LessonScreen key="lesson" lessonId={lesson.id} />] : []),
    ...(selectIsReviewDue(state, new Date()) ? [<ReviewScreen key="review" />] : []),
    <Fragment key="card">
      <ItemScreen itemType="letter" itemId="l_aleph" />
      <FullWindowModal visible={false} />
    </Fragment>,
    ...SECTIONS.map(({ id }) => <SectionScreen key={id} sectionId={id} />),
    <StatisticsScreen key="statistics" />,
    <LearnScreen key="learn" />,
  ];
}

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
export function Rehearsal(): ReactElement | null {
  const isFocused = useIsFocused();
  const store = useAppStore();
  const [screens] = useState(() => screensFor(store.getState()));
  const [turn, setTurn] = useState(-1);
  useEffect(() => {
    if (!isFocused || turn === screens.length) return undefined;
    return afterPaint(() => {
      rehearseNavigation();
      startTransition(() => setTurn(turn + 1));
    });
  }, [isFocused, screens, turn]);

  if (!isFocused || !screens[turn]) return null;
  return (
    <View style={[StyleSheet.absoluteFill, UNSEEN]}>
      <IsUpcomingContext value>
        <ReadOnlyStore>
          <Contained>{screens[turn]}</Contained>
        </ReadOnlyStore>
      </IsUpcomingContext>
    </View>
  );
}
