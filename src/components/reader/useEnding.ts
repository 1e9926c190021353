import { useState } from 'react';
import { useFeedback } from '../../providers/FeedbackProvider';
import type { CourseText, StoryQuestion } from '../../utils/course/course';
import { withoutExtras } from '../../utils/hebrew/spelling';
import type { OwnText } from '../../utils/progress/textRecords';
import type { Guide } from './Guide';

/** The latest are kept. More would be a second text, and no warm-up. */
const MOST_HELPED = 12;

export const VERDICTS = { right: 'Right!', wrong: 'Not that one. Look in the story, and try again.' };

export interface EndingState {
  /** 0 while the text is being read, then one for each question, and one more for the finish. */
  step: number;
  heading: string;
  question?: StoryQuestion;
  /** The options of that question that have been tried. */
  chosenIds: string[];
  verdict?: keyof typeof VERDICTS;
  /** How many questions were right at the first try. */
  rightCount: number;
  /** The words of a story that were tapped. */
  helped: string;
  choose: (id: string) => void;
  moveOn: () => void;
}

/** The way from a text's end through its questions. A story is read once the last is answered. */
export function useEnding(text: CourseText | OwnText, guide: Guide, onFinish: () => void): EndingState {
  const { judge, announce } = useFeedback();
  const [step, setStep] = useState(0);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [rightCount, setRightCount] = useState(0);
  const [helped, setHelped] = useState('');
  const questions = 'kind' in text ? text.questions : [];
  const question = questions[step - 1];
  const isSolved = question && chosenIds.includes(question.answerId);
  const headingOf = (at: number): string =>
    at > questions.length ? 'The end' : `Question ${at} of ${questions.length}`;

  const choose = (id: string): void => {
    if (isSolved) return;
    const isRight = id === question?.answerId;
    guide.clear();
    setChosenIds([...chosenIds, id]);
    judge(isRight);
    announce(VERDICTS[isRight ? 'right' : 'wrong']);
    if (isRight && chosenIds.length === 0) setRightCount(rightCount + 1);
    if (isRight && step === questions.length) onFinish();
  };

  const moveOn = (): void => {
    guide.clear();
    setStep(step + 1);
    setChosenIds([]);
    announce(headingOf(step + 1));
    if (questions.length === 0) return onFinish();
    const words = [...guide.helped].filter(({ place }) => place < text.hebrew.length);
    setHelped([...new Set(words.map((word) => withoutExtras(word.text)))].slice(-MOST_HELPED).join(' '));
  };

  const verdict = isSolved ? 'right' : chosenIds.length > 0 ? 'wrong' : undefined;
  return { step, heading: headingOf(step), question, chosenIds, verdict, rightCount, helped, choose, moveOn };
}
