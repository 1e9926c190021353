import { screen } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { CHIMES } from '../../src/services/feedback/soundEffects';
import { launch, openTab, press, relaunch, tap, tapButton, text, wait } from '../support/app';
import { device } from '../support/device';
import { stoppedAt } from '../support/lessons';
import { openStep, PATH, SPEECH_MS } from '../support/openStep';
import { currentTurn, nextStep, playLesson } from '../support/playLesson';
import { TIME } from '../support/records';

const [FIRST, SECOND] = course.lessons;
const COUNT = course.lessons.length;
const isFirstTry = (id) => id.startsWith('ask:') && !id.endsWith(':again');

test('a lesson passed counts toward its signs, is no quiz, and offers the next one', async () => {
  await launch(`/lesson/${FIRST.id}`);
  const { length } = (await playLesson()).filter(isFirstTry);
  expect(text('lesson-score')).toBe(`${length} of ${length} right at the first try`);
  expect(screen.getByTestId('finish-stars')).toBeVisible();
  expect(screen.getByText('dad')).toBeVisible();
  expect(screen.getByText(`Next comes “${SECOND.title}”.`)).toBeVisible();
  expect(device.storage.json('progress')['letter:l_aleph'].correctStreak).toBeGreaterThan(0);
  expect([device.storage.json('quizAttempts'), device.storage.json('bestScores')]).toEqual([null, null]);
  await tap('lesson-next');
  expect(screen).toHavePathname(`/lesson/${SECOND.id}`);
  await relaunch();
  expect(screen.getByText(`1 / ${COUNT} lessons`)).toBeVisible();
  expect(screen.getByText(`${length} answers`)).toBeVisible();
  expect(screen.queryByTestId('next-lesson')).toBeNull();
});

test('a learner who misses everything gets retries and cards, no praise, and a lesson that is tried', async () => {
  await launch(`/lesson/${FIRST.id}`);
  const shown = await playLesson(false);
  await wait(SPEECH_MS);
  const asked = shown.filter(isFirstTry);
  expect(shown.filter((id) => id.endsWith(':again')).sort()).toEqual(asked.map((id) => `${id}:again`).sort());
  expect(shown).toContain('card:l_bet');
  expect(text('lesson-score')).toBe(`0 of ${asked.length} right at the first try`);
  expect(device.storage.json('practice').answers).toBe(asked.length);
  expect(text('lesson-done')).not.toMatch(/Well done|you can read/i);
  expect([screen.queryByTestId('finish-stars'), device.heard.includes(CHIMES.right)]).toEqual([null, false]);

  expect(text('lesson-next')).toContain('Practice again');
  await tap('lesson-next');
  expect(text('lesson-progress')).toMatch(/^1 \//);
  await relaunch();
  expect(text('continue-card')).toMatch(/Lesson 1.*Practice again/);
  expect(text('next-lesson')).toContain('Lesson 2');
  await openTab('Learn');
  expect(text(`path-${FIRST.id}`)).toContain('Tried');
});

test('a finish offers its story', async () => {
  const [story] = course.texts;
  await openStep((turn) => turn === PATH.findLast(({ lesson }) => lesson.id === story.afterLessonId));
  await playLesson();
  await tapButton(new RegExp(story.title));
  expect(screen).toHavePathname(`/read/${story.id}`);
});

test('a finish without a pass offers no story', async () => {
  const [story] = course.texts;
  const last = PATH.findLast(({ lesson }) => lesson.id === story.afterLessonId);
  await openStep(
    (turn) => turn === last,
    stoppedAt(
      last,
      PATH.map(({ id }) => id),
    ),
  );
  await playLesson();
  expect(screen.queryByText(story.title)).toBeNull();
});

describe('the last check', () => {
  async function openCheck(finishedCount) {
    const { lessons } = stoppedAt(PATH.find(({ step }) => step.checks));
    for (const { id } of course.lessons.slice(0, finishedCount))
      lessons[id] = { lessonId: id, finishedAt: TIME, place: null };
    await openStep(({ step }) => step.checks, { lessons });
  }

  test.each([0, COUNT - 1])('is passed with one miss, after %i other lessons', async (count) => {
    await openCheck(count);
    let asked = 0;
    expect((await playLesson(() => (asked += 1) > 1)).length).toBeGreaterThanOrEqual(18);
    expect(screen.getByText('You can read Hebrew!')).toBeVisible();
    expect([text('lesson-done').includes('the whole path'), text('lesson-next')]).toEqual([
      count === COUNT - 1,
      expect.stringContaining('Home'),
    ]);
  });

  test('when failed, names a sign and leads to its lesson, and Home offers the check again', async () => {
    await openCheck(COUNT - 1);
    while (!screen.queryByTestId('lesson-done')) {
      const { options } = currentTurn().exercise;
      const onTheDot = options.findIndex(({ slips }) => slips.length === 1 && /kh?af$/.test(slips[0].skill));
      await press(screen.getAllByTestId('quiz-option')[onTheDot < 0 ? currentTurn().rightPlaces[0] : onTheDot]);
      await nextStep();
      await nextStep();
    }
    expect(text('lesson-done')).toMatch(/Nearly there.*Work on Kaf \/ Khaf/);
    await tap('blind-spot');
    expect(screen).toHavePathname('/lesson/kaf');
    await relaunch();
    expect(text('continue-card')).toMatch(new RegExp(`Lesson ${COUNT}.*Practice again.*${COUNT - 1} / ${COUNT}`));
  });
});
