import { MARK } from './hebrewText';
import type { RuleReading } from './readByRule';
import type { ReadUnit } from './readingRules';
import { wordIpa } from './splitWord';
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

export function otherReadings({ units, doubts }: RuleReading): OtherReading[] {
  return KINDS.flatMap(([isOfKind, note]) => {
    const others = new Map(doubts.filter(({ other }) => isOfKind(other)).map(({ index, other }) => [index, other]));
    if (others.size === 0) return [];
    const ipa = wordIpa(
      units.map((unit, index) => others.get(index) ?? unit),
      null,
    );
    return [{ ipa, transliteration: transliterate(ipa), note }];
  });
}
