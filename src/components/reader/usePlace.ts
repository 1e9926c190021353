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
  /** Marks the text as read, which clears its place until the learner goes back into it. */
  finish: () => void;
}

/** Saves the learner's place in a text whenever they move it. */
export function usePlace(textId: string, words: PageWord[], guide: Guide): Place {
  const dispatch = useAppDispatch();
  const lastPlace = words.at(-1)?.place ?? 0;
  const now = useRef<{ place: number; isSaved: boolean; timer?: ReturnType<typeof setTimeout> }>({
    place: guide.state.word?.place ?? 0,
    isSaved: true,
  });

  const save = (): void => {
    clearTimeout(now.current.timer);
    if (!now.current.isSaved) dispatch(textPlaceReached(textId, now.current.place));
    now.current.isSaved = true;
  };
  const reach = (place: number, timer?: ReturnType<typeof setTimeout>): void => {
    clearTimeout(now.current.timer);
    now.current = { place, isSaved: false, timer };
  };

  const onGuideMoved = useEffectEvent(() => {
    const { word, endedAt } = guide.state;
    const reached = word ?? endedAt;
    // The words of a question stand after the text.
    if (!reached || reached.place > lastPlace) return;
    // A text that was heard to its end opens at its top.
    reach(endedAt ? 0 : reached.place);
    afterPaint(save);
  });
  useEffect(() => guide.subscribe(() => onGuideMoved()), [guide]);
  const onLeaving = useEffectEvent(save);
  useEffect(() => () => onLeaving(), []);

  return {
    scrolledTo: (place) => {
      if (place <= lastPlace && place !== now.current.place) reach(place, setTimeout(save, REST_MS));
    },
    finish: () => {
      now.current.isSaved = true;
      dispatch(textFinished(textId));
    },
  };
}
