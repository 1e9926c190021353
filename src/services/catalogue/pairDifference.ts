import { lookAlikeDifference } from '../../utils/hebrew/lookAlikes';
import type { SkillId } from '../../utils/course/skills';
import { describeSkill } from './describeSkill';
import { itemOfSkill } from './skillItems';

const BY_HAND = 'Follow each one with your finger, and say its name.';

/** What sets two mixed-up signs apart: their shapes if they look alike, or else what each one says. */
export function pairDifference(skills: [SkillId, SkillId]): string {
  const [first, second] = skills.map(describeSkill);
  const inShape = lookAlikeDifference(first?.hebrew ?? '', second?.hebrew ?? '', first?.isHandwritten);
  if (first?.isHandwritten) return inShape ?? BY_HAND;
  const intros = skills.flatMap((skill) => {
    const record = itemOfSkill(skill)?.record;
    return record && 'intro' in record ? record.intro : [];
  });
  return inShape ?? [...new Set(intros)].join(' ');
}
