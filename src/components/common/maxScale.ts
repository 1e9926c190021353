import { createContext } from 'react';

/** Set by a part of the screen that stays put: the most that the system's text size may enlarge any text in it. */
export const MaxScaleContext = createContext<number | undefined>(undefined);

/** Set by a part that is narrower than the screen: its width, which no enlarged word in it may pass. */
export const RoomContext = createContext<number | undefined>(undefined);
