import type { Exercise, Utterance } from '../exercise/exercise';
import type { Random } from '../random';
import type { SkillId } from '../course/skills';

/** A primer's row: six syllables to read aloud, in reading order. */
export interface RowStep {
  kind: 'row';
  syllables: Utterance[];
}

export interface ExerciseStep {
  kind: 'exercise';
  /** Called when the step is reached, so that a miss comes back with its options drawn anew. */
  draw: (random: Random) => Exercise;
  /** Steps that share it ask the same thing, and must not follow each other. */
  prompt?: string;
  /** One of the words that end the path, which no lesson has shown. */
  isFinale?: boolean;
}

/** One screen of a lesson or a review. Its `id` is unique in its plan, and is stored to reopen it. */
export type Step = { id: string } & (
  | { kind: 'meet'; itemId: string }
  | { kind: 'rule'; ruleId: string }
  | { kind: 'soundOut'; wordId: string }
  | { kind: 'line'; lineId: string }
  | { kind: 'pair'; skills: [SkillId, SkillId] }
  | RowStep
  | ExerciseStep
);
