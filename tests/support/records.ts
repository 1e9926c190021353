import { course } from '../../src/services/catalogue/course';
import { canTellApart } from '../../src/utils/review/askSkill';
import { skillsTaughtBy } from '../../src/utils/lesson/lessonScope';
import { MAX_MIX_UPS } from '../../src/utils/review/mixUps';
import { QUIZ_TYPES } from '../../src/utils/quiz/quiz';
import { consonantSkill } from '../../src/utils/course/skills';
import { rightOptions, type Exercise } from '../../src/utils/exercise/exercise';
import { pick, type Random } from '../../src/utils/random';
import { addDays } from '../../src/utils/progress/studyDays';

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

export const rightAnswer = (exercise: Exercise) => rightOptions(exercise).map(({ id }) => id);

/** Any wrong option. In Build it is a spare, in the first slot. */
export function wrongAnswer(exercise: Exercise, random: Random) {
  const wrongOptions = exercise.options.filter(({ slips }) => slips.length > 0);
  return [pick(wrongOptions, random).id, ...rightAnswer(exercise).slice(1)];
}

/** Everything learned and scheduled, some of it due, a full list of mix-ups, 10,000 attempts and 3,650 days. */
export function tenYears(today: string) {
  const { letters, finalForms, vowels, syllables, words, lessons } = course;
  const skills = new Set([
    ...lessons.flatMap((lesson) => skillsTaughtBy(course, lesson)),
    ...words.map(({ id }) => id),
  ]);
  const consonants = letters.flatMap(({ sounds }) => sounds.map(({ id }) => consonantSkill(id)));
  return {
    progress: learned(...[letters, finalForms, vowels, syllables, words].flat().map(({ id }) => id)),
    lessons: Object.fromEntries(lessons.map(({ id }) => [id, { lessonId: id, finishedAt: TIME, place: null }])),
    schedule: Object.fromEntries(
      [...skills].map((skill, index) => {
        const practisedOn = addDays(today, -1 - (index % 100));
        const dates = { practisedOn, dueOn: addDays(practisedOn, 90), lapsedOn: addDays(practisedOn, -400) };
        return [skill, { stability: 90.125 + index, difficulty: 5.125, ...dates, isMissed: false }];
      }),
    ),
    mixUps: consonants
      .map((skill, index) => ({ skill, takenFor: consonants.at(index - 3) ?? skill, slips: 1, timesToldApart: 0 }))
      .filter(({ skill, takenFor }) => canTellApart(course, skill, takenFor))
      .slice(0, MAX_MIX_UPS)
      .map((mixUp) => ({ ...mixUp, slippedOn: addDays(today, -1) })),
    practice: { answers: 44_000, reviewedOn: addDays(today, -1) },
    quizAttempts: attempts(10_000),
    studyDays: Array.from({ length: 3650 }, (_, index) => addDays(today, index - 3649)),
  };
}
