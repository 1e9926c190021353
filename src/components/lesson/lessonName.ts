import { findItem, getWord } from '../../services/catalogue/catalogue';
import { course } from '../../services/catalogue/course';
import type { Lesson } from '../../utils/course/course';

export const lessonNumber = (lesson: Lesson): number => course.lessons.indexOf(lesson) + 1;
export const lessonName = (lesson: Lesson): string => `Lesson ${lessonNumber(lesson)}`;

/** The Hebrew that stands for a lesson: its new letters, or else one of its words, since a small vowel is a speck. */
export function lessonEmblem({ teaches, wordIds }: Lesson): string {
  const letters = teaches.flatMap((id) => findItem(id) ?? []).filter(({ itemType }) => itemType === 'letter');
  if (letters.length > 0)
    return letters
      .slice(0, 2)
      .map(({ hebrew }) => hebrew)
      .join(' ');
  // A word with a picture names a thing, and can't be taken for a verdict, as "no" could.
  const words = wordIds.map(getWord);
  return (words.find(({ picture }) => picture) ?? words[0])?.hebrew ?? '';
}
