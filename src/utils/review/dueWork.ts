import type { Slip } from '../exercise/exercise';
import { worstFirst } from './mixUps';
import type { DueWork } from './planReview';
import { dueDate, isMissed, weakestFirst } from './schedule';
import { daysBetween } from '../progress/studyDays';
import type { MixUp, Schedule } from './reviewRecords';

export function dueWork(schedule: Schedule, mixUps: MixUp[], today: string): DueWork {
  const due = Object.entries(schedule).filter(([, record]) => dueDate(record, today) === today);
  return {
    dueSkills: weakestFirst(due, today),
    missedSkills: due.filter(([, record]) => isMissed(record)).map(([skill]) => skill),
    knownSkills: Object.keys(schedule),
    mixUps: worstFirst(mixUps),
  };
}

/** Zero if something is due now, and undefined if nothing is scheduled. */
export function daysToNextReview(schedule: Schedule, today: string): number | undefined {
  let first: string | undefined;
  for (const record of Object.values(schedule)) {
    const date = dueDate(record, today);
    if (first === undefined || date < first) first = date;
  }
  return first === undefined ? undefined : daysBetween(today, first);
}

const WEAK_SPOT_COUNT = 5;

/** Mix-ups come first, and stand for both of their skills. */
export function weakSpots(schedule: Schedule, mixUps: MixUp[], today: string): Slip[] {
  const pairs = worstFirst(mixUps).slice(0, WEAK_SPOT_COUNT);
  const paired = pairs.flatMap(({ skill, takenFor }) => [skill, takenFor]);
  const others = weakestFirst(Object.entries(schedule), today).filter((skill) => !paired.includes(skill));
  return [...pairs, ...others.map((skill) => ({ skill }))].slice(0, WEAK_SPOT_COUNT);
}
