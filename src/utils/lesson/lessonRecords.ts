import * as v from 'valibot';
import { time } from '../progress/fields';

// Part of the stored format. See docs/stored-format.md before changing a schema.

const lessonPlaceSchema = v.object({
  /** Plans the same lesson again. */
  seed: v.number(),
  stepId: v.string(),
  missedStepIds: v.array(v.string()),
  /** The step has had its first try, which is the only one that counts. */
  isTried: v.boolean(),
});

export const lessonRecordSchema = v.object({
  lessonId: v.string(),
  finishedAt: v.nullable(time),
  place: v.nullable(lessonPlaceSchema),
});

export type LessonPlace = v.InferOutput<typeof lessonPlaceSchema>;
export type LessonRecord = v.InferOutput<typeof lessonRecordSchema>;
