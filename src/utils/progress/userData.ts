import * as v from 'valibot';
import { ITEM_TYPES } from '../course/course';
import { QUIZ_SCOPES, QUIZ_TYPES, type QuizType } from '../quiz/quiz';
import type { LessonRecord } from '../lesson/lessonRecords';
import { NO_PRACTICE, type MixUp, type Practice, type Schedule } from '../review/reviewRecords';
import { count, day, positiveCount, time } from './fields';
import type { OwnText, ReadingRecord } from './textRecords';

// These schemas are the stored format. See docs/stored-format.md before changing one.

export const FORMAT = 5;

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
  screen: v.picklist(['section', 'syllablePractice', 'category', 'lesson', 'text']),
  section: v.string(),
  /** For a lesson or a text, its id. */
  itemId: v.string(),
  updatedAt: time,
});

export const studyDaySchema = day;

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  soundsOn: v.boolean(),
  hapticsOn: v.boolean(),
  handwrittenFirst: v.boolean(),
  /** "I can't listen now": readings stand in for sounds, until it lapses. */
  cannotListen: v.boolean(),
  /** When that was switched on. Format 3 has no such field. */
  cannotListenSince: v.optional(time),
});

export const lastRestoreSchema = v.object({
  /** Null once it has been undone, or no longer can be. */
  restoredAt: v.nullable(time),
  /** What the file held besides this version's tables. It is never shown, and goes into the next copy. */
  laterTables: v.record(v.string(), v.unknown()),
});

export type ItemProgress = v.InferOutput<typeof itemProgressSchema>;
export type Favorite = v.InferOutput<typeof favoriteSchema>;
export type QuizAttempt = v.InferOutput<typeof quizAttemptSchema>;
export type BestScores = Partial<Record<QuizType, v.InferOutput<typeof bestScoreSchema>>>;
export type ContinuePointer = v.InferOutput<typeof continuePointerSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Each table is one JSON value, stored under its name. */
export interface Tables {
  /** The number of the stored format. It is 0 before any mark, answer or step, and in formats 1 to 4. */
  format: number;
  quizAttempts: QuizAttempt[];
  bestScores: BestScores;
  progress: Record<string, ItemProgress>;
  lessons: Record<string, LessonRecord>;
  schedule: Schedule;
  mixUps: MixUp[];
  practice: Practice;
  ownTexts: OwnText[];
  readings: Record<string, ReadingRecord>;
  favorites: Favorite[];
  continue: ContinuePointer | null;
  studyDays: string[];
  settings: Settings;
  lastRestore: v.InferOutput<typeof lastRestoreSchema>;
}
export type TableKey = keyof Tables;

export const EMPTY_TABLES: Tables = {
  format: 0,
  quizAttempts: [],
  bestScores: {},
  progress: {},
  lessons: {},
  schedule: {},
  mixUps: [],
  practice: NO_PRACTICE,
  ownTexts: [],
  readings: {},
  favorites: [],
  continue: null,
  studyDays: [],
  settings: { theme: 'system', soundsOn: true, hapticsOn: true, handwrittenFirst: false, cannotListen: false },
  lastRestore: { restoredAt: null, laterTables: {} },
};

export const TABLE_KEYS = Object.keys(EMPTY_TABLES) as TableKey[];

/** What the learner chose to keep. Reset erases these only when asked to. */
const COLLECTIONS: TableKey[] = ['favorites', 'ownTexts'];

export function tablesToReset(includeFavorites: boolean): TableKey[] {
  return TABLE_KEYS.filter((key) => key !== 'settings' && (includeFavorites || !COLLECTIONS.includes(key)));
}
