import * as fc from 'fast-check';
import { Pupil } from '../../../tests/support/Pupil';
import { ref, right, rightAnswer, wrong, wrongAnswer } from '../../../tests/support/records';
import { QUIZ_TYPES } from '../../utils/quiz/quiz';
import { strongerSkills } from '../../utils/review/reviewResult';
import { course } from '../catalogue/course';
import { today } from './clock';
import { answerRecorded, learnedSet } from './events';
import { selectTotalAnswers } from './selectors';

const NOW = new Date(2027, 0, 5, 12);
const [first] = course.lessons;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.restoreAllMocks());

const record = (pupil, ...outcomes) => outcomes.forEach((outcome) => pupil.store.dispatch(answerRecorded(outcome)));
const stronger = (pupil, { outcomes }) =>
  strongerSkills({ dueSkills: Object.keys(pupil.state.schedule), mixUps: [] }, outcomes);
const sorted = (pair) => [...pair].sort().join(' ');

/** Any wrong option, and in Build also the right tiles backwards. */
function anyWrongAnswer(exercise, random) {
  const backwards = rightAnswer(exercise).reverse();
  const faces = backwards.map((id) => exercise.options.find((option) => option.id === id).shows.hebrew);
  return faces[0] !== faces.at(-1) && random() < 0.5 ? backwards : wrongAnswer(exercise, random);
}

function expectNoGain(before, after) {
  for (const [key, { learned, correctStreak, timesCorrect }] of Object.entries(after.progress)) {
    const old = before.progress[key] ?? { learned: false, correctStreak: 0, timesCorrect: 0 };
    expect([key, learned, timesCorrect]).toEqual([key, old.learned, old.timesCorrect]);
    expect(correctStreak).toBeLessThanOrEqual(old.correctStreak);
  }
  const gained = Object.entries(after.schedule).filter(([skill, { dueOn, stability }]) => {
    const old = before.schedule[skill];
    return (dueOn > today() && dueOn !== old?.dueOn) || stability > (old?.stability ?? Infinity);
  });
  expect(gained).toEqual([]);
  expect(after.mixUps.length).toBeGreaterThanOrEqual(before.mixUps.length);
}

describe('a learner who is always wrong', () => {
  const activity = fc.oneof(
    fc.record({ lesson: fc.nat(course.lessons.length - 1) }),
    fc.record({ quiz: fc.constantFrom(...QUIZ_TYPES.filter((type) => type !== 'favorites')) }),
    fc.constant({ review: true }),
  );

  test('gains no mark, streak, longer gap or praise, whatever was learned before', async () => {
    const days = fc.array(fc.tuple(fc.nat(40), activity), { minLength: 3, maxLength: 6 });
    const property = fc.asyncProperty(fc.nat(), fc.nat(3), days, async (seed, lessonsKnown, plan) => {
      jest.setSystemTime(NOW);
      const pupil = await Pupil.open({}, seed);
      for (const lesson of course.lessons.slice(0, lessonsKnown)) pupil.takeLesson(lesson, rightAnswer);
      for (const [wait, { lesson, quiz, review }] of plan) {
        pupil.waitDays(wait);
        const before = pupil.state;
        if (quiz) expect(pupil.takeQuiz(quiz, wrongAnswer)).toMatchObject({ isNewBest: false });
        else if (review) expect(stronger(pupil, pupil.takeReview(anyWrongAnswer))).toEqual([]);
        else pupil.takeLesson(course.lessons[lesson], anyWrongAnswer);
        expectNoGain(before, pupil.state);
      }
    });
    await fc.assert(property, { numRuns: 25, seed: 16 });
  });

  test('has learned nothing at the end of the path, and all of it is due', async () => {
    const pupil = await Pupil.open();
    const before = pupil.state;
    for (const lesson of course.lessons) pupil.takeLesson(lesson, anyWrongAnswer);
    expectNoGain(before, pupil.state);
    expect(pupil.reviewStatus).toBe('due');
  });
});

test('missing all of Review three days after a letter quiz gains nothing', async () => {
  const pupil = await Pupil.open();
  pupil.takeQuiz('letters', rightAnswer);
  pupil.waitDays(4);
  const before = pupil.state;
  const review = pupil.takeReview(wrongAnswer);
  expect([review.exercises.length > 0, stronger(pupil, review)]).toEqual([true, []]);
  expectNoGain(before, pupil.state);
});

test('an answer credits no sign that its options all share', async () => {
  const pupil = await Pupil.open();
  const { exercises } = pupil.takeLesson(first, rightAnswer);
  const opposed = exercises.flatMap(({ options }) => options.flatMap(({ slips }) => slips.map(({ skill }) => skill)));
  const kamatz = pupil.state.progress['vowel:v_kamatz']?.timesCorrect ?? 0;
  expect(kamatz).toBeLessThanOrEqual(opposed.filter((skill) => skill === 'v_kamatz').length);
  expect(exercises.flatMap(({ skills }) => skills).filter((skill) => !opposed.includes(skill))).toEqual([]);
});

test('after 10 of 10, nothing needs practice, then or a month later', async () => {
  const pupil = await Pupil.open();
  pupil.takeQuiz('letters', rightAnswer);
  expect(pupil.weakSpots).toEqual([]);
  pupil.waitDays(30);
  expect([pupil.reviewStatus, pupil.weakSpots]).toEqual(['due', []]);
});

