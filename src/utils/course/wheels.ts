import type { Syllable, Vowel } from './course';

/**
 * The syllable to land on when the letter wheel turns: the same vowel if the consonant takes it,
 * else a vowel with the same sound.
 */
export function nearestSyllable(ofConsonant: Syllable[], vowel: Pick<Vowel, 'id' | 'ipa'>): Syllable | undefined {
  return (
    ofConsonant.find(({ vowelId }) => vowelId === vowel.id) ?? ofConsonant.find(({ ipa }) => ipa.endsWith(vowel.ipa))
  );
}
