import type { Word } from '../course/course';
import type { ChoiceExercise, Option } from './exercise';
import type { Random } from '../random';
import { gather, preferring, shuffled } from './choosing';
import { canRead, type Known, type Text } from './known';
import { choice, MOST_WRONG_OPTIONS, spelling, utteranceOf, wordItem, type Subject } from './options';

const meaningsOf = ({ meaning, alsoMeans = [] }: Word): string[] => [...meaning.split(' / '), ...alsoMeans];

/** Blurs whatever can be heard in two ways: kamatz and "o", "e" and "ey", a shva, and a dropped "h". */
const roughSound = ({ transliteration }: Text): string =>
  transliteration.replace(/([ks]h)|h|'|ey?/g, '$1').replaceAll('o', 'a');

function areDistinct(first: Word, second: Word): boolean {
  return (
    first.hebrew !== second.hebrew &&
    roughSound(first) !== roughSound(second) &&
    (!first.picture || first.picture !== second.picture) &&
    !meaningsOf(first).some((meaning) => meaningsOf(second).includes(meaning))
  );
}

/** The course's words in random order, but first those that start as `text` does. */
function closestFirst({ course }: Known, { hebrew }: Text, random: Random): Word[] {
  return preferring(shuffled(course.words, random), (word) => word.hebrew.charAt(0) === hebrew.charAt(0));
}

/** A word in print, among meanings. Every option has a picture or none has. Undefined if no other word will do. */
export function drawRead(known: Known, right: Word, random: Random): ChoiceExercise | undefined {
  const hasPictures = right.picture !== undefined;
  const wrong = gather(
    closestFirst(known, right, random),
    MOST_WRONG_OPTIONS,
    (word, others) =>
      (!hasPictures || word.picture !== undefined) &&
      canRead(known, word) &&
      [right, ...others].every((other) => areDistinct(word, other)),
  );
  if (wrong.length === 0) return undefined;
  const option = (word: Word): Option => ({
    id: word.id,
    said: utteranceOf(word),
    shows: { label: word.meaning, picture: hasPictures ? word.picture : undefined },
    slips: word === right ? [] : [{ skill: right.id }],
  });
  return choice('read', wordItem(right), option(right), wrong.map(option), random);
}

const MOST_OTHER_WORDS = 2;

/** For what has no near miss: it is spoken, among other words. Undefined if no other can be read. */
export function drawAmongWords(known: Known, subject: Subject, random: Random): ChoiceExercise | undefined {
  const { text, item, skills } = subject;
  const wrong = gather(
    closestFirst(known, text, random),
    MOST_OTHER_WORDS,
    (word, others) =>
      canRead(known, word) && [text, ...others].every((other) => roughSound(other) !== roughSound(word)),
  );
  if (wrong.length === 0) return undefined;
  const option = (word: Word): Option =>
    spelling(
      utteranceOf(word),
      skills.map((skill) => ({ skill })),
    );
  return choice('hear', item, spelling(utteranceOf(text), []), wrong.map(option), random);
}
