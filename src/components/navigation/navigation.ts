import { router, type Href } from 'expo-router';
import type { ItemRef } from '../../utils/course/courseItem';

export function itemHref({ itemType, itemId }: ItemRef): Href {
  return `/item/${itemType}/${itemId}`;
}

export function openItem(item: ItemRef): void {
  router.navigate(itemHref(item));
}

/** Opens `first`'s card in a deck of just these items, which leaves Continue where it was. */
export function openMisses(itemIds: string[], { itemType, itemId }: ItemRef): void {
  router.navigate(`/item/${itemType}/${itemId}?misses=${itemIds.join(',')}`);
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