test('the answers of lessons, reviews and quizzes all count in the total', async () => {
  const pupil = await Pupil.open();
  const inLesson = pupil.takeLesson(first, wrongAnswer).outcomes.length;
  expect([inLesson > 0, selectTotalAnswers(pupil.state)]).toEqual([true, inLesson]);
  const inReview = pupil.takeReview(rightAnswer).outcomes.length;
  pupil.takeQuiz('sounds', rightAnswer);
  expect(selectTotalAnswers(pupil.state)).toBe(inLesson + inReview + 10);
});

describe('a word whose meaning was missed', () => {
  const [pictured, plain] = [true, false].map((has) => course.words.find(({ picture }) => !!picture === has).id);
  const bySound = (wordId) => ({ ...right('c_mem'), item: ref(wordId) });

  test('is still due after it is passed by sound, and Review asks its meaning', async () => {
    const pupil = await Pupil.open();
    record(pupil, { ...wrong(pictured), item: ref(pictured) });
    const missed = pupil.state.schedule[pictured];
    record(pupil, bySound(pictured), bySound(pictured), bySound(pictured));
    expect(pupil.state.schedule[pictured]).toBe(missed);
    expect(pupil.state.progress[`word:${pictured}`]).toMatchObject({ learned: false, correctStreak: 0 });
    const review = pupil.takeReview(rightAnswer);
    expect(review.exercises).toMatchObject([{ kind: 'read', skills: [pictured] }]);
    expect([stronger(pupil, review), pupil.weakSpots]).toEqual([[pictured], []]);
  });

  test('and has no picture is read aloud a few times a year, is never stronger for it, and stays listed', async () => {
    const pupil = await Pupil.open();
    record(pupil, { ...wrong(plain), item: ref(plain) });
    const { stability } = pupil.state.schedule[plain];
    const kinds = [];
    for (let day = 0; day < 200; day += 1, pupil.waitDays(1)) {
      const review = pupil.takeReview(rightAnswer);
      kinds.push(...review.exercises.filter(({ item }) => item?.itemId === plain).map(({ kind }) => kind));
      expect(stronger(pupil, review)).not.toContain(plain);
    }
    expect(kinds).toEqual(Array(6).fill('say'));
    expect([pupil.state.schedule[plain].stability, pupil.weakSpots]).toEqual([stability, [{ skill: plain }]]);
  });
});

test.each(['l_bet', 'f_mem', 'v_kamatz', 's_bet_kamatz', 'w_toda'])(
  'marking %s as learned and unmarking it leaves Review as it was',
  async (itemId) => {
    const pupil = await Pupil.open();
    pupil.store.dispatch(learnedSet(ref(itemId), true));
    expect(pupil.state.schedule).not.toEqual({});
    pupil.waitDays(9);
    pupil.store.dispatch(learnedSet(ref(itemId), false));
    expect([pupil.state.schedule, pupil.reviewStatus, pupil.weakSpots]).toEqual([{}, 'none', []]);
  },
);

test('Aleph taken for Bet twice in lesson 1, and told apart in the rest of it, is shown three days later', async () => {
  const pupil = await Pupil.open();
  record(pupil, wrong('c_aleph', 'c_bet'), wrong('c_aleph', 'c_bet'));
  pupil.takeLesson(first, rightAnswer);
  pupil.waitDays(3);
  expect(pupil.weakSpots).toMatchObject([{ skill: 'c_aleph', takenFor: 'c_bet' }]);
  expect(pupil.takeReview(rightAnswer).pairs).toEqual([['c_aleph', 'c_bet']]);
  expect(pupil.state.mixUps).toEqual([]);
});

test.each([
  ['two others', 0, ['c_resh', 'c_kaf']],
  ['two others', 3, ['c_resh', 'c_kaf']],
  ['five others', 3, ['c_resh', 'c_kaf', 'c_he', 'c_mem', 'c_gimel']],
])('a letter mixed with %s, %i days ago, is asked against each until the pairs clear', async (_, days, rivals) => {
  const pupil = await Pupil.open();
  record(pupil, ...rivals.map((rival) => wrong('c_dalet', rival)));
  pupil.waitDays(days);
  const shown = new Set();
  for (let day = 0; day < 2; day += 1, pupil.waitDays(1)) {
    // Whatever is listed, Review has work for.
    for (let reviews = 0; reviews < 3 && pupil.weakSpots.length > 0; reviews += 1) {
      expect(pupil.reviewStatus).toMatch(/due|more/);
      for (const pair of pupil.takeReview(rightAnswer).pairs) shown.add(sorted(pair));
    }
    expect(pupil.weakSpots).toEqual([]);
  }
  expect(shown).toEqual(new Set(rivals.map((rival) => sorted(['c_dalet', rival]))));
  expect(pupil.state.mixUps).toEqual([]);
});

test('one review is a day’s work, and more is on offer while anything is left', async () => {
  const pupil = await Pupil.open();
  pupil.takeLesson(first, rightAnswer);
  const statuses = [pupil.reviewStatus];
  pupil.waitDays(30);
  statuses.push(pupil.reviewStatus);
  pupil.takeReview(wrongAnswer);
  statuses.push(pupil.reviewStatus);
  for (let reviews = 0; reviews < 5; reviews += 1) pupil.takeReview(rightAnswer);
  statuses.push(pupil.reviewStatus);
  pupil.waitDays(1);
  expect([...statuses, pupil.reviewStatus]).toEqual(['none', 'due', 'more', 'done', 'due']);
});
