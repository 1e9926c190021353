import { createSelector } from '@reduxjs/toolkit';
import type { CourseText, Lesson } from '../../utils/course/course';
import type { LessonRecord } from '../../utils/lesson/lessonRecords';
import { findItem } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { selectIsLearned } from './selectors';
import type { RootState } from './store';

type Lessons = Pick<RootState, 'lessons'>;
export type Learning = Pick<RootState, 'lessons' | 'progress'>;

export type LessonState = 'new' | 'begun' | 'tried' | 'finished' | 'passedOver';

export function selectIsFinished({ lessons }: Lessons, { id }: Lesson): boolean {
  return Boolean(lessons[id]?.finishedAt);
}

/** True of a finished lesson too, while it is being repeated. */
export function selectIsUnderWay({ lessons }: Lessons, { id }: Lesson): boolean {
  return Boolean(lessons[id]?.place);
}

/** A rule has no card to mark, so a lesson that teaches one is never passed over. */
function isAllLearned(state: Learning, { teaches }: Lesson): boolean {
  const cards = teaches.map(findItem);
  return cards.length > 0 && cards.every((card) => card !== undefined && selectIsLearned(state, card));
}

export function selectLessonState(state: Learning, lesson: Lesson): LessonState {
  if (selectIsFinished(state, lesson)) return 'finished';
  if (selectIsUnderWay(state, lesson)) return 'begun';
  if (state.lessons[lesson.id]?.triedAt) return 'tried';
  return isAllLearned(state, lesson) ? 'passedOver' : 'new';
}

export function selectFinishedLessonCount(state: Lessons): number {
  return course.lessons.filter((lesson) => selectIsFinished(state, lesson)).length;
}

/** Its last run ended without a pass, which a finished lesson's can too. */
export function selectIsToRepeat({ lessons }: Lessons, { id }: Lesson): boolean {
  const { triedAt, finishedAt, workedAt, place } = lessons[id] ?? {};
  return triedAt !== undefined && !place && (!finishedAt || triedAt === workedAt);
}

/** Of the lessons that have such a time, the one whose time is latest. */
function latest({ lessons }: Lessons, timeOf: (record: LessonRecord) => string | null | undefined): Lesson | undefined {
  const time = ({ id }: Lesson): string => (lessons[id] && timeOf(lessons[id])) ?? '';
  const timed = course.lessons.filter(time);
  return timed.reduce((last, lesson) => (last && time(last) > time(lesson) ? last : lesson), timed[0]);
}

const passedAt = (record: LessonRecord): string | null => record.passedAt ?? record.finishedAt;

function firstToPass(state: Learning, from: number): Lesson | undefined {
  return course.lessons
    .slice(from)
    .find((lesson) => !['finished', 'passedOver'].includes(selectLessonState(state, lesson)));
}

export function selectLessonAfter(state: Learning, lesson: Lesson): Lesson | undefined {
  return firstToPass(state, course.lessons.indexOf(lesson) + 1);
}

/** The first that is still to pass after the one last passed. */
function lessonAfterLastPass(state: Learning): Lesson | undefined {
  const last = latest(state, passedAt);
  return last ? selectLessonAfter(state, last) : firstToPass(state, 0);
}

/** One that was begun or tried since the last pass, or else the one that follows that pass. */
export function selectOnwardLesson(state: Learning): Lesson | undefined {
  const last = latest(state, (record) => passedAt(record) ?? record.workedAt);
  return last && !selectIsFinished(state, last)
    ? firstToPass(state, course.lessons.indexOf(last))
    : lessonAfterLastPass(state);
}

/** After the end of the path, it is one that was left out. */
export const selectNextLesson = createSelector(
  [(state: Learning) => state.lessons, (state: Learning) => state.progress],
  (lessons, progress) => lessonAfterLastPass({ lessons, progress }) ?? firstToPass({ lessons, progress }, 0),
);

/** Its own lesson is finished. Or that lesson is passed over, and each sign before it is known too. */
export function selectHasSignsOf(state: Learning, { afterLessonId }: CourseText): boolean {
  const upToIt = course.lessons.slice(0, course.lessons.findIndex(({ id }) => id === afterLessonId) + 1);
  const own = upToIt.at(-1);
  if (!own || selectIsFinished(state, own)) return true;
  const hasSigns = (lesson: Lesson): boolean =>
    selectIsFinished(state, lesson) ||
    lesson.teaches.flatMap((id) => findItem(id) ?? []).every((card) => selectIsLearned(state, card));
  return isAllLearned(state, own) && upToIt.every(hasSigns);
}
