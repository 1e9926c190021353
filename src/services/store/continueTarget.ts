import { createSelector } from '@reduxjs/toolkit';
import type { CourseText, Lesson } from '../../utils/course/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { findSection } from '../../utils/course/sections';
import type { OwnText } from '../../utils/progress/textRecords';
import type { ContinuePointer } from '../../utils/progress/userData';
import { findItem, findLesson, itemsByType } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import { selectIsUnderWay, selectLastWorkedLesson, selectLessonFrom, type Learning } from './lessonSelectors';
import { selectIsLearned } from './selectors';
import type { RootState } from './store';
import { selectIsRead, selectNextStory, selectTextUnderWay } from './textSelectors';

/** "start" is for a new learner. "story" and "again", an unread one and a read one, are for after the path. */
export type ContinueTarget =
  | { kind: 'start' | 'step' | 'next'; lesson: Lesson }
  | { kind: 'text' | 'story' | 'again'; text: CourseText | OwnText }
  | { kind: 'card' | 'wheels'; item: CourseItem };

/** Only ever onward: an earlier lesson that was left out is for the learner to ask for. */
function onwardFrom(state: Learning & Pick<RootState, 'readings'>, last: Lesson | undefined): ContinueTarget {
  const lesson = last && selectIsUnderWay(state, last) ? last : selectLessonFrom(state, last);
  if (lesson && selectIsUnderWay(state, lesson)) return { kind: 'step', lesson };
  if (lesson) return { kind: lesson === course.lessons[0] ? 'start' : 'next', lesson };
  const text = selectNextStory(state);
  return { kind: selectIsRead(state, text.id) ? 'again' : 'story', text };
}

/** An item that is gone gives way to its section's first unlearned one. */
function itemTarget(state: Learning, { screen, section, itemId }: ContinuePointer): ContinueTarget | undefined {
  const items: CourseItem[] = itemsByType[findSection(section)?.itemType ?? 'letter'];
  const item = findItem(itemId) ?? items.find((each) => !selectIsLearned(state, each)) ?? items[0];
  return item && { kind: screen === 'syllablePractice' && item.itemType === 'syllable' ? 'wheels' : 'card', item };
}

/** Where the learner last worked, or what comes after it if that is done. */
export const selectContinue = createSelector(
  [
    (state: RootState) => state.continue,
    (state: RootState) => state.lessons,
    (state: RootState) => state.progress,
    (state: RootState) => state.ownTexts,
    (state: RootState) => state.readings,
  ],
  (pointer, lessons, progress, ownTexts, readings): ContinueTarget => {
    const state = { lessons, progress, ownTexts, readings };
    const onward = (last = selectLastWorkedLesson(state)): ContinueTarget => onwardFrom(state, last);
    if (!pointer) return onward();
    if (pointer.screen === 'lesson') return onward(findLesson(pointer.itemId));
    if (pointer.screen !== 'text') return itemTarget(state, pointer) ?? onward();
    const text = selectTextUnderWay(state, pointer.itemId);
    return text ? { kind: 'text', text } : onward();
  },
);
