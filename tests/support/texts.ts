import { course } from '../../src/services/catalogue/course';
import { TIME } from './records';

const STORIES = course.texts.flatMap(({ kind, hebrew }) => (kind === 'story' ? `${hebrew}\n` : [])).join('');

/** The course's stories over and over, in whole words, and filled up with spaces to exactly `length` characters. */
export function hebrewOfLength(length: number): string {
  const cut = STORIES.repeat(Math.ceil(length / STORIES.length)).slice(0, length);
  return cut.replace(/\S*$/, '').padEnd(length);
}

export const ownText = (id: string, hebrew: string, title = id) => ({ id, title, hebrew, addedAt: TIME });

export const placeIn = (textId: string, place: number) => ({ [textId]: { textId, place, finishedAt: null } });
