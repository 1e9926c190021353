import { useEffectEvent, useLayoutEffect, useRef } from 'react';

interface Options {
  /** The owner's place in the list. */
  index: number;
  /** Moves the list at once, when the owner has changed its place for some other reason than a scroll. */
  show: (index: number) => void;
  /** Tells the owner that another entry fills most of the window. */
  onTurn: (index: number) => void;
}

/** Keeps a list and the owner of its place in step. Call the result with the entry that each scroll event is on. */
export function useScrollIndex({ index, show, onTurn }: Options): (scrolledTo: number) => void {
  const shown = useRef(index);
  // A phone reports each move back a little later, by when a quick tap may have asked for another.
  const unreported = useRef<number[]>([]);

  const follow = useEffectEvent(show);
  useLayoutEffect(() => {
    if (shown.current === index) return;
    shown.current = index;
    unreported.current.push(index);
    follow(index);
  }, [index]);

  return (scrolledTo) => {
    const move = unreported.current.indexOf(scrolledTo);
    unreported.current = move < 0 ? [] : unreported.current.slice(move + 1);
    if (move >= 0 || scrolledTo === shown.current) return;
    shown.current = scrolledTo;
    onTurn(scrolledTo);
  };
}
