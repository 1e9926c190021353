import { router, useNavigation } from 'expo-router';
import type { ItemRef } from '../../utils/course/courseItem';
import { itemHref, openItem } from '../navigation/navigation';

/** Follows a link from one card to another. Back returns to the first, and going to and fro piles up no screens. */
export function useCardLink(): (target: ItemRef) => void {
  const navigation = useNavigation();
  return (target) => {
    const beneath: Partial<ItemRef> | undefined = navigation.getState()?.routes.at(-2)?.params;
    if (!beneath?.itemType) openItem(target);
    else if (beneath.itemId === target.itemId) router.back();
    else router.replace(itemHref(target));
  };
}
