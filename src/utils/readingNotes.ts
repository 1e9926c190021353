import type { Word } from './course';
import { rulesToRead, type ReadingRule } from './readingRules';

const NOTES: Record<ReadingRule, (cluster: string) => string> = {
  plainDagesh: (cluster) => `The dot inside ${cluster} does not change its sound.`,
  silentShva: (cluster) => `The two dots of ${cluster} are silent: say just the letter.`,
  spokenShva: (cluster) => `The two dots of ${cluster} are a quick “e”.`,
  silentHe: () => 'The ה at the end is silent.',
  silentLetter: (cluster) => `The ${cluster} with no vowel is silent.`,
  silentYod: () => 'The י with no mark adds no sound.',
  kamatzAsO: (cluster) => `In this word, the kamatz of ${cluster} is read “o”.`,
  patachFirst: (cluster) => `At the end of a word, ${cluster} is read vowel first: “akh”.`,
};

/** A word's own note, then a line for each reading rule that it needs. */
export function readingNotes({ hebrew, transliteration, ipa, note }: Word): string[] {
  const lines = (rulesToRead(hebrew, transliteration) ?? []).map(({ rule, cluster }) => NOTES[rule](cluster));
  if (lines.length === 0) lines.push('Start on the right, and say each letter with its vowel.');
  if (ipa.includes('ˈ')) lines.push('Say the bold part a little stronger.');
  return [...new Set(note ? [note, ...lines] : lines)];
}
