import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppDispatch } from '../../providers/storeHooks';
import { afterPaint } from '../../services/platform/afterPaint';
import { textFinished, textPlaceReached } from '../../services/store/textTables';
import type { PageWord } from '../../utils/reader/boxes';
import type { Guide } from './Guide';

/** A scroll is saved once it has rested this long. */
export const REST_MS = 300;

export interface Place {
  scrolledTo: (place: number) => void;
  /** Reads on from the word that is being helped with, or else from the place. */
  listen: () => void;
  /** Marks the text as read. No place is saved after that. */
  finish: () => void;
}

/** The index of the first word at or after `place`, or else of the last. */
export function indexAt(words: PageWord[], place: number): number {
  const index = words.findIndex((word) => word.place >= place);
  return index < 0 ? words.length - 1 : index;
}

/** Keeps the learner's place in a text, and saves it whenever they move it. */
export function usePlace(textId: string, words: PageWord[], guide: Guide): Place {
  const dispatch = useAppDispatch();
  const lastPlace = words.at(-1)?.place ?? 0;
  const now = useRef({ place: guide.state.word?.place ?? 0, isFinished: false });
  const unsaved = useRef<{ place: number; timer?: ReturnType<typeof setTimeout> }>(undefined);

  const save = (): void => {
    clearTimeout(unsaved.current?.timer);
    if (unsaved.current && !now.current.isFinished) dispatch(textPlaceReached(textId, unsaved.current.place));
    unsaved.current = undefined;
  };
  const reach = (place: number, timer?: ReturnType<typeof setTimeout>): void => {
    clearTimeout(unsaved.current?.timer);
    now.current.place = place;
    unsaved.current = { place, timer };
  };

  const onGuideMoved = useEffectEvent(() => {
    const { word } = guide.state;
    // Listen starts over once it has reached the end.
    if (!word) now.current.place = 0;
    // The words of a question stand after the text.
    else if (word.place <= lastPlace) {
      reach(word.place);
      afterPaint(save);
    }
  });
  useEffect(() => guide.subscribe(() => onGuideMoved()), [guide]);
  const onLeaving = useEffectEvent(save);
  useEffect(() => () => onLeaving(), []);

  return {
    scrolledTo: (seen) => {
      const place = Math.min(seen, lastPlace);
      if (place !== now.current.place) reach(place, setTimeout(save, REST_MS));
    },
    listen: () => {
      const { word, help } = guide.state;
      const place = help && word && word.place <= lastPlace ? word.place : now.current.place;
      guide.listen(words, indexAt(words, place));
    },
    finish: () => {
      now.current.isFinished = true;
      dispatch(textFinished(textId));
    },
  };
}
