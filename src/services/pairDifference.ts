import { lookAlikeDifference } from '../utils/lookAlikes';
import type { SkillId } from '../utils/skills';
import { describeSkill } from './describeSkill';
import { itemOfSkill } from './skillItems';

const BY_HAND = 'Follow each one with your finger, and see how far it reaches above and below the lines.';

/** What sets two mixed-up signs apart: their shapes if they look alike, or else what each one says. */
export function pairDifference(skills: [SkillId, SkillId]): string {
  const [first, second] = skills.map(describeSkill);
  if (first?.isHandwritten) return BY_HAND;
  const intros = skills.flatMap((skill) => {
    const record = itemOfSkill(skill)?.record;
    return record && 'intro' in record ? record.intro : [];
  });
  return lookAlikeDifference(first?.hebrew ?? '', second?.hebrew ?? '') ?? [...new Set(intros)].join(' ');
}
