import type { Course, WordForm } from '../course/course';
import { prerequisitesOf } from '../hebrew/prerequisites';
import { perRecord } from '../perRecord';
import { signsOf, type Sign } from './signs';

/** What a learner has met by one step: the ids of letters, finals, vowels and rules, and of words with their meanings. */
export interface Known {
  course: Course;
  ids: ReadonlySet<string>;
}

type Spelling = Pick<WordForm, 'hebrew' | 'transliteration'>;

export function knowing(known: Known, more: string[]): Known {
  return more.every((id) => known.ids.has(id)) ? known : { ...known, ids: new Set([...known.ids, ...more]) };
}

export const knownSigns = perRecord(({ course, ids }: Known): Sign[] =>
  signsOf(course).filter(({ itemId }) => ids.has(itemId)),
);

export const prerequisitesIn = perRecord((text: Spelling) => prerequisitesOf(text));

export const canRead = ({ ids }: Known, text: Spelling): boolean => prerequisitesIn(text).every((id) => ids.has(id));
