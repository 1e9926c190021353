import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { SPACE } from '../../providers/theme';
import { answerQuestion } from '../../services/store/quizThunks';
import type { Question, QuizType } from '../../utils/quiz';
import { Frame, FRAME_INSET } from '../common/Frame';
import { Body } from '../common/Screen';
import { useLayout } from '../common/useLayout';
import { OptionButton } from './OptionButton';
import { QuestionPrompt } from './QuestionPrompt';
import { QuestionStatus } from './QuestionStatus';

interface Props {
  type: QuizType;
  index: number;
  question: Question;
}

export function QuestionView({ type, index, question }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { judge } = useFeedback();
  const { frameWidth, restWidth, height, fontScale, isSidewaysPhone: isSplit } = useLayout();

  const choose = useCallback(
    (itemId: string) => {
      if (dispatch(answerQuestion(index, itemId))) judge(itemId === question.itemId);
    },
    [dispatch, index, judge, question],
  );

  const promptWidth = frameWidth - 2 * FRAME_INSET;
  // Meanings are long, and large text needs the whole width.
  const isFullWidth = type !== 'sounds' && frameWidth / fontScale < (question.itemType === 'word' ? 340 : 240);
  const optionShare = isSplit ? 0.3 : type === 'sounds' ? 0.17 : 0.11;
  const optionHeight = isFullWidth ? 52 : Math.round(height * optionShare);
  return (
    <Body style={isSplit ? styles.split : undefined}>
      <Frame style={isSplit ? { width: frameWidth } : styles.frame}>
        <QuestionPrompt question={question} width={promptWidth} maxSize={height * (isSplit ? 0.36 : 0.25)} />
        <QuestionStatus type={type} question={question} width={promptWidth} />
      </Frame>
      <View style={[styles.options, isSplit && styles.optionsBeside]}>
        {question.options.map((option) => (
          <OptionButton
            key={option.itemId}
            option={option}
            isRight={option.itemId === question.itemId}
            minHeight={optionHeight}
            isFullWidth={isFullWidth}
            maxWidth={restWidth}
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
