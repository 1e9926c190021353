import { screen } from 'expo-router/testing-library';
import { course } from '../../src/services/catalogue/course';
import { CHIMES } from '../../src/services/feedback/clips';
import { launch, openTab, relaunch, tap, tapButton, text, wait } from '../support/app';
import { device } from '../support/device';
import { stoppedAt } from '../support/lessons';
import { openStep, PATH, SPEECH_MS } from '../support/openStep';
import { playLesson } from '../support/playLesson';
import { TIME } from '../support/records';

const [FIRST, SECOND] = course.lessons;
const isFirstTry = (id) => id.startsWith('ask:') && !id.endsWith(':again');

test('a lesson passed marks its signs as learned, is no quiz, and offers the next one', async () => {
  await launch(`/lesson/${FIRST.id}`);
  const { length } = (await playLesson()).filter(isFirstTry);
  expect(text('lesson-score')).toBe(`${length} of ${length} right at the first try`);
  expect(screen.getByTestId('finish-stars')).toBeVisible();
  expect(screen.getByText('dad')).toBeVisible();
  expect(screen.getByText(`Next comes “${SECOND.title}”.`)).toBeVisible();
  expect(device.storage.json('progress')['letter:l_bet'].learned).toBe(true);
  expect([device.storage.json('quizAttempts'), device.storage.json('bestScores')]).toEqual([null, null]);
  await tap('lesson-next');
  expect(screen).toHavePathname(`/lesson/${SECOND.id}`);
  await relaunch();
  expect(screen.getByText('1 / 24 lessons')).toBeVisible();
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

test.each([
  [2, 0, 'You can read Hebrew!'],
  [2, 23, 'You can read Hebrew!'],
  [3, 23, 'Nearly there'],
])('with %i of the last twelve missed, after %i other lessons: “%s”', async (missed, count, title) => {
  const { lessons } = stoppedAt(PATH.find(({ step }) => step.checkWord));
  for (const { id } of course.lessons.slice(0, count)) lessons[id] = { lessonId: id, finishedAt: TIME, place: null };
  await openStep(({ step }) => step.checkWord, { lessons });
  let asked = 0;
  expect(await playLesson(() => (asked += 1) > missed)).toHaveLength(12);
  expect(screen.getByText(title)).toBeVisible();
  expect(text('lesson-done').includes('the whole path')).toBe(count === 23 && missed < 3);
  expect(text('lesson-next')).toContain(missed < 3 ? 'Home' : 'Practice again');
});
