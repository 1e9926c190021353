import { createSelector } from '@reduxjs/toolkit';
import type { CourseText, Lesson } from '../../utils/course/course';
import type { CourseItem } from '../../utils/course/courseItem';
import { findSection } from '../../utils/course/sections';
import type { OwnText } from '../../utils/progress/textRecords';
import type { ContinuePointer } from '../../utils/progress/userData';
import { findItem, findLesson, itemsByType } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import {
  selectHasSignsOf,
  selectIsToRepeat,
  selectIsUnderWay,
  selectLessonAfter,
  selectNextLesson,
  selectOnwardLesson,
  type Learning,
} from './lessonSelectors';
import { selectIsLearned } from './selectors';
import type { RootState } from './store';
import { selectIsRead, selectNextStory, selectTextUnderWay, STORIES } from './textSelectors';

/**
 * "start" is for a new learner, and "retry" follows a lesson that was not passed. "story" and "again", an unread one and
 * a read one, are for after the path.
 */
export type ContinueTarget =
  | { kind: 'start' | 'step' | 'retry' | 'next'; lesson: Lesson }
  | { kind: 'text' | 'story' | 'again'; text: CourseText | OwnText }
  | { kind: 'card' | 'wheels'; item: CourseItem };

type Studies = Learning & Pick<RootState, 'readings'>;

/** With fewer answers than this, going into a finished lesson is only a look. */
const ANSWERS_OF_A_REPEAT = 3;

function unfinishedWork(state: Learning, lesson: Lesson | undefined): ContinueTarget | undefined {
  if (lesson && selectIsUnderWay(state, lesson)) return { kind: 'step', lesson };
  return lesson && selectIsToRepeat(state, lesson) ? { kind: 'retry', lesson } : undefined;
}

/** Only ever onward: an earlier lesson that was left out is for the learner to ask for. */
function onward(state: Studies): ContinueTarget {
  const lesson = selectOnwardLesson(state);
  if (lesson) return unfinishedWork(state, lesson) ?? { kind: lesson === course.lessons[0] ? 'start' : 'next', lesson };
  const text = selectNextStory(state);
  return { kind: selectIsRead(state, text.id) ? 'again' : 'story', text };
}

function lessonTarget(state: Studies, lessonId: string): ContinueTarget | undefined {
  const { finishedAt, place } = state.lessons[lessonId] ?? {};
  const isLook = finishedAt && place && Object.keys(place.answers ?? {}).length < ANSWERS_OF_A_REPEAT;
  const onThePath = isLook ? unfinishedWork(state, selectOnwardLesson(state)) : undefined;
  return onThePath ?? unfinishedWork(state, findLesson(lessonId));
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
    if (!pointer) return onward(state);
    if (pointer.screen === 'lesson') return lessonTarget(state, pointer.itemId) ?? onward(state);
    if (pointer.screen !== 'text') return itemTarget(state, pointer) ?? onward(state);
    const text = selectTextUnderWay(state, pointer.itemId);
    return text ? { kind: 'text', text } : onward(state);
  },
);

/** The next lesson, unless Continue shows it. One that is to be repeated has the one after it instead. */
export function selectLessonBelow(state: RootState): Lesson | undefined {
  const [target, next] = [selectContinue(state), selectNextLesson(state)];
  if (!('lesson' in target) || target.lesson !== next) return next;
  return target.kind === 'retry' ? selectLessonAfter(state, target.lesson) : undefined;
}

/** The first unread story that the learner has the signs for, unless Continue shows it. */
export function selectStoryBelow(state: RootState): CourseText | undefined {
  const target = selectContinue(state);
  const story = STORIES.find((each) => !selectIsRead(state, each.id) && selectHasSignsOf(state, each));
  return 'text' in target && target.text === story ? undefined : story;
}
