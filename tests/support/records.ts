import { course } from '../../src/services/course';
import { QUIZ_TYPES } from '../../src/utils/quiz';

export const TIME = '2027-01-04T10:00:00.000Z';

const TYPE_OF_PREFIX: Record<string, string> = { l: 'letter', f: 'finalForm', v: 'vowel', s: 'syllable', w: 'word' };
export const ref = (itemId: string) => ({ itemType: TYPE_OF_PREFIX[itemId.charAt(0)], itemId });

export const learned = (...ids: string[]) =>
  Object.fromEntries(
    ids.map((id) => [
      `${ref(id).itemType}:${id}`,
      { ...ref(id), learned: true, learnedAt: TIME, correctStreak: 0, timesSeen: 0, timesCorrect: 0 },
    ]),
  );

export const favorites = (...ids: string[]) => ids.map((id) => ({ ...ref(id), addedAt: TIME }));

export const attempt = (type: string, correct: number, serial = 0) => ({
  id: `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
  type,
  scope: serial % 5 === 4 ? 'learned' : 'all',
  total: 10,
  correct,
  startedAt: TIME,
  finishedAt: TIME,
  missedIds: course.letters.slice(correct, 10).map(({ id }) => id),
});

export const attempts = (count: number, first = 0) =>
  Array.from({ length: count }, (_, index) =>
    attempt(String(QUIZ_TYPES[(first + index) % 6]), 3 + ((first + index) % 7), first + index),
  );

/** A right answer that took these skills. */
export const right = (...passed: string[]) => ({ correct: true, passed, slips: [], toldApart: [] });

export const wrong = (skill: string, takenFor?: string) => ({
  correct: false,
  passed: [],
  slips: [{ skill, takenFor }],
  toldApart: [],
});

/** Everything learned, 10,000 attempts and 3,650 days up to `today`. */
export function tenYears(today: string) {
  const { letters, finalForms, vowels, syllables, words } = course;
  return {
    progress: learned(...[letters, finalForms, vowels, syllables, words].flat().map(({ id }) => id)),
    quizAttempts: attempts(10_000),
    studyDays: Array.from({ length: 3650 }, (_, index) =>
      new Date(Date.parse(today) - (3649 - index) * 86_400_000).toISOString().slice(0, 10),
    ),
  };
}
