import * as fc from 'fast-check';
import { figure } from '../../../tests/support/figure';
import { Pupil } from '../../../tests/support/Pupil';
import { attempt, ref, right, rightAnswer, wrong, wrongAnswer } from '../../../tests/support/records';
import { isPass, scoreOfOutcomes } from '../../utils/lesson/score';
import { QUIZ_TYPES } from '../../utils/quiz/quiz';
import { sample } from '../../utils/random';
import { cardsAnswered } from '../../utils/review/credit';
import { strongerSkills } from '../../utils/review/reviewResult';
import { course } from '../catalogue/course';
import { today } from './clock';
import { answerRecorded, itemViewed, learnedSet, quizFinished } from './events';
import { selectLessonState } from './lessonSelectors';
import { finishReview } from './runThunks';
import { selectTotalAnswers } from './selectors';

const NOW = new Date(2027, 0, 5, 12);
const [first, , third] = course.lessons;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.restoreAllMocks());

const record = (pupil, ...outcomes) => outcomes.forEach((outcome) => pupil.store.dispatch(answerRecorded(outcome)));
const openCards = (pupil, cards) => cards.forEach(({ id }) => pupil.store.dispatch(itemViewed(ref(id))));
const streaks = ({ state }) => Object.values(state.progress).filter(({ correctStreak }) => correctStreak > 0);
const stronger = (pupil, { outcomes }) =>
  strongerSkills({ dueSkills: Object.keys(pupil.state.schedule), mixUps: [] }, outcomes);
const sorted = (pair) => [...pair].sort().join(' ');

/** Any wrong option, and in Build also the right tiles backwards. */
function anyWrongAnswer(exercise, random) {
  const backwards = rightAnswer(exercise).reverse();
  const faces = backwards.map((id) => exercise.options.find((option) => option.id === id).shows.hebrew);
  return faces[0] !== faces.at(-1) && random() < 0.5 ? backwards : wrongAnswer(exercise, random);
}

