import { createReducer, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import type { Question, QuizScope, QuizType } from '../../utils/quiz';
import type { QuizAttempt } from '../../utils/userData';
import { progressReset, questionAdvanced, questionAnswered, quizClosed, quizFinished, quizStarted } from './events';

export interface RunningQuiz {
  status: 'running';
  type: QuizType;
  scope: QuizScope;
  startedAt: string;
  questions: Question[];
  index: number;
  /** The option chosen for each question so far. The current question is locked once it has one. */
  chosenIds: string[];
}

export interface FinishedQuiz {
  status: 'finished';
  attempt: QuizAttempt;
  isNewBest: boolean;
}

export type ActiveQuiz = { status: 'idle' } | RunningQuiz | FinishedQuiz;

export function isLocked({ chosenIds, index }: RunningQuiz): boolean {
  return chosenIds.length > index;
}

/** Never saved, so an abandoned quiz leaves nothing behind. */
export const activeQuizReducer: Reducer<ActiveQuiz> = createReducer<ActiveQuiz>({ status: 'idle' }, (on) =>
  on
    .addCase(quizStarted, (_, { payload }) => ({ status: 'running', ...payload, index: 0, chosenIds: [] }))
    .addCase(questionAnswered, (quiz, { payload }) => {
      if (quiz.status === 'running') quiz.chosenIds.push(payload.chosenId);
    })
    .addCase(questionAdvanced, (quiz) => {
      if (quiz.status === 'running') quiz.index += 1;
    })
    .addCase(quizFinished, (_, { payload: { attempt, isNewBest } }) => ({ status: 'finished', attempt, isNewBest }))
    .addMatcher(isAnyOf(quizClosed, progressReset), () => ({ status: 'idle' })),
);
