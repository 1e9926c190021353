import type { Course, Lesson, Word } from '../course/course';
import { canRead, knowing, type Known } from '../exercise/known';
import { signsOfItem } from '../exercise/signs';
import { hasExercise, skillsOfCard, type SkillId } from '../course/skills';

export function lessonsBefore({ lessons }: Course, lesson: Lesson): Lesson[] {
  return lessons.slice(
    0,
    lessons.findIndex(({ id }) => id === lesson.id),
  );
}

/** Goes by the path, not by the learner's progress, since any lesson can be opened. */
export function knownBefore(course: Course, lesson: Lesson): Known {
  const ids = lessonsBefore(course, lesson).flatMap(({ teaches, wordIds }) => [...teaches, ...wordIds]);
  return { course, ids: new Set(ids) };
}

/** What finishing it hands to review: its signs, their handwriting, its rules that have an exercise, and its words. */
export function skillsTaughtBy(course: Course, { teaches, wordIds }: Lesson): SkillId[] {
  const cards = teaches.filter((id) => hasExercise(id) || signsOfItem(course, id).length > 0);
  return [...cards.flatMap((id) => skillsOfCard(course, id)), ...wordIds];
}

/** Its listed words, then every other word that it makes readable. */
export function wordsGainedIn(course: Course, lesson: Lesson): Word[] {
  const before = knownBefore(course, lesson);
  const after = knowing(before, lesson.teaches);
  const others = course.words.filter(
    (word) => !lesson.wordIds.includes(word.id) && canRead(after, word) && !canRead(before, word),
  );
  return [...listedWords(course, lesson), ...others];
}

export function listedWords({ words }: Course, { wordIds }: Lesson): Word[] {
  return wordIds.flatMap((wordId) => words.find(({ id }) => id === wordId) ?? []);
}
