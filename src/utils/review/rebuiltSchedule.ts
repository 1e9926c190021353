import type { Course } from '../course/course';
import { handwritingSkill, skillsOfCard, type SkillId } from '../course/skills';
import { skillsTaughtBy } from '../lesson/lessonScope';
import { studyDay } from '../progress/studyDays';
import type { Tables } from '../progress/userData';
import { skillsLookedUp } from './credit';
import { lessonsTaken } from './lessonsTaken';
import type { Schedule } from './reviewRecords';
import { withMark, withMisses, withSkillsMet } from './schedule';

/** Then no list of opened cards was kept, and every quiz answer fed Review. */
export const isBeforeFormatFour = ({ format, practice }: Tables): boolean => format === 0 && !practice.openedIds;

function fromOtherTables(course: Course, tables: Tables, today: string): Schedule {
  const { progress, lessons, quizAttempts, mixUps } = tables;
  const dayOf = (time?: string | null): string => (time && Date.parse(time) > 0 ? studyDay(new Date(time)) : today);
  const items = Object.values(progress);
  const missedIds = new Set(quizAttempts.flatMap((attempt) => attempt.missedIds));
  let schedule: Schedule = {};

  for (const { itemId, learned, learnedAt } of items) {
    if (learned) schedule = withMark(schedule, itemId, skillsOfCard(course, itemId), dayOf(learnedAt));
  }
  for (const { lesson, takenAt } of lessonsTaken(course, lessons)) {
    schedule = withSkillsMet(schedule, skillsTaughtBy(course, lesson), dayOf(takenAt));
  }
  const met = isBeforeFormatFour(tables)
    ? undefined
    : new Set([...Object.keys(schedule), ...skillsLookedUp(course, tables)]);
  const inPrint = (itemId: string): SkillId[] =>
    skillsOfCard(course, itemId).filter((skill) => skill !== handwritingSkill(itemId) && (!met || met.has(skill)));
  for (const { itemId, timesSeen, timesCorrect, correctStreak } of items) {
    if (timesSeen > 0) schedule = withSkillsMet(schedule, inPrint(itemId), today);
    if (correctStreak > 0) missedIds.delete(itemId);
    else if (timesSeen > timesCorrect) missedIds.add(itemId);
  }
  const mixedUp = mixUps.filter(({ timesToldApart }) => timesToldApart === 0).map(({ skill }) => skill);
  return withMisses(schedule, [...[...missedIds].flatMap(inPrint), ...mixedUp], today);
}

/**
 * The schedule, with every skill that it lacks and that the other tables tell of: what was learned, taught by a
 * lesson, or met and answered. What was missed and not answered rightly since is due.
 */
export function rebuiltSchedule(course: Course, tables: Tables, today: string): Schedule {
  const implied = fromOtherTables(course, tables, today);
  const isWhole = Object.keys(implied).every((skill) => skill in tables.schedule);
  return isWhole ? tables.schedule : { ...implied, ...tables.schedule };
}
