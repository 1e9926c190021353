import type { Word } from '../course/course';
import type { ItemRef } from '../course/courseItem';
import type { SkillId } from '../course/skills';
import { transliterate } from '../hebrew/transliteration';
import type { Random } from '../random';
import { clipOf } from '../voice/clips';
import { shuffled } from './choosing';
import type { ChoiceExercise, Option, Slip, Utterance } from './exercise';
import type { Cell } from './grid';

export const MOST_WRONG_OPTIONS = 3;

export const wordItem = ({ id }: Word): ItemRef => ({ itemType: 'word', itemId: id });

export function utteranceOf(cell: Cell): Utterance {
  const { hebrew, ipa } = cell;
  return { hebrew, reading: transliterate(ipa), ipa, clip: clipOf(cell) };
}

/** An option that shows its Hebrew. */
export function spelling(said: Utterance, slips: Slip[]): Option {
  return { id: said.hebrew, said, shows: { hebrew: said.hebrew }, slips };
}

/** What it takes to turn every wrong option down. */
export function skillsAgainst(options: Option[]): SkillId[] {
  return [...new Set(options.flatMap(({ slips }) => slips.map(({ skill }) => skill)))];
}

/** What every exercise with one right option holds. */
export function oneAmong(right: Option, wrong: Option[], random: Random): Omit<ChoiceExercise, 'kind' | 'item'> {
  const options = shuffled([right, ...wrong], random);
  return { skills: skillsAgainst(wrong), said: right.said, options, rightId: right.id };
}
