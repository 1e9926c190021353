import { QUIZ_TYPES, type QuizType } from './quiz';
import type { BestScores, QuizAttempt } from '../progress/userData';

export interface Score {
  correct: number;
  total: number;
}

export interface Totals extends Score {
  quizzes: number;
}

export function percent({ correct, total }: Score): number {
  // Multiplying first keeps halves exact: 57 / 200 * 100 is 28.499999999999996.
  return Math.round((correct * 100) / total);
}

/** Returns `best` itself unless the attempt beats it. */
export function withAttempt(best: BestScores, attempt: QuizAttempt): BestScores {
  const { type, finishedAt, foldedCount } = attempt;
  if (foldedCount || percent(attempt) <= (best[type]?.percent ?? -1)) return best;
  return { ...best, [type]: { type, percent: percent(attempt), achievedAt: finishedAt } };
}

export function sumAttempts(attempts: QuizAttempt[]): Totals {
  const totals = { quizzes: 0, correct: 0, total: 0 };
  for (const { foldedCount = 1, correct, total } of attempts) {
    totals.quizzes += foldedCount;
    totals.correct += correct;
    totals.total += total;
  }
  return totals;
}

export function totalsByType(attempts: QuizAttempt[]): (Totals & { type: QuizType })[] {
  return QUIZ_TYPES.map((type) => ({ type, ...sumAttempts(attempts.filter((attempt) => attempt.type === type)) }));
}
