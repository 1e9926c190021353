import { itemKey } from '../../utils/course/courseItem';
import { foldAttempts } from '../../utils/progress/foldAttempts';
import { withMark, withSkillsMet } from '../../utils/review/schedule';
import { withAttempt } from '../../utils/quiz/scoring';
import { studyDay } from '../../utils/progress/studyDays';
import { TABLE_KEYS, type Tables } from '../../utils/progress/userData';
import type { Schedule } from '../../utils/review/reviewRecords';
import { findItem } from '../catalogue/catalogue';
import { printSkillsOf, skillsOf } from '../catalogue/skillItems';
import type { Writes } from './writeAhead';

/** In format 1, this lists the tables that a reset has yet to erase. */
export const OLD_RESET_KEY = 'resetInProgress';

export function oldResetWrites(text: string | null | undefined): Writes | undefined {
  if (!text) return undefined;
  const keys = TABLE_KEYS.filter((key) => text.includes(JSON.stringify(key)));
  return Object.fromEntries([...keys, OLD_RESET_KEY].map((key) => [key, null]));
}

/** What was learned counts as right on that day, and what was missed and not answered rightly since is due. */
function scheduleFromProgress({ progress, quizAttempts, schedule: empty }: Tables, today: string): Schedule {
  let schedule = empty;
  const missedIds = new Set(quizAttempts.flatMap((attempt) => attempt.missedIds));
  for (const { itemId, learned, learnedAt, timesSeen, timesCorrect } of Object.values(progress)) {
    const item = findItem(itemId);
    if (timesSeen > timesCorrect) missedIds.add(itemId);
    if (!item || !learned) continue;
    const day = learnedAt && Date.parse(learnedAt) > 0 ? studyDay(new Date(learnedAt)) : today;
    schedule = withMark(schedule, skillsOf(item), true, day);
  }
  for (const item of [...missedIds].flatMap((itemId) => findItem(itemId) ?? [])) {
    const isRightSince = (progress[itemKey(item)]?.correctStreak ?? 0) > 0;
    const skills = printSkillsOf(item);
    schedule = isRightSince ? withSkillsMet(schedule, skills, today) : withMark(schedule, skills, false, today);
  }
  return schedule;
}

/**
 * Brings what any release stored up to today's format. Each step goes by what it finds, so it also rebuilds a table
 * that was lost to damage, and returns a table as it is if there is nothing to do.
 */
export function migrate(tables: Tables, today: string): Tables {
  return {
    ...tables,
    quizAttempts: foldAttempts(tables.quizAttempts),
    // Format 1 could save an attempt without its best score.
    bestScores: tables.quizAttempts.reduce(withAttempt, tables.bestScores),
    schedule: Object.keys(tables.schedule).length > 0 ? tables.schedule : scheduleFromProgress(tables, today),
  };
}
