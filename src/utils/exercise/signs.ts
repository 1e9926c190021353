import type { Course, Syllable } from '../course/course';
import { MARK } from '../hebrew/hebrewText';
import { perRecord } from '../perRecord';
import { consonantSkill, type SkillId } from '../course/skills';

/** One thing that is read as one sound. Bet's card has two: בּ and ב. */
export interface Sign {
  role: 'consonant' | 'final' | 'vowel';
  skill: SkillId;
  /** The card that teaches it. */
  itemId: string;
  /** Its glyph or mark. */
  text: string;
  /** In IPA. */
  sound: string;
  /** Every sound that it can be heard as. */
  sounds: string[];
}

export const SHVA = 'v_shva';

export const signsOf = perRecord(({ letters, finalForms, vowels }: Course): Sign[] => [
  ...letters.flatMap(({ id, sounds, alsoReads }) =>
    sounds.map(({ id: consonantId, glyph, phoneme }): Sign => {
      const heard = alsoReads ? [phoneme, alsoReads.slice(0, -1)] : [phoneme];
      const skill = consonantSkill(consonantId);
      return { role: 'consonant', skill, itemId: id, text: glyph, sound: phoneme, sounds: heard };
    }),
  ),
  ...finalForms.map(({ id, baseLetterId, glyph }): Sign => {
    const base = letters.find((letter) => letter.id === baseLetterId);
    const sound = base?.sounds.find((consonant) => !consonant.glyph.includes(MARK.dagesh))?.phoneme ?? '';
    return { role: 'final', skill: id, itemId: id, text: glyph, sound, sounds: [sound] };
  }),
  ...vowels.map(({ id, mark, ipa, alsoReads }): Sign => {
    return {
      role: 'vowel',
      skill: id,
      itemId: id,
      text: mark,
      sound: ipa,
      sounds: alsoReads ? [ipa, alsoReads] : [ipa],
    };
  }),
]);

/** Empty for a rule. */
export function signsOfItem(course: Course, itemId: string): Sign[] {
  return signsOf(course).filter((sign) => sign.itemId === itemId);
}

const signsBySkill = perRecord((course: Course) => new Map(signsOf(course).map((sign) => [sign.skill, sign])));

export const findSign = (course: Course, skill: SkillId): Sign | undefined => signsBySkill(course).get(skill);

/** Holam male and shuruk are written with a letter, and the other vowels with marks alone. */
export const hasVav = (vowel: Sign): boolean => vowel.text.startsWith('ו');

/** Where one vowel has a vav and the other none, the letters alone tell them apart. */
export const takeAsManyLetters = (first: Sign, second: Sign): boolean =>
  first.role !== 'vowel' || hasVav(first) === hasVav(second);

const syllablesByParts = perRecord(
  ({ syllables }: Course) =>
    new Map(syllables.map((syllable) => [consonantSkill(syllable.consonantId) + syllable.vowelId, syllable])),
);

/** Undefined for a pair that Hebrew lacks, and for vav with "o" or "u", which looks like a vowel alone. */
export function syllableOf(course: Course, consonant: Sign, vowel: Sign): Syllable | undefined {
  if (consonant.text === 'ו' && 'ou'.includes(vowel.sound)) return undefined;
  return syllablesByParts(course).get(consonant.skill + vowel.skill);
}
