import type { Exercise, Utterance } from '../exercise/exercise';
import type { Random } from '../random';
import type { BoxParagraph } from '../reader/boxes';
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
  /** For a word of the last check: the pairs of signs that it tells apart, each with the card of the one that it holds. */
  checks?: { pairId: string; cardId: string }[];
  /** It is the first of its kind that a newcomer meets. */
  showsHow?: boolean;
}

export interface PassageSpan {
  textId: string;
  /** The learner's place when it was cut, and the places of its first word and of its last. */
  cutAt: number;
  start: number;
  last: number;
  next: number;
}

/** What a review ends with, to read aloud. */
export interface ReviewPassage {
  hebrew: string;
  /** `hebrew` as it stands in its whole text, which can bear on how a word is read. */
  paragraphs?: BoxParagraph[];
  title?: string;
  translation?: string;
  /** In the learner's own text: where it stands, and where the next one starts. */
  span?: PassageSpan;
}

/** One screen of a lesson or a review. Its `id` is unique in its plan, and is stored to reopen it. */
export type Step = { id: string } & (
  | { kind: 'meet'; itemId: string }
  | { kind: 'rule'; ruleId: string }
  /** `printed` is the word as a Bible prints it, where the lesson teaches those marks. */
  | { kind: 'soundOut'; wordId: string; printed?: string }
  | { kind: 'line'; lineId: string }
  | { kind: 'pair'; skills: [SkillId, SkillId] }
  | { kind: 'wordRow'; hebrew: string }
  /** By pair of signs, the words that are asked after a miss on it. */
  | { kind: 'lastCheck'; followUps: Record<string, Step[]> }
  | { kind: 'passage'; passage: ReviewPassage }
  | RowStep
  | ExerciseStep
);
