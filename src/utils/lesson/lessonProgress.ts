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
  const ending = isPass ? { finishedAt: record.finishedAt ?? time, passedAt: time } : { triedAt: time };
  return { ...withRoundOver(record, round), ...ending, workedAt: time };
}

/** A miss elsewhere ends these cards' three in a row, so the answers that wait for this lesson's pass lose them too. */
export function withoutCredit(record: LessonRecord, lostIds: string[]): LessonRecord {
  const { place } = record;
  const answers = Object.entries(place?.answers ?? {});
  if (!place || !answers.some(([, { cardIds }]) => cardIds?.some((id) => lostIds.includes(id)))) return record;
  const kept = answers.map(([stepId, answer]) => [
    stepId,
    { ...answer, cardIds: answer.cardIds?.filter((id) => !lostIds.includes(id)) },
  ]);
  return { ...record, place: { ...place, answers: Object.fromEntries(kept) } };
}

/** Whether another tab that shows the same run has already answered this step. */
export function isAnsweredElsewhere(record: LessonRecord | undefined, { seed, stepId }: LessonPlace): boolean {
  return record?.place?.seed === seed && record.place.answers?.[stepId] !== undefined;
}
