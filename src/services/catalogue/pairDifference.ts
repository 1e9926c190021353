import type { SkillId } from '../../utils/course/skills';
import { findSign, type Sign } from '../../utils/exercise/signs';
import { lookAlikeDifference } from '../../utils/hebrew/lookAlikes';
import { transliterate } from '../../utils/hebrew/transliteration';
import { course } from './course';
import { describeSkill } from './describeSkill';
import { itemOfSkill } from './skillItems';

const BY_HAND = 'Follow each one with your finger, and say its name.';

const VOWEL_SHAPES: Record<SkillId, string> = {
  v_kamatz: 'a tiny T',
  v_patach: 'a flat line',
  v_tsere: 'two dots side by side',
  v_segol: 'three dots in a nest',
  v_hirik: 'one dot below',
  v_holam: 'one dot above',
  v_holam_male: 'a stick with a dot on its head',
  v_kubutz: 'three dots on a slide',
  v_shuruk: 'a stick with a dot in its tummy',
  v_shva: 'one dot above another',
  v_hataf_patach: 'a flat line with two dots beside it',
  v_hataf_segol: 'a nest with two dots beside it',
  v_hataf_kamatz: 'a tiny T with two dots beside it',
};

/** One sentence about one sign, which names no other. */
function aboutSign(sign: Sign): string {
  const { skill } = sign;
  const name = describeSkill(skill)?.name;
  const says = sign.sound === '' ? 'has no sound of its own' : `says “${transliterate(sign.sound)}”`;
  if (sign.role !== 'vowel') return `${name}, ${sign.text}, ${says}.`;
  return `${name} is ${VOWEL_SHAPES[skill]}, and ${skill === 'v_shva' ? 'is silent or ' : ''}${says}.`;
}

/** What sets two mixed-up signs apart: a dot or their shapes if they look alike, and what each one is. */
export function pairDifference(skills: [SkillId, SkillId]): string {
  const [first, second] = skills.map(describeSkill);
  const [card, otherCard] = skills.map(itemOfSkill);
  if (card?.itemType === 'letter' && card.itemId === otherCard?.itemId) return card.record.intro;
  const inShape = lookAlikeDifference(first?.hebrew ?? '', second?.hebrew ?? '', first?.isHandwritten);
  // The card has the first on the right.
  if (first?.isHandwritten) return `${inShape ?? BY_HAND} In print they are ${second?.hebrew} and ${first.hebrew}.`;
  const signs = skills.flatMap((skill) => findSign(course, skill) ?? []);
  return [inShape ?? [], ...signs.map(aboutSign)].flat().join(' ');
}
