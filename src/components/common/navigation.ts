import { router } from 'expo-router';
import { getItem } from '../../services/catalogue';
import type { ItemRef } from '../../utils/courseItem';

export function itemHref({ itemType, itemId }: ItemRef): string {
  return `/item/${itemType}/${itemId}`;
}

export function openItem(item: ItemRef): void {
  router.navigate(itemHref(item));
}

/** Opens `firstId`'s card in a deck of just these items, which leaves Continue where it was. */
export function openMisses(itemIds: string[], firstId: string): void {
  router.navigate(`${itemHref(getItem(firstId))}?misses=${itemIds.join(',')}`);
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
