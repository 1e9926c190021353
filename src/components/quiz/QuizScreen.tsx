import { useFocusEffect, router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import type { ActiveQuiz } from '../../services/store/activeQuiz';
import { QuestionScreen } from './QuestionScreen';
import { ResultScreen } from './ResultScreen';

function BackToSetup(): null {
  useFocusEffect(useCallback(() => router.dismissTo('/quiz'), []));
  return null;
}

/** An answer redraws only its options and its verdict, which subscribe by themselves. */
function isSameStep(before: ActiveQuiz, after: ActiveQuiz): boolean {
  if (before.status !== 'running' || after.status !== 'running') return before === after;
  return before.questions === after.questions && before.index === after.index;
}

/** Shows the active quiz. With none, as after leaving one or reloading the page, it returns to the setup. */
export function QuizScreen(): ReactElement {
  const quiz = useAppSelector((state) => state.activeQuiz, isSameStep);
  if (quiz.status === 'running') return <QuestionScreen quiz={quiz} />;
  if (quiz.status === 'finished') return <ResultScreen quiz={quiz} />;
  return <BackToSetup />;
}
