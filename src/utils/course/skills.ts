import { perRecord } from '../perRecord';
import type { Course } from './course';

/**
 * What review schedules: a consonant (`c_vet`), the handwriting of a letter or final (`h_l_bet`), or by its own id a
 * final, a vowel, a rule or a word's meaning. These ids are stored, and never change.
 */
export type SkillId = string;

export const consonantSkill = (consonantId: string): SkillId => `c_${consonantId}`;
export const handwritingSkill = (itemId: string): SkillId => `h_${itemId}`;
export const isRule = (id: SkillId): boolean => id.startsWith('r_');

/** A rule has an exercise only if a word sounds wrong without it. */
const ASKED_RULES = [
  'r_closed_syllable',
  'r_patach_first',
  'r_silent_shva',
  'r_spoken_shva',
  'r_first_shuruk',
  'r_kamatz_o',
  'r_ending_av',
  'r_vav_vo',
  'r_geresh',
  'r_name',
] as const;

export type AskedRule = (typeof ASKED_RULES)[number];

export const hasExercise = (id: string): id is AskedRule => ASKED_RULES.some((asked) => asked === id);

/** Home needs them at launch, and reading `course.rules` would look up every example. */
const ruleIdsIn = (lessons: Course['lessons']): string[] => lessons.flatMap(({ teaches }) => teaches.filter(isRule));

const skillsByCard = perRecord(
  ({ letters, finalForms, vowels, words, lessons }: Course) =>
    new Map<string, SkillId[]>([
      ...letters.map(({ id, sounds }): [string, SkillId[]] => [
        id,
        [...sounds.map((sound) => consonantSkill(sound.id)), handwritingSkill(id)],
      ]),
      ...finalForms.map(({ id }): [string, SkillId[]] => [id, [id, handwritingSkill(id)]]),
      ...[...vowels, ...words].map(({ id }): [string, SkillId[]] => [id, [id]]),
      ...ruleIdsIn(lessons).map((id): [string, SkillId[]] => [id, [id]]),
    ]),
);

const cardsBySkill = perRecord(
  (course: Course) =>
    new Map([...skillsByCard(course)].flatMap(([cardId, skills]) => skills.map((skill) => [skill, cardId] as const))),
);

/** All that the card of an item or a rule teaches. A syllable has no skill of its own, and stands for its two signs. */
export function skillsOfCard(course: Course, cardId: string): SkillId[] {
  const own = skillsByCard(course).get(cardId);
  const syllable = own ? undefined : course.syllables.find(({ id }) => id === cardId);
  return own ?? (syllable ? [consonantSkill(syllable.consonantId), syllable.vowelId] : []);
}

/** The id of the letter, final, vowel, word or rule that teaches it. Undefined for a skill that the course lacks. */
export function cardOfSkill(course: Course, skill: SkillId): string | undefined {
  return cardsBySkill(course).get(skill);
}
