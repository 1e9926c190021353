// A vowel keeps each following consonant except the one that opens the next syllable.
const SYLLABLE = /[^aeiou ]*[aeiou](?:(?!(?:ts|[^aeiou])[aeiou])(?:ts|[^aeiou ]))*/g;

/** The sounds of a word's tiles, from its ipa alone. */
export function syllableSounds(ipa: string): string[] {
  return (ipa.replaceAll('ˈ', '').match(SYLLABLE) ?? []).map((syllable) => syllable.replace('ʔ', ''));
}
