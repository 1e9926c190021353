import { useCallback, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { answerQuestion } from '../../services/store/quizThunks';
import type { Question, QuizType } from '../../utils/quiz';
import { AppText } from '../common/AppText';
import { Frame, FRAME_INSET } from '../common/Frame';
import { Body } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { OptionButton, type Verdict } from './OptionButton';
import { QuestionPrompt } from './QuestionPrompt';
import { instruction } from './quizText';

interface Props {
  type: QuizType;
  index: number;
  question: Question;
  chosenId?: string;
}

function outcome({ itemId, options }: Question, chosenId: string): string {
  const right = options.find((option) => option.itemId === itemId);
  return chosenId === itemId ? 'Right!' : `The answer is ${right?.label ?? right?.hebrew}.`;
}

export function QuestionView({ type, index, question, chosenId }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { judge } = useFeedback();
  const { contentWidth, height, fontScale, isLandscape, isTablet } = useLayout();

  const choose = useCallback(
    (itemId: string) => {
      if (dispatch(answerQuestion(index, itemId))) judge(itemId === question.itemId);
    },
    [dispatch, index, judge, question],
  );

  const result = chosenId && outcome(question, chosenId);
  useEffect(() => {
    // Android and browsers read the live region below; iOS has none.
    if (result && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(result);
  }, [result]);

  const verdictOn = (itemId: string): Verdict | undefined => {
    if (chosenId === undefined) return undefined;
    if (itemId === question.itemId) return 'right';
    return itemId === chosenId ? 'wrong' : undefined;
  };

  const isSplit = isLandscape && !isTablet;
  const width = isSplit ? contentWidth / 2 : contentWidth;
  // Meanings are long, and large text needs the whole width.
  const isFullWidth = type !== 'sounds' && width / fontScale < (question.itemType === 'word' ? 340 : 240);
  const optionHeight = isFullWidth ? 52 : Math.max(72, Math.round(height * (isSplit ? 0.28 : 0.11)));
  return (
    <Body style={isSplit ? styles.split : undefined}>
      <Frame style={isSplit ? { width } : styles.frame}>
        <QuestionPrompt
          question={question}
          width={width - 2 * FRAME_INSET}
          maxSize={height * (isSplit ? 0.36 : 0.25)}
        />
        <AppText aria-live="polite" variant="lesson" color="fadedInk" centered>
          {result ?? instruction(type, question.itemType)}
        </AppText>
      </Frame>
      <View style={[styles.options, isSplit && styles.optionsBeside]}>
        {question.options.map((option) => (
          <OptionButton
            key={option.itemId}
            option={option}
            verdict={verdictOn(option.itemId)}
            minHeight={optionHeight}
            isFullWidth={isFullWidth}
            onChoose={choose}
          />
        ))}
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
  frame: { flexGrow: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  optionsBeside: { flex: 1, alignContent: 'stretch' },
});
