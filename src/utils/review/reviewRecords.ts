import * as v from 'valibot';
import type { SkillId } from '../course/skills';
import { count, day, positiveCount } from '../progress/fields';

// Part of the stored format. See docs/stored-format.md before changing a schema.

export const skillRecordSchema = v.object({
  // FSRS's memory state, within the bounds that it accepts.
  stability: v.pipe(v.number(), v.minValue(0.001)),
  difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
  practisedOn: day,
  dueOn: day,
  /** Its last answer was wrong. Format 2 has no such field, and says so by a `dueOn` that is `practisedOn`. */
  isMissed: v.optional(v.boolean()),
  /** The day of its last miss. */
  lapsedOn: v.optional(day),
  /** The items whose "Mark as learned" is all that put it in the schedule. */
  markedBy: v.optional(v.array(v.string())),
});

export const mixUpSchema = v.object({
  skill: v.string(),
  takenFor: v.string(),
  /** In either direction. */
  slips: positiveCount,
  /** Since the last slip. */
  timesToldApart: count,
  /** The day of the last slip. Format 2 has none. */
  slippedOn: v.optional(day),
});

export const practiceSchema = v.object({
  /** Given in lessons and reviews. Those of quizzes are in their attempts. */
  answers: count,
  /** The day of the last finished review. */
  reviewedOn: v.nullable(day),
  /** That review ended without a pass. */
  wasReviewHard: v.optional(v.boolean()),
  /** The items whose cards have been opened. */
  openedIds: v.optional(v.array(v.string())),
  /** The learner's own text that was last added or read. */
  ownTextId: v.optional(v.string()),
});

export type SkillRecord = v.InferOutput<typeof skillRecordSchema>;
export type Schedule = Record<SkillId, SkillRecord>;
export type MixUp = v.InferOutput<typeof mixUpSchema>;
export type Practice = v.InferOutput<typeof practiceSchema>;

export const NO_PRACTICE: Practice = { answers: 0, reviewedOn: null };
