import type { Word } from '../course/course';
import type { Random } from '../random';
import { gather, preferring, shuffled } from './choosing';
import type { ChoiceExercise, Option } from './exercise';
import { meanAlike, picturedAlike, roughSound } from './fairness';
import type { Known } from './known';
import { MOST_WRONG_OPTIONS, oneAmong, utteranceOf, wordItem } from './options';

const areDistinct = (first: Word, second: Word): boolean =>
  roughSound(first.transliteration) !== roughSound(second.transliteration) &&
  !picturedAlike(first, second) &&
  !meanAlike(first, second);

const startAlike = (first: Word, second: Word): boolean => first.hebrew.charAt(0) === second.hebrew.charAt(0);

const picturedIn = ({ course, ids }: Known): Word[] => course.words.filter(({ id, picture }) => picture && ids.has(id));

export const hasRivalThatStartsAlike = (known: Known, word: Word): boolean =>
  picturedIn(known).some((other) => startAlike(word, other) && areDistinct(word, other));

/** A word in print, among pictures. All are of known words, or the one familiar picture would give itself away. */
export function drawRead(known: Known, right: Word, random: Random): ChoiceExercise | undefined {
  const hardest = preferring(shuffled(picturedIn(known), random), (word) => startAlike(word, right));
  const wrong = gather(hardest, MOST_WRONG_OPTIONS, (word, others) =>
    [right, ...others].every((other) => areDistinct(word, other)),
  );
  if (!right.picture || wrong.length === 0) return undefined;
  const option = (word: Word): Option => ({
    id: word.id,
    said: utteranceOf(word),
    shows: { label: word.meaning, picture: word.picture },
    slips: word === right ? [] : [{ skill: right.id }],
  });
  return { kind: 'read', item: wordItem(right), ...oneAmong(option(right), wrong.map(option), random) };
}
