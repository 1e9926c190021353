import { normaliseCourse, type CourseItem, type ItemsByType } from '../utils/courseItem';
import { SECTION_OF } from '../utils/sections';
import { course } from './course';

/** The items that one grid shows and one pager turns through: a section, or a category of words. */
export interface Lesson {
  title: string;
  items: CourseItem[];
}

export const itemsByType: ItemsByType = normaliseCourse(course);

const itemsById = new Map<string, CourseItem>(
  Object.values(itemsByType)
    .flat()
    .map((item) => [item.itemId, item]),
);

const categoryLessons = new Map<string, Lesson>(
  course.categories.map(({ id, title }) => [
    id,
    { title, items: itemsByType.word.filter(({ record }) => record.categoryId === id) },
  ]),
);

export function findItem(itemId: string): CourseItem | undefined {
  return itemsById.get(itemId);
}

/** For ids that the content itself holds; a test checks that each exists. */
export function getItem(itemId: string): CourseItem {
  const item = findItem(itemId);
  if (!item) throw new Error(`The course has no item "${itemId}".`);
  return item;
}

export function findCategoryLesson(categoryId: string): Lesson | undefined {
  return categoryLessons.get(categoryId);
}

export function lessonOf(item: CourseItem): Lesson {
  const category = item.itemType === 'word' ? findCategoryLesson(item.record.categoryId) : undefined;
  return category ?? { title: SECTION_OF[item.itemType].title, items: itemsByType[item.itemType] };
}
