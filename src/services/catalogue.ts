import { normaliseCourse, type CourseItem, type ItemsByType } from '../utils/courseItem';
import { SECTION_OF } from '../utils/sections';
import { course } from './course';

/** The items that one grid shows and one pager turns through: a section, or a category of words. */
export interface Deck {
  title: string;
  items: CourseItem[];
}

export const itemsByType: ItemsByType = normaliseCourse(course);

const itemsById = new Map<string, CourseItem>(
  Object.values(itemsByType)
    .flat()
    .map((item) => [item.itemId, item]),
);

const categoryDecks = new Map<string, Deck>(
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

export function findCategoryDeck(categoryId: string): Deck | undefined {
  return categoryDecks.get(categoryId);
}

export function deckOf(item: CourseItem): Deck {
  const category = item.itemType === 'word' ? findCategoryDeck(item.record.categoryId) : undefined;
  return category ?? { title: SECTION_OF[item.itemType].title, items: itemsByType[item.itemType] };
}
