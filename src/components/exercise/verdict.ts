import { rightOptions, type Exercise, type Option } from '../../utils/exercise/exercise';
import type { StatusLine } from './Status';

export type Verdict = 'right' | 'wrong';

export const VERDICT_ICONS = { right: 'check-circle', wrong: 'close-circle' } as const;

export const optionName = ({ shows, said }: Option): string => shows.label ?? shows.hebrew ?? said.reading;

/** How an option looks once the exercise is answered. */
export function verdictOn(option: Option, exercise: Exercise, chosenIds: string[]): Verdict | undefined {
  if (rightOptions(exercise).includes(option)) return 'right';
  return chosenIds.includes(option.id) ? 'wrong' : undefined;
}

export function verdictLine(exercise: Exercise, correct: boolean): StatusLine {
  if (correct) return { text: 'Right!', icon: VERDICT_ICONS.right, color: 'right' };
  const name = exercise.kind === 'build' ? exercise.said.hebrew : rightOptions(exercise).map(optionName).join();
  return { text: `The answer is ${name}.`, icon: 'lightbulb-on-outline', color: 'ink' };
}
