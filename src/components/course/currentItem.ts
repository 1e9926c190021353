import { createContext, useContext, useSyncExternalStore } from 'react';
import type { CourseItem } from '../../utils/courseItem';

/** The item that a screen is on. As a plain context value, each change would make React search every drawn page. */
export interface CurrentItem {
  get: () => CourseItem;
  set: (item: CourseItem) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createCurrentItem(first: CourseItem): CurrentItem {
  let current = first;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: (item) => {
      current = item;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const CurrentItemContext = createContext<CurrentItem | undefined>(undefined);

function useFromCurrentItem<Value>(select: (item: CourseItem) => Value): Value {
  const current = useContext(CurrentItemContext);
  if (!current) throw new Error('This part needs a CurrentItemContext.');
  return useSyncExternalStore(current.subscribe, () => select(current.get()));
}

export function useCurrentItem(): CourseItem {
  return useFromCurrentItem((item) => item);
}

export function useIsCurrent(item: CourseItem): boolean {
  return useFromCurrentItem((current) => current === item);
}
