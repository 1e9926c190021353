import { freeze } from '@reduxjs/toolkit';
import { drawAsked, drawQuestion, type QuizSource } from '../../utils/quiz/drawQuiz';
import { grade } from '../../utils/exercise/grade';
import { MIN_POOL, type QuizScope, type QuizType } from '../../utils/quiz/quiz';
import { percent } from '../../utils/quiz/scoring';
import { outcomeOn, skillsLookedUp } from '../../utils/review/credit';
import { afterPaint } from '../platform/afterPaint';
import { itemsByType } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { newId } from '../platform/newId';
import { currentIndex, isLocked, questionAdvanced, questionAnswered, quizClosed, quizStarted } from './activeQuiz';
import { quizFinished, studied } from './events';
import { selectIsLearned, selectQuizPool } from './selectors';
import type { AppThunk, RootState } from './store';

function quizSource(state: RootState, type: QuizType, scope: QuizScope): QuizSource {
  return {
    type,
    pool: selectQuizPool(state, type, scope),
    course,
    items: itemsByType,
    handwritingChance: (item) => (state.settings.handwrittenFirst ? 1 : Number(selectIsLearned(state, item)) / 2),
  };
}

export function startQuiz(type: QuizType, scope: QuizScope): AppThunk {
  return (dispatch, getState) => {
    const source = quizSource(getState(), type, scope);
    // The pool can shrink between a result and its Retry.
    if (source.pool.length < MIN_POOL) {
      dispatch(quizClosed());
      return;
    }
    // Immer walks through whatever is not frozen yet.
    const asked = freeze(drawAsked(source, Math.random));
    const questions = asked.slice(0, 1).map((right) => drawQuestion(right, source, Math.random));
    dispatch(quizStarted({ type, scope, asked, questions, startedAt: new Date().toISOString() }));
  };
}

/** Returns whether the tap counted: only the first one on the current question does. */
export function answerQuestion(index: number, chosenId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const quiz = getState().activeQuiz;
    if (quiz.status !== 'running' || currentIndex(quiz) !== index || isLocked(quiz)) return false;
    dispatch(questionAnswered(chosenId));
    afterPaint(() => dispatch(studied()));
    return true;
  };
}

/** Moves past an answered question, and after the last one records the attempt. */
export function advanceQuiz(): AppThunk {
  return (dispatch, getState) => {
    const { activeQuiz: quiz, bestScores, schedule } = getState();
    if (quiz.status !== 'running' || !isLocked(quiz)) return;
    const { type, scope, startedAt, asked, questions, chosenIds } = quiz;
    const next = asked[questions.length];
    if (next) {
      dispatch(questionAdvanced(drawQuestion(next, quizSource(getState(), type, scope), Math.random)));
      return;
    }
    const met = new Set([...Object.keys(schedule), ...skillsLookedUp(course, getState())]);
    const outcomes = questions.map((question, index) =>
      outcomeOn(met, grade(question, chosenIds.slice(index, index + 1))),
    );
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
