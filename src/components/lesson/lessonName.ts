import { findItem, getItem } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';

export const lessonNumber = (lesson: Lesson): number => course.lessons.indexOf(lesson) + 1;
export const lessonName = (lesson: Lesson): string => `Lesson ${lessonNumber(lesson)}`;

/** The Hebrew that stands for a lesson: its new letters, or else its first word, since a small vowel is a speck. */
export function lessonEmblem({ teaches, wordIds }: Lesson): string {
  const letters = teaches.flatMap((id) => findItem(id) ?? []).filter(({ itemType }) => itemType === 'letter');
  const items = letters.length > 0 ? letters.slice(0, 2) : wordIds.slice(0, 1).map(getItem);
  return items.map(({ hebrew }) => hebrew).join(' ');
}
