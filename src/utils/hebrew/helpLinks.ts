import type { PastedWord } from './pastedWord';
import { silentMarkRules } from './prerequisites';
import type { ReadingRule, ReadUnit } from './readingRules';
import { MAQAF, SOF_PASUK } from './spelling';

/** A rule that isn't here could always trip a reader. */
const COULD_TRIP: Partial<Record<ReadingRule, (unit: ReadUnit, isLast: boolean) => boolean>> = {
  r_closed_syllable: () => false,
  // Only in vav could the dot be taken for something else, a shuruk.
  r_plain_dagesh: ({ consonant }) => consonant.startsWith('ו'),
  // Ayin is silent with or without a vowel, and the card speaks of aleph alone.
  r_silent_aleph: ({ consonant }) => consonant === 'א',
  r_silent_he: (_, isLast) => isLast,
};

/** The rule cards that a word's help links to. */
export function helpLinks(units: ReadUnit[], { letters, isJoined, endsVerse }: PastedWord): string[] {
  const rules = units.flatMap((unit, index) =>
    unit.rules.filter((rule) => COULD_TRIP[rule]?.(unit, index === units.length - 1) ?? true),
  );
  const marks = letters.map(({ chant }) => chant).join('') + (isJoined ? MAQAF : '') + (endsVerse ? SOF_PASUK : '');
  return [...new Set([...rules, ...silentMarkRules(marks)])];
}
