import { createSelector } from '@reduxjs/toolkit';
import type { Lesson } from '../../utils/course/course';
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

export function selectLastWorkedLesson({ lessons }: Lessons): Lesson | undefined {
  const workedAt = ({ id }: Lesson): string => lessons[id]?.workedAt ?? lessons[id]?.finishedAt ?? '';
  const worked = course.lessons.filter(({ id }) => lessons[id]);
  return worked.reduce((last, lesson) => (last && workedAt(last) > workedAt(lesson) ? last : lesson), worked[0]);
}

function firstToDo(state: Learning, from: number): Lesson | undefined {
  return course.lessons.slice(from).find((lesson) => ['new', 'begun'].includes(selectLessonState(state, lesson)));
}

/** The first that is new or begun, from `lesson` on. Without one, from the start. */
export function selectLessonFrom(state: Learning, lesson: Lesson | undefined): Lesson | undefined {
  return firstToDo(state, lesson ? course.lessons.indexOf(lesson) : 0);
}

export function selectLessonAfter(state: Learning, lesson: Lesson): Lesson | undefined {
  return firstToDo(state, course.lessons.indexOf(lesson) + 1);
}

/** Onward from the last one worked on; then one that was left out; then one that was only tried. */
export const selectNextLesson = createSelector(
  [(state: Learning) => state.lessons, (state: Learning) => state.progress],
  (lessons, progress): Lesson | undefined => {
    const state = { lessons, progress };
    return (
      selectLessonFrom(state, selectLastWorkedLesson(state)) ??
      firstToDo(state, 0) ??
      course.lessons.find((lesson) => selectLessonState(state, lesson) === 'tried')
    );
  },
);
