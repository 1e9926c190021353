import type { SkillId } from '../course/skills';
import type { Random } from '../random';
import type { Option, SayExercise } from './exercise';
import { nearMissesOf, type Spot } from './grid';
import type { Known } from './known';
import { oneAmong, utteranceOf } from './options';

/** A word or a syllable in print, among the sounds of its near misses. */
export function drawSay(known: Known, spot: Spot, random: Random, rival?: SkillId): SayExercise | undefined {
  const sounds = [{ cell: spot.cell, slips: [] }, ...nearMissesOf(known, spot, random, rival)];
  // A card's own clip among joined sounds would give itself away.
  const areCards = sounds.every(({ cell }) => cell.audioAsset !== undefined);
  const [right, ...wrong] = sounds.map(({ cell, slips }): Option => {
    const said = utteranceOf(areCards ? cell : { ...cell, audioAsset: undefined });
    return { id: said.reading, said, shows: {}, slips };
  });
  if (!right || wrong.length === 0) return undefined;
  return { kind: 'say', item: spot.cell.item, ...oneAmong(right, wrong, random), said: utteranceOf(spot.cell) };
}
