import * as v from 'valibot';
import { count, time } from '../progress/fields';

// Part of the stored format. See docs/stored-format.md before changing a schema.

const answerSchema = v.object({
  chosenIds: v.array(v.string()),
  /** The cards of the signs and rules that it got wrong. */
  missedCardIds: v.array(v.string()),
  /** The cards whose three in a row it ends, or adds to once the run is passed. 0.3.0 has none. */
  cardIds: v.optional(v.array(v.string())),
});

const lessonPlaceSchema = v.object({
  /** Plans the same lesson again. */
  seed: v.number(),
  /** A hash of that plan, which shows when an update has given the seed another meaning. */
  plan: v.optional(v.number()),
  /** The furthest step reached, and how many came before it. */
  stepId: v.string(),
  stepsPassed: v.optional(count),
  missedStepIds: v.array(v.string()),
  answers: v.optional(v.record(v.string(), answerSchema)),
});

export const lessonRecordSchema = v.object({
  lessonId: v.string(),
  /** The first time that it ended with a pass. */
  finishedAt: v.nullable(time),
  /** The last such time. Format 4 has none. */
  passedAt: v.optional(time),
  /** The last time that it ended without one. */
  triedAt: v.optional(time),
  workedAt: v.optional(time),
  /** Goes up whenever a run ends or is given up, so that a tab which still shows that run can't bring it back. */
  round: v.optional(count),
  place: v.nullable(lessonPlaceSchema),
});

export type LessonPlace = v.InferOutput<typeof lessonPlaceSchema>;
export type LessonRecord = v.InferOutput<typeof lessonRecordSchema>;
