import { MARK } from './hebrewText';
import type { RuleReading } from './readByRule';
import type { ReadUnit } from './readingRules';
import { hasVowel, wordIpa } from './splitWord';
import { transliterate } from './transliteration';

export interface OtherReading {
  ipa: string;
  transliteration: string;
  /** Why, for the learner. */
  note: string;
}

/** Each kind of doubt gives one more reading, in which every doubt of that kind goes the other way. */
const KINDS: [isOfKind: (other: ReadUnit) => boolean, note: string][] = [
  [({ vowel }) => vowel === MARK.kamatz, 'The spelling doesn’t show whether the kamatz is “a” or “o”.'],
  [({ rules }) => rules.includes('r_spoken_shva'), 'Careful reading and prayer may say the shva.'],
  [({ vowel, rules }) => vowel === MARK.shva && !rules.includes('r_spoken_shva'), 'The shva may also be silent.'],
];

/** The same vowel keeps the stress, though a shva after it may add a syllable or lose one. */
function stressIn(others: ReadUnit[], units: ReadUnit[], stress: number | null): number | null {
  if (stress === null) return null;
  const vowelsFrom = (list: ReadUnit[], index: number): number => list.slice(index).filter(hasVowel).length;
  const stressed = units.findIndex((unit, index) => hasVowel(unit) && vowelsFrom(units, index) === stress);
  return stressed < 0 ? null : vowelsFrom(others, stressed);
}

export function otherReadings({ units, doubts }: RuleReading, stress: number | null): OtherReading[] {
  return KINDS.flatMap(([isOfKind, note]) => {
    const changes = new Map(doubts.filter(({ other }) => isOfKind(other)).map(({ index, other }) => [index, other]));
    if (changes.size === 0) return [];
    const others = units.map((unit, index) => changes.get(index) ?? unit);
    const ipa = wordIpa(others, stressIn(others, units, stress));
    return [{ ipa, transliteration: transliterate(ipa), note }];
  });
}
