const SPELLINGS: Record<string, string> = { ɡ: 'g', χ: 'kh', j: 'y', ʁ: 'r', ʃ: 'sh', ʔ: '', ʤ: 'j', ʒ: 'zh', ʧ: 'ch' };

// The stressed vowel keeps each following consonant except the one that opens the next syllable.
const STRESSED_SYLLABLE = /ˈ([^aeiou]*[aeiou](?:(?!(?:ts|[^aeiou])[aeiou])(?:ts|[^aeiou ]))*)/;

export interface ReadingPart {
  text: string;
  stressed: boolean;
}

/** Spells `ipa` in the course's plain letters, cut so that stressed syllables stand alone. */
export function readingParts(ipa: string): ReadingPart[] {
  const pieces = ipa
    .split(STRESSED_SYLLABLE)
    .map((piece) => piece.replace(/[ɡχjʁʃʔʤʒʧ]/g, (sound) => SPELLINGS[sound] ?? sound));
  return pieces
    .map((piece, index) => {
      const nextLetter = pieces
        .slice(index + 1)
        .join('')
        .charAt(0);
      const withBreaks = (piece + nextLetter).replace(/[aeiou](?=[aeiou])/g, "$&'");
      return { text: withBreaks.slice(0, withBreaks.length - nextLetter.length), stressed: index % 2 === 1 };
    })
    .filter(({ text }) => text !== '');
}

export function transliterate(ipa: string): string {
  return readingParts(ipa)
    .map(({ text }) => text)
    .join('');
}

/** Clips are named by sound, so whatever sounds alike shares one: `s_` for one syllable, and `w_` for more. */
export function clipName(ipa: string): string {
  const prefix = /[aeiou].*[aeiou]/.test(ipa) ? 'w' : 's';
  return `${prefix}_${transliterate(ipa).replaceAll("'", '').replaceAll(' ', '_')}.m4a`;
}
