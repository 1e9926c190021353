import type { Course } from '../course/course';
import type { SkillId } from '../course/skills';
import type { Slip } from '../exercise/exercise';
import { daysBetween } from '../progress/studyDays';
import { canAsk, canTellApart } from './askSkill';
import { isPairDue, worstFirst } from './mixUps';
import type { MixUp, Schedule, SkillRecord } from './reviewRecords';
import { dueDate, isMissed } from './schedule';

export interface Records {
  schedule: Schedule;
  mixUps: MixUp[];
}

export interface DueWork {
  /** Most urgent first. */
  dueSkills: SkillId[];
  /** Worst first. */
  mixUps: MixUp[];
}

/** Storage can hold skills of another version, and rules that have no exercise. They would be due for ever. */
export function askableRecords(course: Course, schedule: Schedule, mixUps: MixUp[]): Records {
  return {
    schedule: Object.fromEntries(Object.entries(schedule).filter(([skill]) => canAsk(course, skill))),
    mixUps: mixUps.filter(({ skill, takenFor }) => canTellApart(course, skill, takenFor)),
  };
}

/** A miss goes ahead of what has waited less than this. Ahead of everything, a run of misses would starve the rest. */
const HEAD_START_DAYS = 14;

function urgency(record: SkillRecord, today: string): number {
  const waited = Math.max(0, daysBetween(record.dueOn, today));
  return waited + (isMissed(record) ? HEAD_START_DAYS : 0);
}

function mostUrgentFirst(records: [SkillId, SkillRecord][], today: string): SkillId[] {
  return records
    .map(([skill, record]) => ({ skill, urgent: urgency(record, today), stability: record.stability }))
    .sort((a, b) => b.urgent - a.urgent || a.stability - b.stability)
    .map(({ skill }) => skill);
}

const duePairs = (mixUps: MixUp[], today: string): MixUp[] =>
  worstFirst(mixUps.filter((mixUp) => isPairDue(mixUp, today)));

export function dueWork({ schedule, mixUps }: Records, today: string): DueWork {
  const due = Object.entries(schedule).filter(([, record]) => dueDate(record, today) === today);
  return { dueSkills: mostUrgentFirst(due, today), mixUps: duePairs(mixUps, today) };
}

/** Zero if something is due now, and undefined if nothing is scheduled. */
export function daysToNextReview({ schedule, mixUps }: Records, today: string): number | undefined {
  const [first] = Object.values(schedule)
    .map((record) => dueDate(record, today))
    .sort();
  const waits = mixUps.map((mixUp): number => (isPairDue(mixUp, today) ? 0 : 1));
  if (first !== undefined) waits.push(daysBetween(today, first));
  return waits.length > 0 ? Math.min(...waits) : undefined;
}

const WEAK_SPOT_COUNT = 5;

/** What was missed and hasn't been put right. Mix-ups come first, and stand for both of their skills. */
export function weakSpots({ schedule, mixUps }: Records, today: string): Slip[] {
  const pairs = duePairs(mixUps, today);
  const paired = pairs.flatMap(({ skill, takenFor }) => [skill, takenFor]);
  const others = Object.entries(schedule).filter(([skill, record]) => isMissed(record) && !paired.includes(skill));
  return [...pairs, ...mostUrgentFirst(others, today).map((skill) => ({ skill }))].slice(0, WEAK_SPOT_COUNT);
}
