import type { Category, Consonant, Course, FinalForm, Letter, Spoken, Syllable, Vowel, Word } from './course';
import { pointConsonant } from './hebrewText';
import { transliterate } from './transliteration';

type LetterSource = Omit<Letter, 'order' | 'transliteration' | 'sounds' | 'finalFormId'> & {
  consonants: Pick<Consonant, 'id' | 'name' | 'glyph' | 'phoneme'>[];
};

/** Each consonant here takes each vowel here. */
interface SyllablePairs {
  consonantIds: string[];
  vowelIds: string[];
}

/** The files in assets/content: the course, less whatever can be derived. */
export interface CourseSource {
  letters: LetterSource[];
  finalForms: FinalForm[];
  vowels: Omit<Vowel, 'order' | 'audioAsset'>[];
  syllables: SyllablePairs[];
  categories: Omit<Category, 'order'>[];
  words: Word[];
}

/** Clips are named by sound, so syllables that sound alike share one. */
function spokenSyllable(
  consonantSpelling: string,
  phoneme: string,
  vowel: string,
): Spoken & { transliteration: string } {
  const transliteration = consonantSpelling + vowel;
  return { ipa: phoneme + vowel, transliteration, audioAsset: `s_${transliteration}.m4a` };
}

function buildLetter({ consonants, ...letter }: LetterSource, index: number, finalForms: FinalForm[]): Letter {
  return {
    ...letter,
    order: index + 1,
    transliteration: consonants.map(({ phoneme }) => transliterate(phoneme) || 'silent').join(' / '),
    sounds: consonants.map((consonant) => ({
      ...consonant,
      ...spokenSyllable(transliterate(consonant.phoneme), consonant.phoneme, 'a'),
    })),
    finalFormId: finalForms.find(({ baseLetterId }) => baseLetterId === letter.id)?.id,
  };
}

function buildSyllables(letter: Letter, consonant: Consonant, vowels: Vowel[], pairs: SyllablePairs[]): Syllable[] {
  const listed = pairs
    .filter(({ consonantIds }) => consonantIds.includes(consonant.id))
    .flatMap(({ vowelIds }) => vowelIds);
  const spelling = transliterate(consonant.phoneme);
  return vowels
    .filter(({ id }) => listed.includes(id))
    .map((vowel) => ({
      id: vowel.id.replace('v_', `s_${consonant.id}_`),
      letterId: letter.id,
      consonantId: consonant.id,
      vowelId: vowel.id,
      text: pointConsonant(consonant.glyph, vowel.mark),
      ...spokenSyllable(spelling, consonant.phoneme, vowel.ipa),
    }));
}

export function buildCourse(source: CourseSource): Course {
  const letters = source.letters.map((letter, index) => buildLetter(letter, index, source.finalForms));
  const vowels = source.vowels.map((vowel, index) => ({
    ...vowel,
    order: index + 1,
    audioAsset: spokenSyllable('', '', vowel.ipa).audioAsset,
  }));
  return {
    letters,
    finalForms: source.finalForms,
    vowels,
    syllables: letters.flatMap((letter) =>
      letter.sounds.flatMap((consonant) => buildSyllables(letter, consonant, vowels, source.syllables)),
    ),
    categories: source.categories.map((category, index) => ({ ...category, order: index + 1 })),
    words: source.words,
  };
}
