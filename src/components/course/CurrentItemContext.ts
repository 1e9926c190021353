import { createContext, useContext } from 'react';
import type { CourseItem } from '../../utils/courseItem';

/** The item that a screen is on. Only the parts that change with it read this, so a page turn redraws little. */
export const CurrentItemContext = createContext<CourseItem | undefined>(undefined);

export function useCurrentItem(): CourseItem {
  const item = useContext(CurrentItemContext);
  if (!item) throw new Error('useCurrentItem needs a CurrentItemContext.');
  return item;
}
