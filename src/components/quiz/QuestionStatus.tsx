import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAppSelector } from '../../providers/storeHooks';
import { selectChosenId } from '../../services/store/selectors';
import type { Question, QuizType } from '../../utils/quiz';
import { AppText } from '../common/AppText';
import { instruction } from './quizText';

function outcome({ itemId, options }: Question, chosenId: string): string {
  const right = options.find((option) => option.itemId === itemId);
  return chosenId === itemId ? 'Right!' : `The answer is ${right?.label ?? right?.hebrew}.`;
}

interface Props {
  type: QuizType;
  question: Question;
  width: number;
}

/** Asks the question, and then says how it went, to screen readers too. */
export function QuestionStatus({ type, question, width }: Props): ReactElement {
  const chosenId = useAppSelector(selectChosenId);
  const result = chosenId && outcome(question, chosenId);
  useEffect(() => {
    // Android and browsers read the live region; iOS has none.
    if (result && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(result);
  }, [result]);
  return (
    <AppText accessibilityLiveRegion="polite" variant="lesson" color="fadedInk" centered fitWidth={width}>
      {result ?? instruction(type, question.itemType)}
    </AppText>
  );
}
