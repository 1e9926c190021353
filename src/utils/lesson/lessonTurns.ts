import { isRule } from '../course/skills';
import { isInLastCheck, lastCheckOf } from './lastCheck';
import type { LessonPlace } from './lessonRecords';
import type { Step } from './step';

/** Steps between a miss and its return: enough that the answer is read again, and not just remembered. */
const RETRY_GAP = 3;
const MISSES_BEFORE_CARD = 2;
const AGAIN = ':again';

/** A miss that comes back is no first try. */
export const isFirstTry = ({ stepId }: Pick<LessonPlace, 'stepId'>): boolean => !stepId.endsWith(AGAIN);

/** A step, as one run of a lesson reaches it. */
export interface Turn {
  id: string;
  step: Step;
  /** Draws its exercise, so that reopening the step shows the same one. */
  seed: number;
}

const promptOf = (step: Step | undefined): string | undefined =>
  step?.kind === 'exercise' ? (step.prompt ?? step.id) : undefined;

function cardTurn(cardId: string): Turn {
  const id = `card:${cardId}`;
  const step: Step = isRule(cardId) ? { id, kind: 'rule', ruleId: cardId } : { id, kind: 'meet', itemId: cardId };
  return { id, step, seed: 0 };
}

/**
 * The plan as one run goes through it. A miss comes back once, before the lines, and never beside its own prompt. A
 * second miss on a sign or a rule is followed by its card. Each turn depends only on the answers before it, so an
 * answer never moves a turn that has been seen.
 */
export function turnsOf(
  plan: Step[],
  { seed, missedStepIds, answers }: Pick<LessonPlace, 'seed' | 'missedStepIds' | 'answers'>,
): Turn[] {
  const turns: Turn[] = [];
  const misses = new Map<string, number>();
  const add = (turn: Turn): void => {
    turns.push(turn);
    if (isInLastCheck(turn.step)) return;
    for (const cardId of answers?.[turn.id]?.missedCardIds ?? []) {
      misses.set(cardId, (misses.get(cardId) ?? 0) + 1);
      if (misses.get(cardId) === MISSES_BEFORE_CARD) turns.push(cardTurn(cardId));
    }
  };

  const firstLine = plan.findIndex((step) => step.kind === 'line' || step.kind === 'lastCheck');
  const practice = firstLine < 0 ? plan.length : firstLine;
  let waiting: { turn: Turn; dueAfter: number }[] = [];
  const followUps = lastCheckOf(plan, answers).words.filter((step) => !plan.includes(step));
  [...plan, ...followUps].forEach((step, index) => {
    add({ id: step.id, step, seed: seed + index + 1 });
    if (index >= practice) return;
    if (missedStepIds.includes(step.id)) {
      const turn = { id: step.id + AGAIN, step, seed: seed - index - 1 };
      waiting.push({ turn, dueAfter: Math.min(index + RETRY_GAP, practice - 1) });
    }
    while (waiting.length > 0) {
      const beside = [promptOf(turns.at(-1)?.step), promptOf(plan[index + 1])];
      const retry = waiting.find(({ turn, dueAfter }) => dueAfter <= index && !beside.includes(promptOf(turn.step)));
      if (!retry) break;
      waiting = waiting.filter((other) => other !== retry);
      add(retry.turn);
    }
  });
  return turns;
}
