import type { SkillId } from '../course/skills';

/** What an exercise is for. */
export interface Aim {
  /** It must take one of these to answer. */
  signs?: SkillId[];
  /** What that sign has been taken for, which must be on offer. */
  rival?: SkillId;
  /** Worth asking too, where the word has them. */
  wanted?: SkillId[];
  /** The letter that a rule is about, whose syllable is the one to vary. */
  near?: string;
}