function expectStreaksOf({ state }, runs) {
  const counted = runs.flatMap(({ exercises, outcomes }) =>
    outcomes.flatMap((outcome, index) => (exercises[index].options.length >= 4 ? cardsAnswered(course, outcome) : [])),
  );
  for (const { itemId, correctStreak } of Object.values(state.progress))
    expect([itemId, correctStreak]).toEqual([itemId, counted.filter((id) => id === itemId).length]);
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

describe('three in a row', () => {
  const atRandom = (exercise, random) => (random() < 0.5 ? rightAnswer(exercise) : wrongAnswer(exercise, random));

  test('gains nothing from lessons and reviews that are not passed', async () => {
    let failedRuns = 0;
    for (let seed = 1; seed <= 30; seed += 1) {
      const pupil = await Pupil.open({}, seed);
      const runs = [pupil.takeLesson(first, atRandom), pupil.takeLesson(first, atRandom), pupil.takeReview(atRandom)];
      if (runs.some(({ outcomes }) => isPass(scoreOfOutcomes(outcomes)))) continue;
      failedRuns += 1;
      expect(streaks(pupil)).toEqual([]);
      expect(Object.values(pupil.state.progress).filter(({ learned }) => learned)).toEqual([]);
    }
    expect(failedRuns).toBeGreaterThan(10);
  });

  test('waits for the pass, across a reopening, and then has every right first try among four options', async () => {
    const pupil = await Pupil.open();
    const begun = pupil.takeLesson(third, rightAnswer, 15);
    expect([begun.outcomes.length > 2, streaks(pupil)]).toEqual([true, []]);
    const rest = pupil.takeLesson(third, rightAnswer);
    expectStreaksOf(pupil, [begun, rest]);
    expect(pupil.state.progress['letter:l_dalet'].learned).toBe(true);
  });

  test('gains next to nothing from a week of guessing, since few options earn no mark', async () => {
    const guess = ({ options, rightIds = [0] }, random) => sample(options, rightIds.length, random).map(({ id }) => id);
    let marked = 0;
    for (let seed = 1; seed <= 100; seed += 1) {
      const pupil = await Pupil.open({}, seed);
      for (let day = 0; day < 7; day += 1, pupil.waitDays(1)) {
        pupil.takeLesson(first, guess);
        pupil.takeReview(guess);
      }
      marked += Number(Object.values(pupil.state.progress).some(({ learned }) => learned));
    }
    expect(figure('Guessers with a mark', marked / 100)).toBeLessThanOrEqual(0.02);
  });

  test.each([
    [
      'in a quiz',
      (pupil) =>
        pupil.store.dispatch(
          quizFinished({ attempt: { ...attempt('letters', 9), missedIds: ['l_dalet'] }, outcomes: [] }),
        ),
    ],
    ['in a review', (pupil) => record(pupil, wrong('c_dalet'))],
    ['by unmarking', (pupil) => pupil.store.dispatch(learnedSet(ref('l_dalet'), false))],
  ])('loses what waits for a pass, when the three are ended %s', async (_, end) => {
    const pupil = await Pupil.open();
    pupil.takeLesson(third, rightAnswer, pupil.openRun(third).plan.length - 1);
    end(pupil);
    pupil.takeLesson(third, rightAnswer);
    const { 'letter:l_dalet': dalet, 'letter:l_gimel': gimel } = pupil.state.progress;
    expect([dalet.learned, dalet.correctStreak, gimel.learned]).toEqual([false, 0, true]);
  });

  test('counts only what was right since a card’s last miss, and a miss ends it at once', async () => {
    const pupil = await Pupil.open();
    const outcomes = [right('c_bet', 'c_vet'), right('c_bet'), wrong('c_vet'), right('c_bet', 'c_vet'), right('c_mem')];
    pupil.store.dispatch(finishReview(outcomes));
    expect(streaks(pupil)).toMatchObject(['l_bet', 'l_mem'].map((itemId) => ({ itemId, correctStreak: 1 })));
    record(pupil, wrong('c_mem'));
    expect(streaks(pupil)).toMatchObject([{ itemId: 'l_bet' }]);
  });
});

test('a run that another tab has overtaken counts whole, and what both were resumed with counts once', async () => {
  const pupil = await Pupil.open();
  const begun = pupil.takeLesson(third, rightAnswer, 15);
  const runs = [pupil.openRun(third), pupil.openRun(third)].map((run) => pupil.playRun(run, rightAnswer));
  expect(selectTotalAnswers(pupil.state)).toBe([begun, ...runs].flatMap(({ outcomes }) => outcomes).length);
  expectStreaksOf(pupil, [begun, ...runs]);
  expect(pupil.state.lessons[third.id].place).toBeNull();
});

test('a lesson that 0.3.0 left half done starts afresh, even if its plan is the same', async () => {
  const pupil = await Pupil.open();
  pupil.takeLesson(first, rightAnswer, 15);
  const lessons = JSON.parse(
    JSON.stringify(pupil.state.lessons, (key, value) => (key === 'cardIds' ? undefined : value)),
  );
  const updated = await Pupil.open({ lessons });
  expect([pupil.openRun(first).opening.stepsPassed, updated.openRun(first).opening]).toMatchObject([
    15,
    { stepsPassed: 0, answers: {}, missedStepIds: [] },
  ]);
  updated.takeLesson(first, rightAnswer, 1);
  expect(updated.state.lessons[first.id].place.stepsPassed).toBe(1);
});

test('only a passed check finishes the last lesson, and a later failure leaves it finished', async () => {
  const last = course.lessons.at(-1);
  const blindToADot = (exercise) =>
    exercise.options.filter(({ slips }) => slips.length === 1 && slips[0].skill === 'c_pe').map(({ id }) => id);
  const answer = (exercise) => (exercise.skills.includes('c_pe') ? blindToADot(exercise) : rightAnswer(exercise));
  const pupil = await Pupil.open();
  const states = [answer, rightAnswer, answer].map((each) => {
    expect(isPass(pupil.takeLesson(last, each).ending.score)).toBe(true);
    return selectLessonState(pupil.state, last);
  });
  expect(states).toEqual(['tried', 'finished', 'finished']);
});

describe('a quiz feeds Review', () => {
  const types = QUIZ_TYPES.filter((type) => type !== 'favorites');
  const inReview = ({ schedule, mixUps }) =>
    new Set([...Object.keys(schedule), ...mixUps.flatMap(({ skill, takenFor }) => [skill, takenFor])]);

  test('with nothing that was not taught, marked or opened before', async () => {
    const pupil = await Pupil.open();
    for (const lesson of course.lessons.slice(0, 2)) pupil.takeLesson(lesson, rightAnswer);
    const taught = inReview(pupil.state);
    for (const type of types) for (const answer of [rightAnswer, wrongAnswer]) pupil.takeQuiz(type, answer);
    expect(inReview(pupil.state)).toEqual(taught);
    expect(pupil.weakSpots.length).toBeGreaterThan(0);
  });

  test('with an opened card, and a launch adds no other', async () => {
    const pupil = await Pupil.open();
    pupil.takeQuiz('finals', wrongAnswer);
    openCards(pupil, [{ id: 'f_mem' }]);
    const { format, progress, quizAttempts, practice } = pupil.state;
    // As this format stores it, and as format 4 did.
    for (const tables of [{ format }, { practice }, { format, practice }])
      expect((await Pupil.open({ ...tables, progress, quizAttempts })).state.schedule).toEqual({});
    pupil.takeQuiz('finals', wrongAnswer);
    expect(inReview(pupil.state)).toEqual(new Set(['f_mem']));
  });
});

test('missing all of Review three days after a letter quiz gains nothing', async () => {
  const pupil = await Pupil.open();
  openCards(pupil, course.letters);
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
  openCards(pupil, course.letters);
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
