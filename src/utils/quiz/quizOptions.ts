import type { ItemType } from '../course/course';
import { lookAlikesOf, looksAlike } from '../hebrew/lookAlikes';
import { OPTION_COUNT } from './quiz';
import type { Candidate } from './candidates';
import { pick, type Random } from '../random';

/** Narrows the fair candidates for the next option, given those chosen, the right one first. */
type Preference = (fair: Candidate[], chosen: Candidate[], random: Random) => Candidate[];

const CLOSEST_SHARE = 0.8;

const firstLetter = (choice?: Candidate): string | undefined => choice?.said.hebrew.charAt(0);
const areTwins = (a: Candidate, b: Candidate): boolean => a.id !== b.id && firstLetter(a) === firstLetter(b);
const areAlike = (a: Candidate, b: Candidate): boolean => areTwins(a, b) || looksAlike(a.said.hebrew, b.said.hebrew);
const firstFilled = (...lists: Candidate[][]): Candidate[] => lists.find((list) => list.length > 0) ?? [];

function isFair(candidate: Candidate, chosen: Candidate[]): boolean {
  return chosen.every(({ id, item, answers, alsoRight }, index) =>
    item === candidate.item
      ? id !== candidate.id
      : !candidate.answers.some((answer) => answers.includes(answer) || (index === 0 && answer === alsoRight)),
  );
}

function lookingLike(choice: Candidate, fair: Candidate[], random: Random): Candidate[] {
  const ranked = lookAlikesOf(choice.said.hebrew).map((letter) =>
    fair.filter((other) => firstLetter(other) === letter),
  );
  return random() < CLOSEST_SHARE ? firstFilled(...ranked) : ranked.flat();
}

/** Two pairs of look-alikes, or none: with one pair, its two options would stand out. */
const inPairs: Preference = (fair, chosen, random) => {
  const [right, second, third] = chosen;
  if (!right) return fair;
  const twinsOf = (choice: Candidate): Candidate[] => fair.filter((other) => areTwins(other, choice));
  if (!second) return firstFilled(lookingLike(right, fair, random), twinsOf(right));
  const unlike = fair.filter((other) => !chosen.some((choice) => areAlike(choice, other)));
  if (!areAlike(right, second)) return unlike;
  if (third) return firstFilled(twinsOf(second), lookingLike(third, fair, random), twinsOf(third));
  const paired = unlike.filter((one) => unlike.some((other) => areAlike(one, other) && isFair(other, [one])));
  return firstFilled(twinsOf(second).length > 0 ? twinsOf(right) : [], paired);
};

/** Words that start alike, so that the first letter settles nothing. */
const startingAlike: Preference = (fair, chosen) =>
  fair.filter((other) => firstLetter(other) === firstLetter(chosen.at(-1)));

const consonantOf = ({ parts }: Candidate): string => parts[0]?.value ?? '';
const shareVowel = (a: Candidate, b: Candidate): boolean => a.parts[1]?.value === b.parts[1]?.value;

/** Two consonants by two vowels (ba, va, bi, vi): both parts must be read, and no option is the most like the others. */
const inSquare: Preference = (fair, [right, sameVowel, sameConsonant], random) => {
  if (!right) return fair;
  const columns: Record<string, Candidate[]> = {};
  for (const other of fair) (columns[consonantOf(other)] ??= []).push(other);
  const column = (top: Candidate): Candidate[] => columns[consonantOf(top)] ?? [];
  const isCornerUnder = (top: Candidate) => (corner: Candidate) =>
    column(top).some((other) => shareVowel(other, corner));
  if (!sameVowel) {
    const row = fair.filter((other) => shareVowel(other, right) && column(right).some(isCornerUnder(other)));
    const twins = row.filter((other) => areTwins(other, right));
    return firstFilled(twins, random() < CLOSEST_SHARE ? lookingLike(right, row, random) : [], row);
  }
  // A small pool may hold no square, and half of one would point at the answer.
  if (!shareVowel(right, sameVowel)) return [];
  return sameConsonant
    ? column(sameVowel).filter((other) => shareVowel(other, sameConsonant))
    : column(right).filter(isCornerUnder(sameVowel));
};

const PREFERENCES: Record<ItemType, Preference> = {
  letter: inPairs,
  finalForm: inPairs,
  vowel: (fair) => fair,
  syllable: inSquare,
  word: startingAlike,
};

/** `right` and three hard but fair options. They come from `pool` while it has any, or the familiar one would show. */
export function drawOptions(right: Candidate, pool: Candidate[], course: Candidate[], random: Random): Candidate[] {
  const chosen = [right];
  const fairOf = (candidates: Candidate[]): Candidate[] => candidates.filter((candidate) => isFair(candidate, chosen));
  while (chosen.length < OPTION_COUNT) {
    const own = fairOf(pool);
    const fair = own.length > 0 ? own : fairOf(course);
    chosen.push(pick(firstFilled(PREFERENCES[right.item.itemType](fair, chosen, random), fair), random));
  }
  return chosen;
}
