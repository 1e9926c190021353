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
  /** The Hebrew of a word of the last check, which no lesson has shown. */
  checkWord?: string;
}

/** What a review ends with, to read aloud. */
export interface ReviewPassage {
  hebrew: string;
  title?: string;
  translation?: string;
  isOwn?: boolean;
  /** In the learner's own text: where the next one starts. */
  next?: { textId: string; place: number };
}

/** One screen of a lesson or a review. Its `id` is unique in its plan, and is stored to reopen it. */
export type Step = { id: string } & (
  | { kind: 'meet'; itemId: string }
  | { kind: 'rule'; ruleId: string }
  /** `printed` is the word as a Bible prints it, where the lesson teaches those marks. */
  | { kind: 'soundOut'; wordId: string; printed?: string }
  | { kind: 'line'; lineId: string }
  | { kind: 'pair'; skills: [SkillId, SkillId] }
  | { kind: 'lastCheck' }
  | { kind: 'passage'; passage: ReviewPassage }
  | RowStep
  | ExerciseStep
);
