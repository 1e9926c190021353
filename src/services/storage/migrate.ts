import type { ItemType } from '../../utils/course/course';
import { foldAttempts } from '../../utils/progress/foldAttempts';
import { TABLE_KEYS, type TableKey, type Tables } from '../../utils/progress/userData';
import { QUIZ_ITEM_TYPES } from '../../utils/quiz/quiz';
import { sumAttempts, withAttempt } from '../../utils/quiz/scoring';
import { lessonsTaken } from '../../utils/review/lessonsTaken';
import { isBeforeFormatFour, rebuiltSchedule } from '../../utils/review/rebuiltSchedule';
import type { Practice } from '../../utils/review/reviewRecords';
import { course } from '../catalogue/course';
import { undoableRestore } from './undoCopy';
import type { Writes } from './writeAhead';

/** In format 1, this lists the tables that a reset has yet to erase. */
export const OLD_RESET_KEY = 'resetInProgress';

export function oldResetWrites(text: string | null | undefined): Writes | undefined {
  if (!text) return undefined;
  const keys = TABLE_KEYS.filter((key) => text.includes(JSON.stringify(key)));
  return Object.fromEntries([...keys, OLD_RESET_KEY].map((key) => [key, null]));
}

/**
 * Format 2 kept no count of the answers in lessons and reviews. Each answer on a word or a syllable is in that item's
 * `timesSeen` once, so taking away what quizzes can have added leaves the least that there were.
 */
function withAnswersCounted({ practice, lessons, progress, quizAttempts }: Tables): Practice {
  if (practice.answers > 0 || Object.keys(lessons).length === 0) return practice;
  const isCounted = (type: ItemType): boolean => type === 'word' || type === 'syllable';
  const seen = Object.values(progress).reduce((sum, each) => sum + (isCounted(each.itemType) ? each.timesSeen : 0), 0);
  const answers = seen - sumAttempts(quizAttempts.filter(({ type }) => QUIZ_ITEM_TYPES[type].some(isCounted))).total;
  return answers > 0 ? { ...practice, answers } : practice;
}

/** Format 1 has none. And each lesson that ends adds to the schedule, so after one an empty schedule has been lost. */
function lacksSchedule(tables: Tables): boolean {
  if (Object.keys(tables.schedule).length > 0) return false;
  return isBeforeFormatFour(tables) || lessonsTaken(course, tables.lessons).length > 0;
}

/**
 * Brings what any release stored up to today's format, and rebuilds what was lost to damage. It returns a table as it
 * is if there is nothing to do.
 */
export function migrate(tables: Tables, today: string, damagedKeys: TableKey[] = []): Tables {
  const isScheduleWhole = !lacksSchedule(tables) && !damagedKeys.includes('schedule');
  const hasCount = tables.format > 0 && !damagedKeys.includes('practice');
  const { lastRestore } = tables;
  const restoredAt = undoableRestore(tables, today);
  return {
    ...tables,
    quizAttempts: foldAttempts(tables.quizAttempts),
    // Format 1 could save an attempt without its best score.
    bestScores: tables.quizAttempts.reduce(withAttempt, tables.bestScores),
    schedule: isScheduleWhole ? tables.schedule : rebuiltSchedule(course, tables, today),
    practice: hasCount ? tables.practice : withAnswersCounted(tables),
    lastRestore: restoredAt === lastRestore.restoredAt ? lastRestore : { ...lastRestore, restoredAt },
  };
}
