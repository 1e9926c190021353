/**
 * What review schedules: a consonant (`c_vet`), the handwriting of a letter or final (`h_l_bet`), or by its own id a
 * final, vowel, word or rule. These ids are stored, and never change.
 */
export type SkillId = string;

export const consonantSkill = (consonantId: string): SkillId => `c_${consonantId}`;
export const handwritingSkill = (itemId: string): SkillId => `h_${itemId}`;
