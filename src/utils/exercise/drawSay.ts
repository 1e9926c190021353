import type { SkillId } from '../course/skills';
import { voicedAlike } from '../hebrew/syllableClips';
import { syllableSounds } from '../hebrew/transliteration';
import type { Random } from '../random';
import type { Option, SayExercise } from './exercise';
import { nearMissesOf, type NearMiss, type Spot } from './grid';
import type { Known } from './known';
import { oneAmong, utteranceOf } from './options';

const WRONG_SOUNDS = 2;
/** Three corners of a square give two in three to a learner who skips the vowels, and three vowels one in three. */
const VOWELS_ALONE_SHARE = 0.7;

/** The same cell among its row alone, so that only the vowel differs. Undefined unless that makes three sounds. */
function byVowelAlone(known: Known, spot: Spot, random: Random): Spot | undefined {
  const narrowed = { ...spot, grid: { ...spot.grid, rows: [spot.row] }, aim: undefined };
  return nearMissesOf(known, narrowed, random).length === WRONG_SOUNDS ? narrowed : undefined;
}

/** Those of `spots` that have three sounds, many of them narrowed to their vowel. */
export function* sayable(known: Known, spots: Iterable<Spot>, random: Random): Iterable<Spot> {
  const prefersVowels = random() < VOWELS_ALONE_SHARE;
  for (const spot of spots) {
    if (nearMissesOf(known, spot, random).length >= WRONG_SOUNDS)
      yield (prefersVowels && byVowelAlone(known, spot, random)) || spot;
  }
}

/**
 * Any wrong corner of a square may go, which leaves the right sound the middle one a third of the time. Where there is
 * no third vowel to ask by, the other column always stays: it is the one wrong sound that the consonants can't rule out,
 * and for a rule it is the word read without the rule.
 */
function wrongSounds(known: Known, spot: Spot, random: Random, rival?: SkillId): NearMiss[] {
  const misses = nearMissesOf(known, spot, random, rival);
  if (misses.length <= WRONG_SOUNDS) return misses;
  const drawn = Math.floor(random() * misses.length);
  const dropped = drawn === 1 && !byVowelAlone(known, spot, random) ? 0 : drawn;
  return misses.filter((_, corner) => corner !== dropped);
}

/** A word or a syllable in print, among three sounds. */
export function drawSay(known: Known, spot: Spot, random: Random, rival?: SkillId): SayExercise | undefined {
  const sounds = [{ cell: spot.cell, slips: [] }, ...wrongSounds(known, spot, random, rival)];
  const clips = voicedAlike(sounds.map(({ cell }) => syllableSounds(cell.ipa)));
  const [right, ...wrong] = sounds.map(({ cell, slips }, index): Option => {
    const said = { ...utteranceOf(cell), clips: clips[index] ?? [] };
    return { id: said.reading, said, shows: {}, slips };
  });
  if (!right || wrong.length === 0) return undefined;
  return { kind: 'say', item: spot.cell.item, ...oneAmong(right, wrong, random), said: utteranceOf(spot.cell) };
}
