import type { ReactElement } from 'react';
import { useClipsOnShow, useFeedback } from '../../providers/FeedbackProvider';
import { useAppDispatch } from '../../providers/storeHooks';
import { CHIMES } from '../../services/feedback/soundEffects';
import { answerQuestion } from '../../services/store/quizThunks';
import { grade } from '../../utils/exercise/grade';
import type { QuizQuestion, QuizType } from '../../utils/quiz/quiz';
import { ExerciseView } from '../exercise/ExerciseView';
import { KINDS } from '../exercise/kinds';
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
  const { judge, announce } = useFeedback();
  useClipsOnShow([...(KINDS[question.kind].isHeard ? [question.said.clip] : []), ...Object.values(CHIMES)]);

  const choose = (id: string): void => {
    if (!dispatch(answerQuestion(index, id))) return;
    const { correct } = grade(question, [id]);
    judge(correct);
    announce(verdictLine(question, correct).text);
  };

  return (
    <ExerciseView
      exercise={question}
      stage={stage}
      chosenIds={chosenId === undefined ? [] : [chosenId]}
      isAnswered={chosenId !== undefined}
      status={
        chosenId === undefined
          ? instruction(type, question)
          : verdictLine(question, grade(question, [chosenId]).correct)
      }
      onTap={choose}
    />
  );
}
