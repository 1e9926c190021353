import type { CourseItem } from '../../utils/course/courseItem';
import { consonantSkill, handwritingSkill, type SkillId } from '../../utils/course/skills';
import { findItem, itemsByType } from './catalogue';

/** What it takes to read an item in print. A syllable has no skill of its own. */
export function printSkillsOf(item: CourseItem): SkillId[] {
  if (item.itemType === 'letter') return item.record.sounds.map(({ id }) => consonantSkill(id));
  if (item.itemType === 'syllable') return [consonantSkill(item.record.consonantId), item.record.vowelId];
  return [item.itemId];
}

/** All that an item's card teaches. */
export function skillsOf(item: CourseItem): SkillId[] {
  const hasHandwriting = item.itemType === 'letter' || item.itemType === 'finalForm';
  return [...printSkillsOf(item), ...(hasHandwriting ? [handwritingSkill(item.itemId)] : [])];
}

let signsBySkill: Map<SkillId, CourseItem> | undefined;

/** The letter, final or vowel whose card teaches a skill. */
export function signOfSkill(skill: SkillId): CourseItem | undefined {
  signsBySkill ??= new Map(
    [...itemsByType.letter, ...itemsByType.finalForm, ...itemsByType.vowel].flatMap((sign) =>
      skillsOf(sign).map((taught) => [taught, sign] as const),
    ),
  );
  return signsBySkill.get(skill);
}

/** Undefined for a rule, and for a skill that the course doesn't have. */
export function itemOfSkill(skill: SkillId): CourseItem | undefined {
  return signOfSkill(skill) ?? findItem(skill);
}
