import { FSRSAlgorithm, Rating } from 'ts-fsrs';
import { once } from '../once';
import type { SkillRecord } from './reviewRecords';

export type Memory = Pick<SkillRecord, 'stability' | 'difficulty'>;

/** A skill comes due when the chance of recalling it has fallen to this. docs/review.md says how it was chosen. */
const RETENTION = 0.9;
export const MAX_GAP_DAYS = 180;

const fsrs = once(
  // With its short-term model, each answer of one sitting would count as another recall or another lapse.
  () => new FSRSAlgorithm({ request_retention: RETENTION, maximum_interval: MAX_GAP_DAYS, enable_short_term: false }),
);

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** After an answer given `days` after the last one. A miss never raises its stability. */
export function memoryAfter(memory: Memory | undefined, days: number, correct: boolean): Memory {
  const { stability, difficulty } = fsrs().next_state(memory ?? null, days, correct ? Rating.Good : Rating.Again);
  return { stability: rounded(stability), difficulty: rounded(difficulty) };
}

/** Of what was shown and never asked: a day's worth. */
export function untestedMemory(): Memory {
  return { ...memoryAfter(undefined, 0, true), stability: 1 };
}

/** In days, from 1 to `MAX_GAP_DAYS`. */
export function gapFor({ stability }: Memory): number {
  return fsrs().next_interval(stability, 0);
}
