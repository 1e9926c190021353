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

// A vowel keeps each following consonant except the one that opens the next syllable.
const SYLLABLE = /[^aeiou ]*[aeiou](?:(?!(?:ts|[^aeiou])[aeiou])(?:ts|[^aeiou ]))*/g;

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

/** The sounds of a word's tiles, found far more quickly than by reading its Hebrew. */
export function syllableSounds(ipa: string): string[] {
  return (ipa.replaceAll('ˈ', '').match(SYLLABLE) ?? []).map((syllable) => syllable.replace('ʔ', ''));
}

/** Clips are named by sound, so whatever sounds alike shares one: `s_` for one syllable, and `w_` for more. */
export function clipName(ipa: string): string {
  const prefix = /[aeiou].*[aeiou]/.test(ipa) ? 'w' : 's';
  return `${prefix}_${respell(ipa).replaceAll(' ', '_')}.m4a`;
}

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
