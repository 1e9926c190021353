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
  const ending = isPass ? { finishedAt: record.finishedAt ?? time } : { triedAt: time };
  return { ...withRoundOver(record, round), ...ending, workedAt: time };
}

export function withWordsShown(record: LessonRecord, words: string[] | undefined): LessonRecord {
  if (!words) return record;
  return { ...record, shownWords: [...(record.shownWords ?? []).filter((word) => !words.includes(word)), ...words] };
}

/** Whether another tab that shows the same run has already answered this step. */
export function isAnsweredElsewhere(record: LessonRecord | undefined, { seed, stepId }: LessonPlace): boolean {
  return record?.place?.seed === seed && record.place.answers?.[stepId] !== undefined;
}
