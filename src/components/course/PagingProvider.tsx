import { createContext, useContext, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import type { PropsWithChildren, ReactElement, RefObject } from 'react';
import { deckOf, type Deck } from '../../services/catalogue';
import type { CourseItem } from '../../utils/courseItem';
import { createCurrentItem, CurrentItemContext } from './currentItem';
import type { PagerHandle } from './ItemPager';
import { useViewedItem } from './useViewedItem';

interface Paging {
  deck: Deck;
  pager: RefObject<PagerHandle | null>;
  /** Counts the moves to a page that the pager had not drawn. */
  jumps: number;
  /** Moves the pager to an item. */
  show: (item: CourseItem) => void;
  /** Follows the pager, after a swipe. */
  settleOn: (item: CourseItem) => void;
}

const PagingContext = createContext<Paging | undefined>(undefined);

export function usePaging(): Paging {
  const paging = useContext(PagingContext);
  if (!paging) throw new Error('usePaging needs a PagingProvider.');
  return paging;
}

/** Holds the place in a deck. */
export function PagingProvider({ firstItem, children }: PropsWithChildren<{ firstItem: CourseItem }>): ReactElement {
  const [current] = useState(() => createCurrentItem(firstItem));
  const [jumps, setJumps] = useState(0);
  const pager = useRef<PagerHandle>(null);
  useViewedItem(useSyncExternalStore(current.subscribe, current.get));

  const paging = useMemo(
    (): Paging => ({
      deck: deckOf(firstItem),
      pager,
      jumps,
      settleOn: current.set,
      show: (next) => {
        if (!pager.current?.showIfDrawn(next)) setJumps(jumps + 1);
        current.set(next);
      },
    }),
    [current, firstItem, jumps],
  );

  return (
    <PagingContext value={paging}>
      <CurrentItemContext value={current}>{children}</CurrentItemContext>
    </PagingContext>
  );
}
