import type { CourseText, Lesson, Line, Rule, Word } from '../../utils/course/course';
import { normaliseCourse, type CourseItem, type ItemsByType } from '../../utils/course/courseItem';
import { SECTION_OF } from '../../utils/course/sections';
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
function required<Found>(found: Found | undefined, id: string): Found {
  if (!found) throw new Error(`The course has no "${id}".`);
  return found;
}

export function getItem(itemId: string): CourseItem {
  return required(findItem(itemId), itemId);
}

export function getWord(wordId: string): Word {
  const item = findItem(wordId);
  return required(item?.itemType === 'word' ? item.record : undefined, wordId);
}

export function findLesson(lessonId: string): Lesson | undefined {
  return course.lessons.find(({ id }) => id === lessonId);
}

export function findRule(ruleId: string): Rule | undefined {
  return course.rules.find(({ id }) => id === ruleId);
}

export function getRule(ruleId: string): Rule {
  return required(findRule(ruleId), ruleId);
}

export function findText(textId: string): CourseText | undefined {
  return course.texts.find(({ id }) => id === textId);
}

export function getLine(lineId: string): Line {
  return required(
    course.lines.find(({ id }) => id === lineId),
    lineId,
  );
}

export function findCategoryDeck(categoryId: string): Deck | undefined {
  return categoryDecks.get(categoryId);
}

export function deckOf(item: CourseItem): Deck {
  const category = item.itemType === 'word' ? findCategoryDeck(item.record.categoryId) : undefined;
  return category ?? { title: SECTION_OF[item.itemType].title, items: itemsByType[item.itemType] };
}
