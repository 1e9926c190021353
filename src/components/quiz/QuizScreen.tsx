import { useFocusEffect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../providers/storeHooks';
import { useHushOnLeaving } from '../common/useHushOnLeaving';
import { QuestionScreen } from './QuestionScreen';
import { ResultScreen } from './ResultScreen';

function BackToSetup(): null {
  useFocusEffect(() => router.dismissTo('/quiz'));
  return null;
}

/** Shows the active quiz. With none, as after leaving one or reloading the page, it returns to the setup. */
export function QuizScreen(): ReactElement {
  const quiz = useAppSelector((state) => state.activeQuiz);
  useHushOnLeaving();
  if (quiz.status === 'running') return <QuestionScreen quiz={quiz} />;
  if (quiz.status === 'finished') return <ResultScreen quiz={quiz} />;
  return <BackToSetup />;
}
