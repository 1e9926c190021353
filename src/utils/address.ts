import type { ItemRef } from './course/courseItem';

/** A screen of the stack, by its file in `app/`, and what it is to show. */
export type Address =
  | [name: 'statistics' | 'review' | 'rules' | 'quiz/play']
  | [name: 'lesson/[lessonId]', params: { lessonId: string }]
  | [name: 'rule/[ruleId]', params: { ruleId: string }]
  | [name: 'section/[sectionId]', params: { sectionId: string }]
  | [name: 'category/[categoryId]', params: { categoryId: string }]
  | [name: 'item/[itemType]/[itemId]', params: ItemRef & { misses?: string }]
  | [name: 'practice', params?: { itemId: string }];

export function itemAddress({ itemType, itemId }: ItemRef, missedIds?: string[]): Address {
  return ['item/[itemType]/[itemId]', { itemType, itemId, ...(missedIds && { misses: missedIds.join(',') }) }];
}
