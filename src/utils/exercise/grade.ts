import type { ItemRef } from '../course/courseItem';
import type { SkillId } from '../course/skills';
import { optionsOf, rightOptions, type Exercise, type Option, type Slip } from './exercise';
import { MOST_WRONG_OPTIONS } from './options';

/** What an answer shows about the learner. */
export interface Outcome {
  item?: ItemRef;
  correct: boolean;
  /** Right, but among so few options that it could well be luck. */
  isEasy?: boolean;
  /** Empty for a wrong answer: whatever it has in common with the right one may be luck. */
  passed: SkillId[];
  /** Empty for the right tiles in a wrong order, which point at no skill. */
  slips: Slip[];
  /** The slips that were not made, though nothing else ruled their options out. */
  toldApart: Slip[];
}

/** Goes by what they show and say, since twin tiles, as in דָּ דָּ, can stand in each other's place. */
const answerKey = (options: Option[]): string => JSON.stringify(options.map(({ said, shows }) => [said, shows]));

/** `chosenIds` holds one option, or the tiles in the order that they were placed. */
export function grade(exercise: Exercise, chosenIds: string[]): Outcome {
  const { item, skills, options } = exercise;
  const chosen = optionsOf(exercise, chosenIds);
  const slipsOf = (some: Option[]): Slip[] => some.flatMap((option) => option.slips);
  if (answerKey(chosen) !== answerKey(rightOptions(exercise)))
    return { item, correct: false, passed: [], slips: slipsOf(chosen), toldApart: [] };
  const toldApart = slipsOf(options.filter(({ slips }) => slips.length === 1));
  const isEasy = options.length <= MOST_WRONG_OPTIONS;
  return { item, correct: true, isEasy, passed: skills, slips: [], toldApart };
}
