import type { Category, Consonant, Course, FinalForm, Lesson, Letter, Spoken, Syllable, Vowel, Word } from './course';
import { buildLine, buildRule, glossaryOf, type FormSource, type LineSource, type RuleSource } from './buildLines';
import { buildText, type TextSource } from './buildTexts';
import { pointConsonant } from '../hebrew/hebrewText';
import { once } from '../once';
import { clipName, transliterate } from '../hebrew/transliteration';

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
  loadForms: () => FormSource[];
  lessons: Lesson[];
  rules: RuleSource[];
  lines: LineSource[];
  loadTexts: () => TextSource[];
}

/** Takes the consonant's spelling ready made, since this runs for every syllable at start-up. */
function spokenSyllable(spelling: string, phoneme: string, vowel: string): Spoken & { transliteration: string } {
  const transliteration = spelling + vowel;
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

/** Whatever has a getter is worked out on first use, to keep start-up quick. */
export function buildCourse(source: CourseSource): Course {
  const letters = source.letters.map((letter, index) => buildLetter(letter, index, source.finalForms));
  const vowels = source.vowels.map((vowel, index) => ({
    ...vowel,
    order: index + 1,
    audioAsset: clipName(vowel.ipa),
  }));
  const syllables = letters.flatMap((letter) =>
    letter.sounds.flatMap((consonant) => buildSyllables(letter, consonant, vowels, source.syllables)),
  );
  const glossary = once(() => glossaryOf(source.words, source.loadForms()));
  const rules = once(() => source.rules.map((rule) => buildRule(rule, glossary())));
  const lines = once(() => source.lines.map((line) => buildLine(line, glossary())));
  const texts = once(() => source.loadTexts().map((text) => buildText(text, source.words, glossary)));
  return {
    letters,
    finalForms: source.finalForms,
    vowels,
    syllables,
    categories: source.categories.map((category, index) => ({ ...category, order: index + 1 })),
    words: source.words,
    lessons: source.lessons,
    get rules() {
      return rules();
    },
    get lines() {
      return lines();
    },
    get texts() {
      return texts();
    },
    get glossary() {
      return glossary();
    },
  };
}
