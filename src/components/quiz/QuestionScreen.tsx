import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../providers/storeHooks';
import { Fresh } from '../../providers/TapGuard';
import { useScreenReader } from '../../providers/useScreenReader';
import { currentIndex, isLocked, quizClosed, type RunningQuiz } from '../../services/store/activeQuiz';
import { advanceQuiz } from '../../services/store/quizThunks';
import { ADVANCE_MS } from '../../utils/quiz/quiz';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Footer } from '../common/Screen';
import { CannotListenSwitch } from '../exercise/CannotListenSwitch';
import { RunScreen } from '../exercise/RunScreen';
import { useStage } from '../exercise/useStage';
import { QuestionView } from './QuestionView';
import { QUIZ_TEXT } from './quizText';
import { useLeaveGuard } from './useLeaveGuard';

export function QuestionScreen({ quiz }: { quiz: RunningQuiz }): ReactElement {
  const { type, asked, questions, chosenIds } = quiz;
  const index = currentIndex(quiz);
  const dispatch = useAppDispatch();
  const [isAskingToLeave, setAskingToLeave] = useState(false);
  const askToLeave = (): void => setAskingToLeave(true);
  useLeaveGuard(askToLeave);

  // A screen reader needs longer than the pause to read the result.
  const waitsForNext = useScreenReader();
  const stage = useStage({ hasFooter: waitsForNext });
  const isAnswered = isLocked(quiz);
  // The quiz waits behind the dialog, so that it can't finish and be saved while the learner decides.
  const movesOn = isAnswered && !waitsForNext && !isAskingToLeave;
  useEffect(() => {
    if (!movesOn) return undefined;
    const timer = setTimeout(() => dispatch(advanceQuiz()), ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, movesOn]);

  const question = questions[index];
  return (
    <RunScreen
      name="quiz"
      title={QUIZ_TEXT[type].title}
      index={index}
      length={asked.length}
      trailing={type === 'sounds' && <CannotListenSwitch />}
      leading={<Button testID="quiz-exit" kind="plain" icon="close" aria-label="Exit quiz" onPress={askToLeave} />}
    >
      <Fresh key={index}>
        {question && (
          <QuestionView type={type} index={index} question={question} chosenId={chosenIds[index]} stage={stage} />
        )}
        {waitsForNext && (
          <Footer>
            <Button kind="filled" label="Next" disabled={!isAnswered} onPress={() => dispatch(advanceQuiz())} />
          </Footer>
        )}
      </Fresh>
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
    </RunScreen>
  );
}
