import { FSRSAlgorithm, Rating } from 'ts-fsrs';
import type { Outcome } from '../exercise/grade';
import type { SkillId } from '../course/skills';
import { addDays, daysBetween } from '../progress/studyDays';
import type { Schedule, SkillRecord } from './reviewRecords';

// Days are local calendar dates, as `studyDay` gives them.

/** A skill comes due when the chance of recalling it has fallen to this. */
const RETENTION = 0.95;
export const MAX_GAP_DAYS = 180;

let algorithm: FSRSAlgorithm | undefined;

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** Zero if the clock has gone back since. */
function daysSince({ practisedOn }: SkillRecord, today: string): number {
  return practisedOn < today ? daysBetween(practisedOn, today) || 0 : 0;
}

/** A miss is due at once, and a right answer never again that day. */
function rated(record: SkillRecord | undefined, correct: boolean, today: string): SkillRecord {
  algorithm ??= new FSRSAlgorithm({ request_retention: RETENTION, maximum_interval: MAX_GAP_DAYS });
  const elapsed = record ? daysSince(record, today) : 0;
  const { stability, difficulty } = algorithm.next_state(record ?? null, elapsed, correct ? Rating.Good : Rating.Again);
  return {
    ...record,
    stability: rounded(stability),
    difficulty: rounded(difficulty),
    practisedOn: today,
    dueOn: correct ? addDays(today, algorithm.next_interval(stability, elapsed)) : today,
  };
}

export function isMissed({ practisedOn, dueOn }: SkillRecord): boolean {
  return dueOn <= practisedOn;
}

function updated(
  schedule: Schedule,
  skills: SkillId[],
  update: (record: SkillRecord | undefined) => SkillRecord,
): Schedule {
  const records = skills.map((skill) => [skill, update(schedule[skill])] as const);
  const changed = records.filter(([skill, record]) => record !== schedule[skill]);
  return changed.length > 0 ? { ...schedule, ...Object.fromEntries(changed) } : schedule;
}

export function withOutcome(schedule: Schedule, { passed, slips }: Outcome, today: string): Schedule {
  const slipped = slips.map(({ skill }) => skill);
  const afterPasses = updated(schedule, passed, (record) => rated(record, true, today));
  return updated(afterPasses, slipped, (record) => rated(record, false, today));
}

/** Starts the skills that have no record yet. */
export function withSkillsMet(schedule: Schedule, skills: SkillId[], today: string): Schedule {
  return updated(schedule, skills, (record) => record ?? rated(undefined, true, today));
}

/** A mark starts a skill or takes back a miss. It is no recall, so it never lengthens a gap. */
export function withMark(schedule: Schedule, skills: SkillId[], learned: boolean, today: string): Schedule {
  return updated(schedule, skills, (record) => {
    if (!record) return rated(undefined, learned, today);
    if (!learned) return { ...record, dueOn: record.practisedOn };
    return isMissed(record) ? rated({ ...record, practisedOn: today }, true, today) : record;
  });
}

/** The date on which the record is due, which is today at the earliest. */
export function dueDate(record: SkillRecord, today: string): string {
  // Flying west can put the date back by one day. Any more is a wrong clock, then or now.
  const isFromTheFuture = record.practisedOn > today && record.practisedOn > addDays(today, 1);
  return record.dueOn < today || isMissed(record) || isFromTheFuture ? today : record.dueOn;
}

/** Misses first, then by the chance of recall tomorrow, which in FSRS falls as days over stability rises. */
export function weakestFirst(records: [SkillId, SkillRecord][], today: string): SkillId[] {
  return records
    .map(([skill, record]) => ({
      skill,
      missed: Number(isMissed(record)),
      fading: (daysSince(record, today) + 1) / record.stability,
    }))
    .sort((a, b) => b.missed - a.missed || b.fading - a.fading)
    .map(({ skill }) => skill);
}

/** The skills that were answered rightly between two schedules, and lost nothing on the way. */
export function strengthened(before: Schedule, after: Schedule): SkillId[] {
  return Object.entries(after).flatMap(([skill, record]) => {
    const old = before[skill];
    return old && old.dueOn !== record.dueOn && !isMissed(record) && record.stability >= old.stability ? skill : [];
  });
}
