import type { Word } from '../course/course';
import { mustReadAs, type ReadingRule, type ReadUnit } from './readingRules';
import { transliterate } from './transliteration';

/** A closed syllable has no note, since nearly every word would carry it. */
const NOTES: Record<ReadingRule, ((unit: ReadUnit) => string) | undefined> = {
  r_closed_syllable: undefined,
  r_silent_aleph: ({ text }) => `The ${text} with no vowel is silent.`,
  r_plain_dagesh: ({ consonant }) => `The dot inside ${consonant} does not change its sound.`,
  r_silent_he: ({ text }) => `The ${text} at the end is silent.`,
  r_hirik_yod: () => 'The י with no mark adds no sound.',
  r_tsere_yod: ({ ipa }) =>
    ipa ? 'The י with no mark turns the “e” before it into “ey”, as in they.' : 'The י with no mark adds no sound.',
  r_ending_ay: () => 'The י at the end adds a “y” to the vowel before it.',
  r_ending_av: () => 'In the ending יו, the י is silent: say “av”.',
  r_ending_kha: ({ text }) => `The ending ${text} says “kha”.`,
  r_silent_shva: ({ text }) => `The two dots of ${text} are silent: say just the letter.`,
  r_first_shva: ({ text }) => `The two dots of ${text} are silent in everyday speech.`,
  r_spoken_shva: ({ text }) => `The two dots of ${text} are a quick “e”.`,
  r_first_shuruk: ({ text }) => `At the start of a word, ${text} says “u”.`,
  r_vav_vo: ({ text, ipa }) => `Here ${text} says “${ipa}”.`,
  r_patach_first: ({ text }) => `At the end of a word, ${text} is read vowel first: “akh”.`,
  r_patach_alone: ({ text }) => `At the end of a word, ${text} is read vowel first, and the letter is silent: “a”.`,
  r_kamatz_o: ({ text }) => `In this word, the kamatz of ${text} is read “o”.`,
  r_holam_shin: () => 'One dot on top belongs to ש, and the other says “o”.',
  r_geresh: ({ consonant, ipa }) => `With its little stroke, ${consonant} says “${transliterate(ipa.charAt(0))}”.`,
  r_name: ({ text }) => `${text} stands for the name of God, and is read “Adonai”.`,
};

/** A word's own note, then a line for each reading rule that it needs. */
export function readingNotes({ hebrew, transliteration, note }: Word): string[] {
  const lines = mustReadAs(hebrew, transliteration)
    .flat()
    .flatMap((unit) => unit.rules.map((rule) => NOTES[rule]?.(unit)));
  return [...new Set([note, ...lines])].filter((line) => line !== undefined);
}
