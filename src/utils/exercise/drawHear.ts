import type { SkillId } from '../course/skills';
import type { Random } from '../random';
import type { ChoiceExercise } from './exercise';
import { nearMissesOf, type Spot } from './grid';
import type { Known } from './known';
import { oneAmong, spelling, utteranceOf } from './options';

/** A spoken word or syllable, among the spellings of its near misses. */
export function drawHear(known: Known, spot: Spot, random: Random, rival?: SkillId): ChoiceExercise | undefined {
  const wrong = nearMissesOf(known, spot, random, rival).map(({ cell, slips }) => spelling(utteranceOf(cell), slips));
  if (wrong.length === 0) return undefined;
  return { kind: 'hear', item: spot.cell.item, ...oneAmong(spelling(utteranceOf(spot.cell), []), wrong, random) };
}
