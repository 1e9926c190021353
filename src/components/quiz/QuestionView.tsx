import type { ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { announce } from '../../services/feedback/screenReader';
import { answerQuestion } from '../../services/store/quizThunks';
import { grade, type Option } from '../../utils/exercise/exercise';
import type { QuizQuestion, QuizType } from '../../utils/quiz/quiz';
import { useAfterPaint } from '../common/useAfterPaint';
import { ChoiceView } from '../exercise/ChoiceView';
import type { Stage } from '../exercise/useStage';
import { verdictLine } from '../exercise/verdict';
import { instruction } from './quizText';

interface Props {
  type: QuizType;
  index: number;
  question: QuizQuestion;
  chosenId?: string;
  stage: Stage;
}

export function QuestionView({ type, index, question, chosenId, stage }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { judge } = useFeedback();
  useClipsOnShow(question.kind === 'hear' ? question.said.clips : []);

  // The marks on the options answer the tap, and the words follow.
  const toldId = useAfterPaint(chosenId);

  const choose = ({ id }: Option): void => {
    if (!dispatch(answerQuestion(index, id))) return;
    const { correct } = grade(question, [id]);
    afterPaint(() => {
      judge(correct);
      announce(verdictLine(question, correct).text);
    });
  };

  return (
    <ChoiceView
      exercise={question}
      stage={stage}
      chosenId={chosenId}
      status={
        toldId === undefined ? instruction(type, question) : verdictLine(question, grade(question, [toldId]).correct)
      }
      onChoose={choose}
    />
  );
}
