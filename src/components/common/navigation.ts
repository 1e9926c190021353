import { router } from 'expo-router';
import { getItem } from '../../services/catalogue';
import type { ItemRef } from '../../utils/courseItem';

export function openItem({ itemType, itemId }: ItemRef): void {
  router.navigate(`/item/${itemType}/${itemId}`);
}

/** Opens `firstId`'s card in a deck of just these items, which leaves Continue where it was. */
export function openMisses(itemIds: string[], firstId: string): void {
  router.navigate(`/item/${getItem(firstId).itemType}/${firstId}?misses=${itemIds.join(',')}`);
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
