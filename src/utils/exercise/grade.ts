import type { ItemRef } from '../course/courseItem';
import type { SkillId } from '../course/skills';
import { optionsOf, rightOptions, type Exercise, type Option, type Slip } from './exercise';

/** What an answer shows about the learner. */
export interface Outcome {
  item?: ItemRef;
  correct: boolean;
  passed: SkillId[];
  slips: Slip[];
  /** The slips that were on offer and were not made. */
  toldApart: Slip[];
}

/** Twin tiles, as in דָּ דָּ, can stand in each other's place. */
const face = (options: Option[]): string => JSON.stringify(options.map(({ shows }) => shows));

/** `chosenIds` holds one option, or the tiles in the order that they were placed. */
export function grade(exercise: Exercise, chosenIds: string[]): Outcome {
  const { item, skills, options } = exercise;
  const chosen = optionsOf(exercise, chosenIds);
  const correct = face(chosen) === face(rightOptions(exercise));
  const slips = correct ? [] : chosen.flatMap((option) => option.slips);
  // The right tiles in the wrong order say only that the word was not read.
  if (!correct && slips.length === 0)
    return { item, correct, passed: [], slips: item ? [{ skill: item.itemId }] : [], toldApart: [] };
  const passed = skills.filter((skill) => !slips.some((slip) => slip.skill === skill));
  const offered = options.flatMap((option) => option.slips);
  return { item, correct, passed, slips, toldApart: offered.filter(({ skill }) => passed.includes(skill)) };
}
