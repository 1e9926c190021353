import { router } from 'expo-router';
import type { ItemRef } from '../../utils/courseItem';

export function openItem({ itemType, itemId }: ItemRef): void {
  router.navigate(`/item/${itemType}/${itemId}`);
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
