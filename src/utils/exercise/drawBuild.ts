import type { Word } from '../course/course';
import type { BuildExercise, Option, Slip } from './exercise';
import type { Random } from '../random';
import { transliterate } from '../hebrew/transliteration';
import type { Aim } from './aim';
import { changesTo, type Changed } from './changes';
import { firstOf, preferring, shuffled } from './choosing';
import { isDecent, lettersOf } from './decency';
import type { Known } from './known';
import { layoutOf, nearMiss, type Place, type WordTile } from './nearMisses';
import { skillsAgainst, utteranceOf, wordItem } from './options';

interface Spare extends Changed {
  tile: WordTile;
}

const FEWEST_TILES = 2;
const MOST_TILES = 4;

/** A quick test, by sound, that spares cutting the word up. */
export function mayBeBuilt({ ipa }: Word): boolean {
  const syllables = ipa.match(/[aeiou]/g)?.length ?? 0;
  return syllables >= FEWEST_TILES && syllables <= MOST_TILES && !ipa.includes(' ');
}

/** Blurs kamatz with "o", and "h" and "y" with silence. */
const roughSound = ({ ipa }: WordTile): string => ipa.replace(/[hjʔ]/g, '').replace('o', 'a');

/** By its letters too, since חָ is not to be told from the חַ that is read "akh". */
const canPassFor = (spare: WordTile, tile: WordTile): boolean =>
  roughSound(spare) === roughSound(tile) || lettersOf(spare.hebrew) === lettersOf(tile.hebrew);

/** Tiles can go in any order, so a spare starts with no yod and brings no other letter of the Name. */
const risksTheName = (spare: WordTile, replaced: WordTile): boolean =>
  spare.hebrew.startsWith('י') ||
  [...'יהו'].some((letter) => spare.hebrew.includes(letter) && !replaced.hebrew.includes(letter));

function tileOption(id: string, { hebrew, ipa, clips }: WordTile, slips: Slip[]): Option {
  return { id, said: { hebrew, reading: transliterate(ipa), clips }, shows: { hebrew }, slips };
}

/** A spoken word, from its tiles and a spare or two. Undefined if two orders would sound right, or no spare fits. */
export function drawBuild(known: Known, word: Word, aim: Aim, random: Random): BuildExercise | undefined {
  if (!mayBeBuilt(word)) return undefined;
  const layout = layoutOf(known.course, word);
  const { tiles } = layout;
  const canSwap = (first: WordTile, second: WordTile): boolean =>
    first.hebrew !== second.hebrew && first.ipa.replace('h', '') === second.ipa.replace('h', '');
  if (tiles.some((tile) => tiles.some((other) => canSwap(tile, other)))) return undefined;

  const changes = changesTo(known, layout, aim, random);
  const spareAt = (place: Place, earlier?: Spare): Spare | undefined =>
    firstOf(changes.at(place), (changed) => {
      const [tile, replaced] = [changed.miss.tiles[place.tile], tiles[place.tile]];
      if (!tile || !replaced || risksTheName(tile, replaced)) return undefined;
      const others = [...tiles.filter((other) => other !== replaced), ...(earlier ? [earlier.tile] : [])];
      const fits =
        others.every((other) => !canPassFor(tile, other)) &&
        isDecent(tile.hebrew, transliterate(tile.ipa)) &&
        (!earlier || nearMiss(known, layout, [earlier.change, changed.change]));
      return fits ? { ...changed, tile } : undefined;
    });
  const first = firstOf(changes.aimed, (place) => spareAt(place));
  if (!first) return undefined;
  const { tile, slot } = first.change.place;
  const elsewhere = changes.places.filter((place) => place.tile !== tile);
  const otherSlotsFirst = preferring(elsewhere, (place) => (place.slot === 'vowel') !== (slot === 'vowel'));
  const second = firstOf(otherSlotsFirst, (place) => spareAt(place, first));

  const right = tiles.map((each, index) => tileOption(`tile-${index}`, each, []));
  const spares = (second ? [first, second] : [first]).map((spare, index) =>
    tileOption(`tile-${tiles.length + index}`, spare.tile, [...spare.miss.slips, { skill: word.id }]),
  );
  return {
    kind: 'build',
    item: wordItem(word),
    skills: skillsAgainst(spares),
    said: utteranceOf(word),
    options: shuffled([...right, ...spares], random),
    rightIds: right.map(({ id }) => id),
  };
}
