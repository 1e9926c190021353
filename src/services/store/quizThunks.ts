import { randomUUID } from 'expo-crypto';
import { itemRef } from '../../utils/courseItem';
import { drawQuiz } from '../../utils/drawQuiz';
import { MIN_POOL, type QuizScope, type QuizType } from '../../utils/quiz';
import { percent } from '../../utils/scoring';
import { itemsByType } from '../catalogue';
import { isLocked } from './activeQuiz';
import { questionAdvanced, questionAnswered, quizClosed, quizFinished, quizStarted } from './events';
import { selectQuizPool } from './selectors';
import type { AppThunk } from './store';

export function startQuiz(type: QuizType, scope: QuizScope): AppThunk {
  return (dispatch, getState) => {
    const pool = selectQuizPool(getState(), type, scope);
    // The pool can shrink between a result and its Retry.
    if (pool.length < MIN_POOL) dispatch(quizClosed());
    else dispatch(quizStarted(type, scope, drawQuiz(type, pool, itemsByType, Math.random)));
  };
}

/** Returns whether the tap counted: only the first one on the current question does. */
export function answerQuestion(index: number, chosenId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const quiz = getState().activeQuiz;
    if (quiz.status !== 'running' || quiz.index !== index || isLocked(quiz)) return false;
    dispatch(questionAnswered(chosenId));
    return true;
  };
}

/** Moves past an answered question, and after the last one records the attempt. */
export function advanceQuiz(): AppThunk {
  return (dispatch, getState) => {
    const { activeQuiz: quiz, bestScores } = getState();
    if (quiz.status !== 'running' || !isLocked(quiz)) return;
    const { type, scope, startedAt, questions, chosenIds } = quiz;
    if (chosenIds.length < questions.length) {
      dispatch(questionAdvanced());
      return;
    }
    const answers = questions.map((question, index) => ({
      ...itemRef(question),
      correct: chosenIds[index] === question.itemId,
    }));
    const missedIds = answers.filter(({ correct }) => !correct).map(({ itemId }) => itemId);
    const attempt = {
      id: randomUUID(),
      type,
      scope,
      total: answers.length,
      correct: answers.length - missedIds.length,
      startedAt,
      finishedAt: new Date().toISOString(),
      missedIds,
    };
    dispatch(quizFinished({ attempt, answers, isNewBest: percent(attempt) > (bestScores[type]?.percent ?? 0) }));
  };
}
