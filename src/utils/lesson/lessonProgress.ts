import type { LessonPlace, LessonRecord } from './lessonRecords';

// How a run changes its lesson's record. Any tab may report, in any order, so none of these takes a place back.

export const newRecord = (lessonId: string): LessonRecord => ({ lessonId, finishedAt: null, place: null });

export const roundOf = (record: LessonRecord | undefined): number => record?.round ?? 0;

const workDone = ({ stepsPassed = 0, answers = {} }: LessonPlace): number => stepsPassed + Object.keys(answers).length;

export function withPlace(record: LessonRecord, round: number, place: LessonPlace, time: string): LessonRecord {
  const isBehind = round === roundOf(record) && record.place !== null && workDone(place) <= workDone(record.place);
  return round < roundOf(record) || isBehind ? record : { ...record, round, place, workedAt: time };
}

export function withRoundOver(record: LessonRecord, round: number): LessonRecord {
  return round < roundOf(record) ? record : { ...record, round: round + 1, place: null };
}

export function withEnding(record: LessonRecord, round: number, isPass: boolean, time: string): LessonRecord {
  const ending = isPass ? { finishedAt: record.finishedAt ?? time } : { triedAt: record.triedAt ?? time };
  return { ...withRoundOver(record, round), ...ending, workedAt: time };
}

/** Whether another tab has already answered this step of this run, or has ended the run. */
export function isAnsweredElsewhere(record: LessonRecord | undefined, round: number, place: LessonPlace): boolean {
  const saved = round === roundOf(record) ? record?.place : undefined;
  return round < roundOf(record) || (saved?.seed === place.seed && saved.answers?.[place.stepId] !== undefined);
}
