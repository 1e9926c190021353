import { createContext } from 'react';

/** Set by a part of the screen that stays put: the most that the system's text size may enlarge any text in it. */
export const MaxScaleContext = createContext<number | undefined>(undefined);

/** Set by a part that is narrower than the screen: its width, which no enlarged word in it may pass. */
export const RoomContext = createContext<number | undefined>(undefined);

const HEIGHT_PER_SCALE = 320;
const BAR_SCALE = { least: 1.3, most: 2 };

/** How far text may grow in a bar that stays put beside a list, and still leave the list room in a window this tall. */
export function barScale(height: number): number {
  return Math.min(BAR_SCALE.most, Math.max(BAR_SCALE.least, height / HEIGHT_PER_SCALE));
}
