import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { itemViewed, studied } from '../../services/store/events';
import { itemRef, type CourseItem, type ItemRef } from '../../utils/course/courseItem';
import { useHushOnLeaving } from '../common/useHushOnLeaving';

/** A change of address redraws every navigator, so quick page turns share one. */
const ADDRESS_DELAY_MS = 100;

/** What seeing an item records in each place. A quiz's misses leave Continue where it was. */
const VIEWED = {
  deck: (item: ItemRef) => itemViewed(item),
  wheels: (item: ItemRef) => itemViewed(item, 'syllablePractice'),
  misses: () => studied(),
};

/** While the screen has the focus, Continue, the address and the sound follow `item`. Nothing here is read back. */
export function useViewedItem(item: CourseItem, place: keyof typeof VIEWED): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: Partial<ItemRef>) => void }>();
  const isFocused = useIsFocused();

  useHushOnLeaving(item);
  useEffect(() => {
    if (!isFocused) return undefined;
    afterPaint(() => dispatch(VIEWED[place](item)));
    const params = place === 'wheels' ? { itemId: item.itemId } : itemRef(item);
    const timer = setTimeout(() => navigation.setParams(params), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isFocused, item, navigation, place]);
}
