import * as v from 'valibot';
import { ITEM_TYPES } from '../course/course';
import { QUIZ_SCOPES, QUIZ_TYPES, type QuizType } from '../quiz/quiz';
import type { SkillId } from '../course/skills';

// These schemas are the stored format. See docs/stored-format.md before changing one.

/** One step where a pipe would take three, since a launch can check tens of thousands. */
const wholeFrom = (least: number): v.GenericSchema<number> =>
  v.custom<number>((value) => Number.isInteger(value) && Number(value) >= least);
const count = wholeFrom(0);
const positiveCount = wholeFrom(1);
const time = v.string();
const day = v.pipe(v.string(), v.isoDate());
const itemRef = { itemType: v.picklist(ITEM_TYPES), itemId: v.string() };

export const itemProgressSchema = v.object({
  ...itemRef,
  learned: v.boolean(),
  learnedAt: v.nullish(time),
  correctStreak: count,
  timesSeen: count,
  timesCorrect: count,
});

export const favoriteSchema = v.object({ ...itemRef, addedAt: time });

export const quizAttemptSchema = v.pipe(
  v.object({
    id: v.string(),
    type: v.picklist(QUIZ_TYPES),
    scope: v.picklist(QUIZ_SCOPES),
    total: positiveCount,
    correct: count,
    startedAt: time,
    finishedAt: time,
    missedIds: v.array(v.string()),
    /** Set on a record that sums this many old attempts. */
    foldedCount: v.optional(positiveCount),
  }),
  v.check(({ correct, total }) => correct <= total),
);

export const bestScoreSchema = v.object({
  type: v.picklist(QUIZ_TYPES),
  percent: v.pipe(count, v.maxValue(100)),
  achievedAt: time,
});

export const continuePointerSchema = v.object({
  screen: v.picklist(['section', 'syllablePractice', 'category', 'lesson']),
  section: v.string(),
  /** For a lesson, its id. */
  itemId: v.string(),
  updatedAt: time,
});

export const studyDaySchema = day;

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

export const skillRecordSchema = v.object({
  // FSRS's memory state, within the bounds that it accepts.
  stability: v.pipe(v.number(), v.minValue(0.001)),
  difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
  practisedOn: day,
  /** The same as `practisedOn` after a miss. */
  dueOn: day,
});

export const mixUpSchema = v.object({
  skill: v.string(),
  takenFor: v.string(),
  /** In either direction. */
  slips: positiveCount,
  /** Since the last slip. */
  timesToldApart: count,
});

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  soundsOn: v.boolean(),
  hapticsOn: v.boolean(),
  handwrittenFirst: v.boolean(),
});

export type ItemProgress = v.InferOutput<typeof itemProgressSchema>;
export type Favorite = v.InferOutput<typeof favoriteSchema>;
export type QuizAttempt = v.InferOutput<typeof quizAttemptSchema>;
export type BestScores = Partial<Record<QuizType, v.InferOutput<typeof bestScoreSchema>>>;
export type ContinuePointer = v.InferOutput<typeof continuePointerSchema>;
export type LessonPlace = v.InferOutput<typeof lessonPlaceSchema>;
export type LessonRecord = v.InferOutput<typeof lessonRecordSchema>;
export type SkillRecord = v.InferOutput<typeof skillRecordSchema>;
export type Schedule = Record<SkillId, SkillRecord>;
export type MixUp = v.InferOutput<typeof mixUpSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Each table is one JSON value, stored under its name. */
export interface Tables {
  quizAttempts: QuizAttempt[];
  bestScores: BestScores;
  progress: Record<string, ItemProgress>;
  lessons: Record<string, LessonRecord>;
  schedule: Schedule;
  mixUps: MixUp[];
  favorites: Favorite[];
  continue: ContinuePointer | null;
  studyDays: string[];
  settings: Settings;
}
export type TableKey = keyof Tables;

export const EMPTY_TABLES: Tables = {
  quizAttempts: [],
  bestScores: {},
  progress: {},
  lessons: {},
  schedule: {},
  mixUps: [],
  favorites: [],
  continue: null,
  studyDays: [],
  settings: { theme: 'system', soundsOn: true, hapticsOn: true, handwrittenFirst: false },
};

export const TABLE_KEYS = Object.keys(EMPTY_TABLES) as TableKey[];

export function tablesToReset(includeFavorites: boolean): TableKey[] {
  return TABLE_KEYS.filter((key) => key !== 'settings' && (includeFavorites || key !== 'favorites'));
}
