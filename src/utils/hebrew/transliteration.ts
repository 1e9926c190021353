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
const STRESSED_SYLLABLE = new RegExp(`ˈ(${SYLLABLE.source})`);

const respell = (ipa: string): string => ipa.replace(/[ɡχjʁʃʔʤʒʧˈ]/g, (sound) => SPELLINGS[sound] ?? sound);
const withBreaks = (text: string): string => text.replace(/[aeiou](?=[aeiou])/g, "$&'");

export interface ReadingPart {
  text: string;
  stressed: boolean;
}

/** Spells `ipa` in the course's plain letters, cut so that stressed syllables stand alone. */
export function readingParts(ipa: string): ReadingPart[] {
  const pieces = ipa.split(STRESSED_SYLLABLE).map(respell);
  return pieces
    .map((piece, index) => {
      const nextLetter = pieces
        .slice(index + 1)
        .join('')
        .charAt(0);
      const text = withBreaks(piece + nextLetter);
      return { text: text.slice(0, text.length - nextLetter.length), stressed: index % 2 === 1 };
    })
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
