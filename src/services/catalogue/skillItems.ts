import type { CourseItem } from '../../utils/course/courseItem';
import { cardOfSkill, type SkillId } from '../../utils/course/skills';
import { findItem } from './catalogue';
import { course } from './course';

/** Undefined for a rule, and for a skill that the course doesn't have. */
export function itemOfSkill(skill: SkillId): CourseItem | undefined {
  return findItem(cardOfSkill(course, skill) ?? '');
}
