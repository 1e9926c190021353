import type { Lesson } from '../course/course';
import { preferring, shuffled } from '../exercise/choosing';
import type { WordExercise } from '../exercise/drawWord';
import { knownSigns, type Known } from '../exercise/known';
import { signsOfItem } from '../exercise/signs';
import type { ExercisePlanner, PlannedExercise, WordSource } from './ExercisePlanner';
import { lessonsBefore } from './lessonScope';
import type { Random } from '../random';

const TRIES_ON_A_NEW_SIGN = 4;

type Ask = () => PlannedExercise | undefined;

/** What each new sign is still owed: every sound of it, its handwriting, and then words until it has had its tries. */
function onNewSigns(known: Known, lesson: Lesson, questions: ExercisePlanner): PlannedExercise[] {
  const signs = lesson.teaches.flatMap((id) => signsOfItem(known.course, id));
  const itemIds = [...new Set(signs.map(({ itemId }) => itemId))];
  const isOwed = (itemId: string): boolean => questions.triesOn(itemId) < TRIES_ON_A_NEW_SIGN;
  const vowelIds = signs.filter(({ role }) => role === 'vowel').map(({ itemId }) => itemId);
  const asks: Ask[] = [
    ...signs.map(
      (sign) => () =>
        questions.has('syllable', sign.skill) ? undefined : questions.syllable(known, sign, vowelIds.filter(isOwed)),
    ),
    ...itemIds.map((id) => () => (questions.has('match', id) ? undefined : questions.match(known, id))),
    ...(['hear', 'build', 'hear'] as const).flatMap((form) =>
      itemIds.map((id) => () => (isOwed(id) ? questions.wordWith(known, id, form) : undefined)),
    ),
  ];
  return asks.flatMap((ask) => ask() ?? []);
}

/** What fills the rest of a lesson, the most needed first. */
function extras(known: Known, lesson: Lesson, questions: ExercisePlanner, random: Random): Ask[] {
  const earlier = shuffled(knownSigns(known), random).filter(({ itemId }) => !lesson.teaches.includes(itemId));
  const lastTaught = lessonsBefore(known.course, lesson).at(-1)?.teaches ?? [];
  const recentFirst = preferring(earlier, ({ itemId }) => lastTaught.includes(itemId));
  const unasked = (): typeof earlier => recentFirst.filter(({ itemId }) => questions.triesOn(itemId) === 0);
  const earlierSign: Ask = () => {
    const [sign, ...rest] = unasked();
    return (
      sign &&
      questions.syllable(
        known,
        sign,
        rest.map(({ itemId }) => itemId),
      )
    );
  };
  const recentSign: Ask = () => (lastTaught.includes(unasked()[0]?.itemId ?? '') ? earlierSign() : undefined);
  const earlierHandwriting: Ask = () => {
    const sign = earlier.find(({ role, itemId }) => role !== 'vowel' && !questions.has('match', itemId));
    return sign && questions.match(known, sign.itemId);
  };
  const word =
    (form: WordExercise, from: WordSource): Ask =>
    () =>
      questions.word(known, form, from);
  return [
    word('read', 'listed'),
    ...lastTaught.map(() => recentSign),
    word('read', 'listed'),
    word('build', 'listed'),
    word('hear', 'others'),
    word('read', 'others'),
    earlierHandwriting,
    earlierSign,
    word('build', 'others'),
    word('read', 'listed'),
    word('hear', 'listed'),
    earlierSign,
    word('read', 'others'),
  ];
}

/** In random order, with no form twice running where that can be helped. */
function spreadOut(questions: PlannedExercise[], random: Random): PlannedExercise[] {
  const left = shuffled(questions, random);
  const ordered: PlannedExercise[] = [];
  while (left.length > 0) {
    const countOf = ({ form }: PlannedExercise): number => left.filter((other) => other.form === form).length;
    const others = left.filter(({ form }) => form !== ordered.at(-1)?.form);
    const next = others.find((question) => countOf(question) * 2 > left.length) ?? others[0] ?? left[0];
    ordered.push(...left.splice(next ? left.indexOf(next) : 0, 1));
  }
  return ordered;
}

/** A lesson's practice: whatever its new signs are owed, and then earlier signs and words until `room` is full. */
export function planPractice(
  known: Known,
  lesson: Lesson,
  questions: ExercisePlanner,
  room: number,
  random: Random,
): PlannedExercise[] {
  const practice = onNewSigns(known, lesson, questions);
  for (const ask of extras(known, lesson, questions, random)) {
    const question = practice.length < room ? ask() : undefined;
    if (question) practice.push(question);
  }
  return spreadOut(practice, random);
}
