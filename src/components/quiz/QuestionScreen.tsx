import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import type { RunningQuiz } from '../../services/store/activeQuiz';
import { quizClosed } from '../../services/store/events';
import { advanceQuiz } from '../../services/store/quizThunks';

import { selectChosenId } from '../../services/store/selectors';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ProgressBar } from '../common/ProgressBar';
import { column, HeaderCount, Screen } from '../common/Screen';
import { QuestionView } from './QuestionView';
import { QUIZ_TEXT } from './quizText';
import { useLeaveGuard } from './useLeaveGuard';

const ADVANCE_MS = 800;

/** While mounted, moves on from each question a moment after it is answered. */
function AutoAdvance(): null {
  const dispatch = useAppDispatch();
  const isAnswered = useAppSelector((state) => selectChosenId(state) !== undefined);
  useEffect(() => {
    if (!isAnswered) return undefined;
    const timer = setTimeout(() => dispatch(advanceQuiz()), ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isAnswered]);
  return null;
}

export function QuestionScreen({ quiz }: { quiz: Omit<RunningQuiz, 'chosenIds'> }): ReactElement {
  const { type, questions, index } = quiz;
  const dispatch = useAppDispatch();
  const [isAskingToLeave, setAskingToLeave] = useState(false);
  const askToLeave = useCallback(() => setAskingToLeave(true), []);
  useLeaveGuard(askToLeave);

  const question = questions[index];
  return (
    <Screen
      title={QUIZ_TEXT[type].title}
      leading={<Button testID="quiz-exit" kind="plain" icon="close" aria-label="Exit quiz" onPress={askToLeave} />}
      trailing={
        <View style={styles.count}>
          <HeaderCount testID="quiz-progress">{`${index + 1} / ${questions.length}`}</HeaderCount>
        </View>
      }
    >
      <View style={styles.progress}>
        <ProgressBar fraction={index / questions.length} />
      </View>
      {/* Keyed, so that a finger that is still down when the question changes presses nothing. */}
      {question && <QuestionView key={index} type={type} index={index} question={question} />}
      {/* The quiz waits behind the dialog, so that it can't finish and be saved while the learner decides. */}
      {!isAskingToLeave && <AutoAdvance />}
      {isAskingToLeave && (
        <ConfirmDialog
          title="Leave this quiz?"
          message="Your answers so far will not be saved."
          cancelLabel="Keep going"
          confirmLabel="Leave"
          onCancel={() => setAskingToLeave(false)}
          onConfirm={() => dispatch(quizClosed())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginRight: SPACE.m },
  progress: { ...column, paddingBottom: SPACE.s },
});
