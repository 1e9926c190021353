import * as v from 'valibot';
import { count, time } from './fields';

// Part of the stored format. See docs/stored-format.md before changing a schema.

export const ownTextSchema = v.object({ id: v.string(), title: v.string(), hebrew: v.string(), addedAt: time });

export const readingSchema = v.object({
  textId: v.string(),
  /** Where the learner is, in UTF-16 units from the text's start. Null once it has been read to its end. */
  place: v.nullable(count),
  /** The last time that it was read to its end. */
  finishedAt: v.nullable(time),
});

export type OwnText = v.InferOutput<typeof ownTextSchema>;
export type ReadingRecord = v.InferOutput<typeof readingSchema>;
