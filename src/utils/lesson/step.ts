import type { Exercise } from '../exercise/exercise';
import type { Random } from '../random';
import type { SkillId } from '../course/skills';

/** One screen of a lesson or a review. Its `id` is unique in its plan, and is stored to reopen it. */
export type Step = { id: string } & (
  | { kind: 'meet'; itemId: string }
  | { kind: 'rule'; ruleId: string }
  | { kind: 'soundOut'; wordId: string }
  | { kind: 'line'; lineId: string }
  | { kind: 'pair'; skills: [SkillId, SkillId] }
  // Drawn when it is reached, so that opening a lesson draws nothing, and a miss comes back with other options.
  | { kind: 'exercise'; draw: (random: Random) => Exercise }
);
