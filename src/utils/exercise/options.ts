import type { Word } from '../course/course';
import type { ItemRef } from '../course/courseItem';
import type { ChoiceExercise, Option, Slip, Utterance } from './exercise';
import type { Random } from '../random';
import type { SkillId } from '../course/skills';
import { shuffled } from './choosing';
import type { Text } from './known';

export const MOST_WRONG_OPTIONS = 3;

/** What is asked, and the skills that any wrong answer to it shows to be weak. */
export interface Subject {
  text: Text;
  item?: ItemRef;
  skills: SkillId[];
}

export const wordItem = ({ id }: Word): ItemRef => ({ itemType: 'word', itemId: id });
export const wordSubject = (word: Word): Subject => ({ text: word, item: wordItem(word), skills: [word.id] });

export function utteranceOf({ hebrew, transliteration, ipa, audioAsset }: Text): Utterance {
  return { hebrew, reading: transliteration, ipa, clips: [audioAsset] };
}

/** An option that shows its Hebrew. */
export function spelling(said: Utterance, slips: Slip[]): Option {
  return { id: said.hebrew, said, shows: { hebrew: said.hebrew }, slips };
}

/** What it takes to turn every wrong option down. */
export function skillsAgainst(wrong: Option[]): SkillId[] {
  return [...new Set(wrong.flatMap(({ slips }) => slips.map(({ skill }) => skill)))];
}

export function choice(
  kind: ChoiceExercise['kind'],
  item: ItemRef | undefined,
  right: Option,
  wrong: Option[],
  random: Random,
): ChoiceExercise {
  const options = shuffled([right, ...wrong], random);
  return { kind, item, skills: skillsAgainst(wrong), said: right.said, options, rightId: right.id };
}
