import { createSelector } from '@reduxjs/toolkit';
import type { CourseText, Lesson } from '../../utils/course/course';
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

/** Where the learner stands on the path. Going through a finished lesson again doesn't move that. */
function lastWorked({ lessons }: Lessons): Lesson | undefined {
  const workedAt = ({ id }: Lesson): string => lessons[id]?.finishedAt ?? lessons[id]?.workedAt ?? '';
  const worked = course.lessons.filter(({ id }) => lessons[id]);
  return worked.reduce((last, lesson) => (last && workedAt(last) > workedAt(lesson) ? last : lesson), worked[0]);
}

function firstToDo(state: Learning, from: number): Lesson | undefined {
  return course.lessons.slice(from).find((lesson) => ['new', 'begun'].includes(selectLessonState(state, lesson)));
}

export function selectLessonAfter(state: Learning, lesson: Lesson): Lesson | undefined {
  return firstToDo(state, course.lessons.indexOf(lesson) + 1);
}

/** The one last worked on, until it is passed, and then the first after it that is new or begun. */
export function selectOnwardLesson(state: Learning): Lesson | undefined {
  const last = lastWorked(state);
  if (last && selectLessonState(state, last) === 'tried') return last;
  return firstToDo(state, last ? course.lessons.indexOf(last) : 0);
}

/** The onward one; then one that was left out; then one that was only tried. */
export const selectNextLesson = createSelector(
  [(state: Learning) => state.lessons, (state: Learning) => state.progress],
  (lessons, progress): Lesson | undefined => {
    const state = { lessons, progress };
    return (
      selectOnwardLesson(state) ??
      firstToDo(state, 0) ??
      course.lessons.find((lesson) => selectLessonState(state, lesson) === 'tried')
    );
  },
);

/** Its own lesson is finished, or each sign up to there is learned or was in a finished lesson. */
export function selectHasSignsOf(state: Learning, { afterLessonId }: CourseText): boolean {
  const upToIt = course.lessons.slice(0, course.lessons.findIndex(({ id }) => id === afterLessonId) + 1);
  const hasSigns = (lesson: Lesson): boolean =>
    selectIsFinished(state, lesson) ||
    lesson.teaches.flatMap((id) => findItem(id) ?? []).every((card) => selectIsLearned(state, card));
  return Boolean(state.lessons[afterLessonId]?.finishedAt) || upToIt.every(hasSigns);
}
