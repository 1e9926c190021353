import { createSelector } from '@reduxjs/toolkit';
import type { Lesson } from '../../utils/course/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { findSection } from '../../utils/course/sections';
import { findItem, findLesson, itemsByType } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { selectIsLearned } from './selectors';
import type { RootState } from './store';

type Learning = Pick<RootState, 'lessons' | 'progress'>;

export function selectIsFinished({ lessons }: Pick<RootState, 'lessons'>, { id }: Lesson): boolean {
  return Boolean(lessons[id]?.finishedAt);
}

/** A lesson whose signs were all learned from cards and quizzes is passed over, unless it has been begun. */
function isToDo(state: Learning, lesson: Lesson): boolean {
  if (state.lessons[lesson.id]) return !selectIsFinished(state, lesson);
  const signs = lesson.teaches.flatMap((id) => findItem(id) ?? []);
  return signs.length === 0 || !signs.every((sign) => selectIsLearned(state, sign));
}

/** Undefined at the end of the path. */
export function selectNextLesson(state: Learning): Lesson | undefined {
  return course.lessons.find((lesson) => isToDo(state, lesson));
}

export function selectFinishedLessonCount(state: RootState): number {
  return course.lessons.filter((lesson) => selectIsFinished(state, lesson)).length;
}

/** "start" is for a new learner, and "again" for one with no lesson left. */
export type ContinueTarget =
  { kind: 'start' | 'step' | 'next' | 'again'; lesson: Lesson } | { kind: 'card' | 'wheels'; item: CourseItem };

function lessonTarget(state: Learning, last: Lesson | undefined): ContinueTarget {
  if (last && state.lessons[last.id]?.place) return { kind: 'step', lesson: last };
  const later = last && course.lessons.slice(course.lessons.indexOf(last) + 1);
  const next = later?.find((lesson) => isToDo(state, lesson)) ?? selectNextLesson(state);
  if (next) return { kind: next === course.lessons[0] && !last ? 'start' : 'next', lesson: next };
  return { kind: 'again', lesson: last ?? (course.lessons.at(-1) as Lesson) };
}

/** Where the learner last was. An item that is gone gives way to its section's first unlearned one. */
export const selectContinue = createSelector(
  [(state: RootState) => state.continue, (state: RootState) => state.lessons, (state: RootState) => state.progress],
  (pointer, lessons, progress): ContinueTarget => {
    const state = { lessons, progress };
    if (!pointer || pointer.screen === 'lesson') return lessonTarget(state, findLesson(pointer?.itemId ?? ''));
    const items: CourseItem[] = itemsByType[findSection(pointer.section)?.itemType ?? 'letter'];
    const item = findItem(pointer.itemId) ?? items.find((each) => !selectIsLearned(state, each)) ?? items[0];
    if (!item) return lessonTarget(state, undefined);
    return { kind: pointer.screen === 'syllablePractice' && item.itemType === 'syllable' ? 'wheels' : 'card', item };
  },
);
