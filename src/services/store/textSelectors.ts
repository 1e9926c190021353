import { createSelector } from '@reduxjs/toolkit';
import type { CourseText } from '../../utils/course/course';
import type { OwnText } from '../../utils/progress/textRecords';
import { findText } from '../catalogue/catalogue';
import { course } from '../catalogue/course';
import type { RootState } from './store';

type Readings = Pick<RootState, 'readings'>;
type Texts = Pick<RootState, 'ownTexts' | 'readings'>;

export const STORIES = course.texts.filter(({ kind }) => kind === 'story');

export function selectOwnText({ ownTexts }: Pick<RootState, 'ownTexts'>, textId: string): OwnText | undefined {
  return ownTexts.find(({ id }) => id === textId);
}

export function selectText(state: Texts, textId: string): CourseText | OwnText | undefined {
  return findText(textId) ?? selectOwnText(state, textId);
}

/** Undefined unless the text is under way. */
export function selectPlace({ readings }: Readings, textId: string): number | undefined {
  return readings[textId]?.place ?? undefined;
}

/** The text, if it is still there and was left before its end. */
export function selectTextUnderWay(state: Texts, textId: string): CourseText | OwnText | undefined {
  return selectPlace(state, textId) === undefined ? undefined : selectText(state, textId);
}

export function selectIsRead({ readings }: Readings, textId: string): boolean {
  return Boolean(readings[textId]?.finishedAt);
}

/** In the path's order. */
export const selectReadStories = createSelector([({ readings }: Readings) => readings], (readings) =>
  STORIES.filter(({ id }) => selectIsRead({ readings }, id)),
);

/** The first that is unread, or else the one read longest ago. */
export function selectNextStory({ readings }: Readings): CourseText {
  const readAt = ({ id }: CourseText): string => readings[id]?.finishedAt ?? '';
  return STORIES.reduce((next, story) => (readAt(story) < readAt(next) ? story : next));
}
