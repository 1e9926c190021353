import type { SkillId } from '../course/skills';
import type { Outcome } from '../exercise/grade';
import { addDays, daysBetween } from '../progress/studyDays';
import { gapFor, MAX_GAP_DAYS, memoryAfter, untestedMemory } from './memory';
import type { Schedule, SkillRecord } from './reviewRecords';

// Days are local calendar dates, as `studyDay` gives them.

export function isMissed(record: SkillRecord): boolean {
  return record.isMissed ?? record.dueOn <= record.practisedOn;
}

/** The date on which the record is due, which is today at the earliest. */
export function dueDate({ practisedOn, dueOn }: SkillRecord, today: string): string {
  // Flying west can put the date back by one day. Any more is a wrong clock, then or now.
  const isFromTheFuture =
    dueOn > today && (daysBetween(today, practisedOn) > 1 || daysBetween(today, dueOn) > MAX_GAP_DAYS + 1);
  return dueOn < today || dueOn <= practisedOn || isFromTheFuture ? today : dueOn;
}

/** Zero if the clock has gone back since. */
function daysSince({ practisedOn }: SkillRecord, today: string): number {
  return practisedOn < today ? daysBetween(practisedOn, today) || 0 : 0;
}

/** Something other than a mark now keeps it in the schedule. */
function withoutMarks(record: SkillRecord): SkillRecord {
  const { markedBy, ...rest } = record;
  return markedBy ? rest : record;
}

function passed(record: SkillRecord | undefined, today: string): SkillRecord {
  const days = record ? daysSince(record, today) : 0;
  const memory = record && days === 0 ? record : memoryAfter(record, days, true);
  const dueOn = addDays(today, gapFor(memory));
  return withoutMarks({ ...record, ...memory, practisedOn: today, dueOn, isMissed: false });
}

/** One day's misses are one lapse. */
function missed(record: SkillRecord | undefined, today: string): SkillRecord {
  const days = record ? daysSince(record, today) : 0;
  const memory = record?.lapsedOn === today ? record : memoryAfter(record, days, false);
  return withoutMarks({ ...record, ...memory, practisedOn: today, dueOn: today, isMissed: true, lapsedOn: today });
}

/** `update` gives undefined to take a skill out. Returns `schedule` itself if nothing changes. */
function updated(
  schedule: Schedule,
  skills: SkillId[],
  update: (record: SkillRecord | undefined) => SkillRecord | undefined,
): Schedule {
  let next = schedule;
  for (const skill of skills) {
    const record = update(schedule[skill]);
    if (record === schedule[skill]) continue;
    if (next === schedule) next = { ...schedule };
    if (record) next[skill] = record;
    else delete next[skill];
  }
  return next;
}

/** They are due at once. */
export function withMisses(schedule: Schedule, skills: SkillId[], today: string): Schedule {
  return updated(schedule, skills, (record) => missed(record, today));
}

export function withOutcome(schedule: Schedule, outcome: Outcome, today: string): Schedule {
  const slipped = outcome.slips.map(({ skill }) => skill);
  const afterPasses = updated(schedule, outcome.passed, (record) => passed(record, today));
  return withMisses(afterPasses, slipped, today);
}

/** Starts those of a lesson's skills that no answer has. Only a pass earns them a day's rest. */
export function withSkillsMet(schedule: Schedule, skills: SkillId[], today: string, isPass = true): Schedule {
  const dueOn = isPass ? addDays(today, 1) : today;
  return updated(schedule, skills, (record) =>
    record ? withoutMarks(record) : { ...untestedMemory(), practisedOn: today, dueOn, isMissed: false },
  );
}

/** A mark starts a skill or takes back a miss. It is no recall, so it strengthens nothing. */
export function withMark(schedule: Schedule, itemId: string, skills: SkillId[], today: string): Schedule {
  return updated(schedule, skills, (record) => {
    if (!record) return { ...passed(undefined, today), markedBy: [itemId] };
    if (record.markedBy) return { ...record, markedBy: [...new Set([...record.markedBy, itemId])] };
    return isMissed(record) ? passed({ ...record, practisedOn: today }, today) : record;
  });
}

/** Makes the skills due, but for those that only marks put in the schedule: they leave it with the last such mark. */
export function withoutMark(schedule: Schedule, itemId: string, skills: SkillId[], today: string): Schedule {
  return updated(schedule, skills, (record) => {
    if (!record) return undefined;
    if (!record.markedBy)
      return { ...record, dueOn: record.dueOn < today ? record.dueOn : today, isMissed: isMissed(record) };
    const markedBy = record.markedBy.filter((id) => id !== itemId);
    return markedBy.length > 0 ? { ...record, markedBy } : undefined;
  });
}

const PUT_OFF_FACTOR = 2;

/** If it is due, puts it off by twice the time since it was last practised. It stays as weak, and as missed, as it was. */
export function withSkillPutOff(schedule: Schedule, skill: SkillId, today: string): Schedule {
  return updated(schedule, [skill], (record) => {
    if (!record || dueDate(record, today) !== today) return record;
    const days = daysSince(record, today);
    const dueOn = addDays(today, Math.min(Math.max(1, PUT_OFF_FACTOR * days), MAX_GAP_DAYS));
    return { ...record, practisedOn: addDays(today, -days), dueOn, isMissed: isMissed(record) };
  });
}
