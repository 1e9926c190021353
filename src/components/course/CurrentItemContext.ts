import { createContext } from 'react';
import type { CourseItem } from '../../utils/courseItem';

/** The pager's settled page. Pages read it from here, so that a turn does not redraw the list. */
export const CurrentItemContext = createContext<CourseItem | undefined>(undefined);
