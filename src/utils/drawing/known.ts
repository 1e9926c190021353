import type { Course, Spoken } from '../course';
import { needsOf } from '../needs';
import { perRecord } from '../perRecord';
import { signsOf, type Sign } from './signs';

/** What a learner has met by one step: the ids of letters, finals, vowels and rules. */
export interface Known {
  course: Course;
  ids: ReadonlySet<string>;
}

/** A course word, a rule's example, or a syllable. */
export interface Text extends Spoken {
  hebrew: string;
  transliteration: string;
}

type Spelling = Pick<Text, 'hebrew' | 'transliteration'>;

export function knowing(known: Known, more: string[]): Known {
  return more.every((id) => known.ids.has(id)) ? known : { ...known, ids: new Set([...known.ids, ...more]) };
}

export const knownSigns = perRecord(({ course, ids }: Known): Sign[] =>
  signsOf(course).filter(({ itemId }) => ids.has(itemId)),
);

export const knownOfRole = (known: Known, role: Sign['role']): Sign[] =>
  knownSigns(known).filter((sign) => sign.role === role);

export const needsIn = perRecord((text: Spelling) => needsOf(text));

/** Vav, holam and dagesh are left out, as each has more than one use. */
const unmetCharacters = perRecord(({ course, ids }: Known): string[] =>
  signsOf(course).flatMap(({ itemId, text }) => (ids.has(itemId) || /^[ו\u05B9]/.test(text) ? [] : [text.charAt(0)])),
);

/** The first test only saves time: it turns most words down without reading them. */
export function canRead(known: Known, text: Spelling): boolean {
  if (unmetCharacters(known).some((character) => text.hebrew.includes(character))) return false;
  return needsIn(text).every((id) => known.ids.has(id));
}
