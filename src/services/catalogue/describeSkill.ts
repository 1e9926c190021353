import type { Href } from 'expo-router';
import { consonantSkill, handwritingSkill, type SkillId } from '../../utils/course/skills';
import { clipOf } from '../../utils/voice/clips';
import { findRule } from './catalogue';
import { itemOfSkill } from './skillItems';

export interface SkillDescription {
  hebrew: string;
  /** The skill is reading `hebrew` in handwriting. */
  isHandwritten: boolean;
  name: string;
  /** The name, less the word that says it is handwritten. */
  label: string;
  /** A rule's is its first example. */
  clip: string | undefined;
  /** Of a word's meaning. */
  picture?: string;
  /** The card or rule that teaches it. */
  href: Href;
}

/** Undefined for a skill that the course doesn't have. */
export function describeSkill(skill: SkillId): SkillDescription | undefined {
  const item = itemOfSkill(skill);
  if (!item) {
    const rule = findRule(skill);
    if (!rule) return undefined;
    const clip = rule.examples.map(clipOf)[0];
    return {
      hebrew: rule.emblem,
      isHandwritten: false,
      name: rule.title,
      label: rule.title,
      clip,
      href: `/rule/${rule.id}`,
    };
  }
  const isHandwritten = skill === handwritingSkill(item.itemId);
  const sound =
    item.itemType === 'letter' ? item.record.sounds.find(({ id }) => consonantSkill(id) === skill) : undefined;
  const label = sound?.name ?? item.label;
  return {
    hebrew: sound?.glyph ?? item.hebrew,
    isHandwritten,
    name: isHandwritten ? `Handwritten ${label}` : label,
    label,
    clip: (sound ?? item.record).audioAsset,
    picture: item.itemType === 'word' ? item.record.picture : undefined,
    href: `/item/${item.itemType}/${item.itemId}`,
  };
}
