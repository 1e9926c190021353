import { course } from '../../services/catalogue/course';
import { rightOptions, type Exercise, type Option } from '../../utils/exercise/exercise';
import { onDottedCircle } from '../../utils/hebrew/hebrewText';
import type { StatusLine } from './Status';

export type Verdict = 'right' | 'wrong';

export const VERDICT_ICONS = { right: 'check-circle', wrong: 'close-circle' } as const;

/** For a sentence, where a vowel's mark alone would be a speck. */
export function optionName({ shows, said }: Option): string {
  const vowel = course.vowels.find(({ mark }) => onDottedCircle(mark) === shows.hebrew);
  return shows.label ?? vowel?.name.toLowerCase() ?? shows.hebrew ?? said.reading;
}

/** How an option looks once the exercise is answered. */
export function verdictOn(option: Option, exercise: Exercise, chosenIds: string[]): Verdict | undefined {
  if (rightOptions(exercise).includes(option)) return 'right';
  return chosenIds.includes(option.id) ? 'wrong' : undefined;
}

export function verdictLine(exercise: Exercise, correct: boolean): StatusLine {
  if (correct) return { text: 'Right!', icon: VERDICT_ICONS.right, color: 'right' };
  // Build has several right options: the tiles of its word.
  const name = rightOptions(exercise).map(optionName).join('');
  return { text: `The answer is ${name}.`, icon: 'lightbulb-on-outline', color: 'ink' };
}
