import { findItem, getItem } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';

export const lessonNumber = (lesson: Lesson): number => course.lessons.indexOf(lesson) + 1;
export const lessonName = (lesson: Lesson): string => `Lesson ${lessonNumber(lesson)}`;

/** The Hebrew that stands for a lesson: its new letters, or else its vowels or its first word. */
export function lessonEmblem({ teaches, wordIds }: Lesson): string {
  const signs = teaches.flatMap((id) => findItem(id) ?? []);
  const letters = signs.filter(({ itemType }) => itemType === 'letter');
  if (signs.length === 0) return getItem(wordIds[0] ?? '').hebrew;
  return (letters.length > 0 ? letters : signs)
    .slice(0, 2)
    .map(({ hebrew }) => hebrew)
    .join(' ');
}
