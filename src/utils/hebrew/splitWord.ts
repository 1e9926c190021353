import type { Tile } from '../course/course';
import { syllableClip } from '../voice/clips';
import { mustReadAs, type ReadUnit } from './readingRules';
import { transliterate, withStress } from './transliteration';

export const hasVowel = ({ ipa }: { ipa: string }): boolean => /[aeiou]/.test(ipa);

/** Each vowel opens a syllable. A letter with none closes the one before, or at the start joins the one after. */
export function syllablesOf(units: ReadUnit[]): Omit<Tile, 'clip'>[] {
  const syllables: Omit<Tile, 'clip'>[] = [];
  for (const unit of units) {
    const last = syllables.at(-1);
    if (!last || (hasVowel(last) && hasVowel(unit))) {
      syllables.push({ hebrew: unit.text, ipa: unit.ipa });
    } else {
      last.hebrew += unit.text;
      last.ipa += unit.ipa;
    }
  }
  return syllables;
}

/** One word's ipa, with its stress counted from the end. */
export function wordIpa(units: ReadUnit[], stress: number | null): string {
  return withStress(
    syllablesOf(units).map(({ ipa }) => ipa),
    stress,
  );
}

/** The syllables of pointed text that is read as `transliteration`. Joined, they give the text back. */
function tilesReadAs(hebrew: string, transliteration: string): Tile[] {
  let end = 0;
  return mustReadAs(hebrew, transliteration)
    .flatMap(syllablesOf)
    .map((syllable) => {
      const start = end;
      end += syllable.hebrew.length;
      if (hebrew[end] === ' ') end += 1;
      return { hebrew: hebrew.slice(start, end), ipa: syllable.ipa, clip: syllableClip(syllable.ipa) };
    });
}

export function tilesOf({ hebrew, ipa }: { hebrew: string; ipa: string }): Tile[] {
  return tilesReadAs(hebrew, transliterate(ipa));
}
