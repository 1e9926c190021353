import { percent, sumAttempts } from '../quiz/scoring';
import type { QuizAttempt } from './userData';

export const MAX_ATTEMPTS = 500;
const KEPT_ATTEMPTS = 250;

/** One record for all of a group, and beside it the best attempt, from which a best score can be rebuilt. */
function foldGroup(group: QuizAttempt[]): QuizAttempt[] {
  let best: QuizAttempt | undefined;
  for (const attempt of group) {
    if (!attempt.foldedCount && (!best || percent(attempt) > percent(best))) best = attempt;
  }
  const rest = group.filter((attempt) => attempt !== best);
  const [first, last] = [rest[0], rest.at(-1)];
  if (!first || !last) return group;
  const { quizzes, correct, total } = sumAttempts(rest);
  const sum = { ...first, correct, total, finishedAt: last.finishedAt, missedIds: [], foldedCount: quizzes };
  return best ? [sum, best] : [sum];
}

/**
 * Bounds the history and leaves every statistic exact. The sums live in the same list as the attempts,
 * so one write replaces the one with the other and an interruption can't count a quiz twice.
 */
export function foldAttempts(attempts: QuizAttempt[]): QuizAttempt[] {
  if (attempts.length <= MAX_ATTEMPTS) return attempts;
  const byTypeAndScope: Record<string, Record<string, QuizAttempt[]>> = {};
  for (const attempt of attempts.slice(0, -KEPT_ATTEMPTS)) {
    ((byTypeAndScope[attempt.type] ??= {})[attempt.scope] ??= []).push(attempt);
  }
  const groups = Object.values(byTypeAndScope).flatMap((byScope) => Object.values(byScope));
  return [...groups.flatMap(foldGroup), ...attempts.slice(-KEPT_ATTEMPTS)];
}
