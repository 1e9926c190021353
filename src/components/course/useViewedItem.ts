import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch } from '../../providers/storeHooks';
import { afterPaint } from '../../services/afterPaint';
import { itemViewed } from '../../services/store/events';
import type { CourseItem } from '../../utils/courseItem';

/** A change of address redraws every navigator, so quick page turns share one. */
const ADDRESS_DELAY_MS = 100;

/** While the screen has the focus, keeps Continue and the address on `item`, so that a restart or a reload returns to it. */
export function useViewedItem(item: CourseItem, screen?: 'syllablePractice'): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams: (params: { itemId: string }) => void }>();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    afterPaint(() => dispatch(itemViewed(item, screen)));
    const timer = setTimeout(() => navigation.setParams({ itemId: item.itemId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isFocused, item, navigation, screen]);
}
