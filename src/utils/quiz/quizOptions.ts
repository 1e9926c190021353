import type { ItemType } from '../course/course';
import { preferring, shuffled } from '../exercise/choosing';
import { easilyMixedUp, meanAlike, soundAlike, square } from '../exercise/fairness';
import type { Sign } from '../exercise/signs';
import { MARK } from '../hebrew/hebrewText';
import { lookAlikesOf, looksAlike } from '../hebrew/lookAlikes';
import { OPTION_COUNT } from './quiz';
import type { Candidate } from './candidates';
import { pick, type Random } from '../random';

/** Narrows the fair candidates for the next option, given those chosen, the right one first. */
type Preference = (fair: Candidate[], chosen: Candidate[], random: Random) => Candidate[];

const CLOSEST_SHARE = 0.8;

const firstLetter = (candidate?: Candidate): string | undefined => candidate?.said.hebrew.charAt(0);
const areTwins = (a: Candidate, b: Candidate): boolean => a.id !== b.id && firstLetter(a) === firstLetter(b);
const areAlike = (a: Candidate, b: Candidate): boolean => areTwins(a, b) || looksAlike(a.said.hebrew, b.said.hebrew);
const firstFilled = (...lists: Candidate[][]): Candidate[] => lists.find((list) => list.length > 0) ?? [];

function areFair(right: Candidate, other: Candidate): boolean {
  const [a, b] = [right.item, other.item];
  if (a === b) return right.id !== other.id;
  if (a.itemType === 'word' && b.itemType === 'word') return !meanAlike(a.record, b.record);
  if (a.itemType !== 'syllable')
    return !right.heardAs.some((sign) => other.heardAs.some((its) => soundAlike(sign, its)));
  // Vav with holam is only a dot's width from holam male.
  if (a.hebrew.includes(MARK.holamForVav) && b.label === 'o') return false;
  return right.signs.some((sign, index) => !soundAlike(sign, other.signs[index] ?? sign));
}

const isFair = (candidate: Candidate, chosen: Candidate[]): boolean =>
  chosen.every((other) => areFair(other, candidate));

function lookingLike(candidate: Candidate, fair: Candidate[], random: Random): Candidate[] {
  const ranked = lookAlikesOf(candidate.said.hebrew).map((letter) =>
    fair.filter((other) => firstLetter(other) === letter),
  );
  return random() < CLOSEST_SHARE ? firstFilled(...ranked) : ranked.flat();
}

/** Two pairs of look-alikes, or none: with one pair, its two options would stand out. */
const inPairs: Preference = (fair, chosen, random) => {
  const [right, second, third] = chosen;
  if (!right) return fair;
  const twinsOf = (candidate: Candidate): Candidate[] => fair.filter((other) => areTwins(other, candidate));
  if (!second) return firstFilled(lookingLike(right, fair, random), twinsOf(right));
  const unlike = fair.filter((other) => !chosen.some((candidate) => areAlike(candidate, other)));
  if (!areAlike(right, second)) return unlike;
  if (third) return firstFilled(twinsOf(second), lookingLike(third, fair, random), twinsOf(third));
  const paired = unlike.filter((one) => unlike.some((other) => areAlike(one, other) && isFair(other, [one])));
  return firstFilled(twinsOf(second).length > 0 ? twinsOf(right) : [], paired);
};

/** Words that start alike, so that the first letter settles nothing. */
const startingAlike: Preference = (fair, chosen) =>
  fair.filter((other) => firstLetter(other) === firstLetter(chosen.at(-1)));

const anyFair: Preference = (fair) => fair;

const PREFERENCES: Record<ItemType, Preference> = {
  letter: inPairs,
  finalForm: inPairs,
  vowel: anyFair,
  // A small pool may hold no square, and half of one would point at the answer.
  syllable: anyFair,
  word: startingAlike,
};

/** A syllable's wrong corners among `fair`, with its twin or a look-alike where there is one. */
function squareAmong(right: Candidate, fair: Candidate[], random: Random): Candidate[] | undefined {
  const [consonant, vowel] = right.signs;
  if (!consonant || !vowel) return undefined;
  const rivalsOf = (own: Sign, side: number): Sign[] =>
    shuffled([...new Set(fair.flatMap(({ signs }) => signs[side] ?? []))], random).filter(
      (sign) => !soundAlike(sign, own),
    );
  const prefersAlike = random() < CLOSEST_SHARE;
  const alikeFirst = preferring(rivalsOf(consonant, 0), (sign) => prefersAlike && easilyMixedUp(sign, consonant));
  const twinFirst = preferring(alikeFirst, ({ itemId }) => itemId === consonant.itemId);
  // The options are readings, so another spelling of the sound will do.
  const at = (row: Sign, column: Sign): Candidate | undefined =>
    fair.find(({ signs }) => signs[0] === row && signs[1] === column) ??
    fair.find(({ signs }) => signs[0]?.sound === row.sound && signs[1]?.sound === column.sound);
  return square([consonant, vowel], [twinFirst, rivalsOf(vowel, 1)], at);
}

/** Three hard but fair options. They come from `pool` while it has any, or the familiar one would show. */
export function drawWrongOptions(right: Candidate, pool: Candidate[], all: Candidate[], random: Random): Candidate[] {
  const chosen = [right];
  const fairNow = (): Candidate[] => {
    const own = pool.filter((candidate) => isFair(candidate, chosen));
    return own.length > 0 ? own : all.filter((candidate) => isFair(candidate, chosen));
  };
  const corners = right.item.itemType === 'syllable' ? squareAmong(right, fairNow(), random) : undefined;
  if (corners) return corners;
  while (chosen.length < OPTION_COUNT) {
    const fair = fairNow();
    chosen.push(pick(firstFilled(PREFERENCES[right.item.itemType](fair, chosen, random), fair), random));
  }
  return chosen.slice(1);
}
