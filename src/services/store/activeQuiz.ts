import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QuizQuestion, QuizScope, QuizType } from '../../utils/quiz/quiz';
import type { Candidate } from '../../utils/quiz/candidates';
import type { QuizAttempt } from '../../utils/progress/userData';
import { progressReset, quizFinished } from './events';

interface DrawnQuiz {
  type: QuizType;
  scope: QuizScope;
  startedAt: string;
  asked: Candidate[];
  /** Those of `asked` that have been reached. */
  questions: QuizQuestion[];
}

export interface RunningQuiz extends DrawnQuiz {
  status: 'running';
  /** The option chosen for each question so far. The current question is locked once it has one. */
  chosenIds: string[];
}

export interface FinishedQuiz extends Pick<RunningQuiz, 'questions' | 'chosenIds'> {
  status: 'finished';
  attempt: QuizAttempt;
  isNewBest: boolean;
}

export type ActiveQuiz = { status: 'idle' } | RunningQuiz | FinishedQuiz;

export function currentIndex({ questions }: RunningQuiz): number {
  return questions.length - 1;
}

export function isLocked({ chosenIds, questions }: RunningQuiz): boolean {
  return chosenIds.length === questions.length;
}

const idle = (): ActiveQuiz => ({ status: 'idle' });

/** Never saved, so an abandoned quiz leaves nothing behind. */
const slice = createSlice({
  name: 'activeQuiz',
  initialState: idle,
  reducers: {
    quizStarted: (_, { payload }: PayloadAction<DrawnQuiz>): ActiveQuiz => ({
      status: 'running',
      ...payload,
      chosenIds: [],
    }),
    questionAnswered: (quiz, { payload: chosenId }: PayloadAction<string>) => {
      if (quiz.status === 'running') quiz.chosenIds.push(chosenId);
    },
    questionAdvanced: (quiz, { payload: next }: PayloadAction<QuizQuestion>) => {
      if (quiz.status === 'running') quiz.questions.push(next);
    },
    quizClosed: idle,
  },
  extraReducers: (on) =>
    on.addCase(progressReset, idle).addCase(quizFinished, (quiz, { payload: { attempt, isNewBest } }) => {
      if (quiz.status !== 'running') return quiz;
      return { status: 'finished', attempt, isNewBest, questions: quiz.questions, chosenIds: quiz.chosenIds };
    }),
});

export const activeQuizReducer = slice.reducer;
export const { quizStarted, questionAnswered, questionAdvanced, quizClosed } = slice.actions;
