import type { Course, Spoken } from '../course/course';
import { MARK } from '../hebrew/hebrewText';
import { prerequisitesOf } from '../hebrew/prerequisites';
import { perRecord } from '../perRecord';
import { HOLAM_MALE } from '../hebrew/spelling';
import { signsOf, type Sign } from './signs';

/** What a learner has met by one step: the ids of letters, finals, vowels and rules, and of words with their meanings. */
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

export const prerequisitesIn = perRecord((text: Spelling) => prerequisitesOf(text));

/** Text that surely holds the sign. Vav and holam each have more than one use. */
function patternOf({ role, text }: Sign, knowsVav: boolean): string | undefined {
  if (text === 'ו') return `ו(?![${MARK.holam}${MARK.dagesh}])`;
  if (text === MARK.holam) return `[^ו]${text}`;
  if (text === HOLAM_MALE && knowsVav) return undefined;
  return role === 'vowel' ? text : text.charAt(0);
}

const unmetSigns = perRecord(({ course, ids }: Known): RegExp => {
  const patterns = signsOf(course).flatMap((sign) =>
    ids.has(sign.itemId) ? [] : (patternOf(sign, ids.has('l_vav')) ?? []),
  );
  // A class is far quicker to compile and to run than as many alternatives.
  const anyCharacter = `[${patterns.filter(({ length }) => length === 1).join('')}]`;
  return new RegExp([anyCharacter, ...patterns.filter(({ length }) => length > 1)].join('|'));
});

/** A quick look, which turns most unreadable words down, and no readable one. */
const mayRead = (known: Known, { hebrew }: Spelling): boolean => !unmetSigns(known).test(hebrew);

export function canRead(known: Known, text: Spelling): boolean {
  return mayRead(known, text) && prerequisitesIn(text).every((id) => known.ids.has(id));
}
