const SPELLINGS: Record<string, string> = {
  ɡ: 'g',
  χ: 'kh',
  j: 'y',
  ʁ: 'r',
  ʃ: 'sh',
  ʔ: '',
  ˈ: '',
  ʤ: 'j',
  ʒ: 'zh',
  ʧ: 'ch',
};

const respell = (ipa: string): string => ipa.replace(/[ɡχjʁʃʔʤʒʧˈ]/g, (sound) => SPELLINGS[sound] ?? sound);
const withBreaks = (text: string): string => text.replace(/[aeiou](?=[aeiou])/g, "$&'");

export interface ReadingPart {
  text: string;
  stressed: boolean;
}

/** Spells `ipa` in the course's plain letters, cut so that stressed vowels stand alone. */
export function readingParts(ipa: string): ReadingPart[] {
  const marked = transliterate(ipa.replace(/ˈ([^aeiou]*)([aeiou])/g, '$1$2*'));
  return marked
    .replace(/\*(?=[aeiou])/g, "*'")
    .split(/([aeiou])\*/)
    .map((text, index) => ({ text, stressed: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

export function transliterate(ipa: string): string {
  return withBreaks(respell(ipa));
}

/** Syllables that sound alike share a clip. */
export const clipName = (syllable: string): string => `s_${respell(syllable)}.m4a`;

/** Joins syllables into one word's ipa. A word of one syllable shows no stress. */
export function withStress(syllables: string[], fromEnd: number | null): string {
  const stressed = fromEnd === null || syllables.length === 1 ? -1 : syllables.length - fromEnd;
  return syllables
    .map((syllable, index) => {
      // Without it, a consonant would seem to open the next syllable, and not to close its own.
      const onset = /^[aeiou]/.test(syllable) && /[^aeiou]$/.test(syllables[index - 1] ?? '') ? 'ʔ' : '';
      return (index === stressed ? 'ˈ' : '') + onset + syllable;
    })
    .join('');
}

/** 1 is the last vowel. Null where no stress is marked. */
export function stressFromEnd(ipa: string): number | null {
  return ipa.split('ˈ')[1]?.match(/[aeiou]/g)?.length ?? null;
}
