export const VOWELS = ['a', 'e', 'i', 'o', 'u'] as const;
// prettier-ignore
export const CONSONANTS = [
  'b', 'v', 'ɡ', 'd', 'h', 'z', 'χ', 't', 'j', 'k', 'l', 'm', 'n', 's', 'p', 'f', 'ts', 'ʁ', 'ʃ', 'ʔ', 'ʤ', 'ʒ', 'ʧ',
] as const;
const STRESS_MARK = 'ˈ';

export type Vowel = (typeof VOWELS)[number];
export type Consonant = (typeof CONSONANTS)[number];

export interface Phoneme {
  symbol: Vowel | Consonant;
  /** True for one vowel in each word. */
  stressed: boolean;
}

export function isVowel(symbol: string): symbol is Vowel {
  return VOWELS.some((vowel) => vowel === symbol);
}

function isConsonant(symbol: string): symbol is Consonant {
  return CONSONANTS.some((consonant) => consonant === symbol);
}

function parseWord(word: string, fail: (problem: string) => never): Phoneme[] {
  const symbols = word.match(/ts|./gu) ?? [];
  const phonemes: Phoneme[] = [];
  let stressIsDue = !word.includes(STRESS_MARK) && symbols.filter(isVowel).length === 1;
  for (const symbol of symbols) {
    if (symbol === STRESS_MARK) {
      stressIsDue = true;
    } else if (isVowel(symbol)) {
      phonemes.push({ symbol, stressed: stressIsDue });
      stressIsDue = false;
    } else if (isConsonant(symbol)) {
      phonemes.push({ symbol, stressed: false });
    } else {
      fail(`unknown phoneme "${symbol}"${symbol === 'g' ? ' (IPA has its own ɡ, U+0261)' : ''}`);
    }
  }
  if (phonemes.filter(({ stressed }) => stressed).length !== 1) fail('each word needs exactly one stressed vowel');
  return phonemes;
}

/** The phonemes of a word or phrase. Words run together, as they do in speech. Errors name the item. */
export function parseIpa(ipa: string, itemId: string): Phoneme[] {
  const fail = (problem: string): never => {
    throw new Error(`${itemId}: ${problem} in "${ipa}"`);
  };
  return ipa.split(' ').flatMap((word) => parseWord(word, fail));
}

/** The phonemes of sounds as the joiner names them, where a stressed vowel carries its mark. */
export function phonemesOf(sounds: string[]): Phoneme[] {
  return sounds.map((sound) => ({
    symbol: sound.replace(STRESS_MARK, '') as Phoneme['symbol'],
    stressed: sound.startsWith(STRESS_MARK),
  }));
}
