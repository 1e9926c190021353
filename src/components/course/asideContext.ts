import { createContext } from 'react';

/** True on the pages that a pager draws beside the one that fills the screen. */
export const IsAsideContext = createContext(false);
