import { freeze } from '@reduxjs/toolkit';
import type { CourseItem } from '../../utils/courseItem';
import { drawQuiz } from '../../utils/drawQuiz';
import { grade } from '../../utils/exercise';
import { MIN_POOL, type QuizScope, type QuizType } from '../../utils/quiz';
import { percent } from '../../utils/scoring';
import { afterPaint } from '../afterPaint';
import { itemsByType } from '../catalogue';
import { newId } from '../newId';
import { isLocked, questionAdvanced, questionAnswered, quizClosed, quizStarted } from './activeQuiz';
import { quizFinished, studied } from './events';
import { selectIsLearned, selectQuizPool } from './selectors';
import type { AppThunk } from './store';

export function startQuiz(type: QuizType, scope: QuizScope): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const pool = selectQuizPool(state, type, scope);
    // The pool can shrink between a result and its Retry.
    if (pool.length < MIN_POOL) {
      dispatch(quizClosed());
      return;
    }
    const handwritingChance = (item: CourseItem): number =>
      state.settings.handwrittenFirst ? 1 : Number(selectIsLearned(state, item)) / 2;
    // Immer walks through whatever is not frozen yet.
    const questions = freeze(drawQuiz(type, pool, itemsByType, Math.random, handwritingChance));
    dispatch(quizStarted({ type, scope, questions, startedAt: new Date().toISOString() }));
  };
}

/** Returns whether the tap counted: only the first one on the current question does. */
export function answerQuestion(index: number, chosenId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const quiz = getState().activeQuiz;
    if (quiz.status !== 'running' || quiz.index !== index || isLocked(quiz)) return false;
    dispatch(questionAnswered(chosenId));
    afterPaint(() => dispatch(studied()));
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
    const outcomes = questions.map((question, index) => grade(question, chosenIds.slice(index, index + 1)));
    const missedIds = outcomes.flatMap(({ correct, item }) => (correct || !item ? [] : item.itemId));
    const attempt = {
      id: newId(),
      type,
      scope,
      total: outcomes.length,
      correct: outcomes.length - missedIds.length,
      startedAt,
      finishedAt: new Date().toISOString(),
      missedIds,
    };
    dispatch(quizFinished({ attempt, outcomes, isNewBest: percent(attempt) > (bestScores[type]?.percent ?? 0) }));
  };
}
