import { course } from '../../src/services/catalogue/course';
import { stoppedAt, wholePath } from '../support/lessons';
import { expect, look, seed, shown, stored, tap, test } from './fixtures';
import { hiddenChoices, layoutFaults, reportTextScale, scaleText } from './layout';
import { answerStep, click, currentTurn, playLesson } from './playLesson';

const [FIRST] = course.lessons;

test('a newcomer plays the first lesson by touch, through a reload', async ({ page }) => {
  await page.goto('/');
  await tap(page.getByText('Start with Aleph'));
  await expect(shown(page, 'item-glyph')).toHaveText('א');
  await tap(shown(page, 'lesson-next'));
  await currentTurn(page, FIRST.id);
  await page.reload();
  await expect(page.getByTestId('lesson-progress')).toHaveText(/^2 \//);
  await tap(shown(page, 'lesson-back'));
  await expect(shown(page, 'item-glyph')).toHaveText('א');
  await tap(shown(page, 'lesson-next'));
  await playLesson(page, FIRST.id, { press: tap });
  await tap(page.getByRole('button', { name: 'Home' }));
  await expect(page.getByTestId('continue-card')).toContainText('Lesson 2');
});

test('a stale tab takes no place back, and its answer does not count again', async ({ page, context }) => {
  const turn = wholePath().find(({ exercise }) => exercise);
  await seed(page, stoppedAt(turn));
  const stale = await context.newPage();
  for (const tab of [stale, page]) {
    await tab.goto(`/lesson/${FIRST.id}`);
    await shown(tab, 'lesson-step').waitFor();
  }
  await playLesson(page, FIRST.id, { steps: 8 });
  await currentTurn(page, FIRST.id);
  const saved = () => Promise.all(['lessons', 'practice'].map((key) => stored(page, key)));
  const [before, pointer] = [await saved(), await stored(page, 'continue')];

  await stale.bringToFront();
  await answerStep(stale, turn, false);
  await click(shown(stale, 'lesson-next'));
  await expect.poll(() => stored(page, 'continue')).not.toEqual(pointer);
  expect(await saved()).toEqual(before);
});

for (const { width, height, scale, isRight } of [
  { width: 320, height: 568, scale: 1, isRight: true },
  { width: 320, height: 568, scale: 2, isRight: false },
  { width: 568, height: 320, scale: 2, isRight: true },
]) {
  const how = `${isRight ? 'right' : 'all wrong'}, and every step holds at ${width} x ${height} and ${scale * 100}% text`;
  test(`the whole path plays ${how}`, async ({ page }) => {
    test.setTimeout(900_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reportTextScale(page, scale);
    const look = async (place) => {
      await page.evaluate(scaleText, scale);
      expect.soft([...(await page.evaluate(layoutFaults)), ...(await page.evaluate(hiddenChoices))], place).toEqual([]);
    };
    await page.goto('/');
    await click(page.getByTestId('continue-card'));
    for (const lesson of course.lessons) {
      const isLast = lesson === course.lessons.at(-1);
      await expect(page).toHaveURL(`/lesson/${lesson.id}`);
      await playLesson(page, lesson.id, { look, isRight });
      const praise = isLast ? 'You can read Hebrew!' : 'Well done!';
      await expect(page.getByRole('heading', { name: isRight ? praise : 'This takes practice' })).toBeVisible();
      if (isLast) await click(page.getByRole('button', { name: 'Home' }));
      else await click(shown(page, isRight ? 'lesson-next' : 'next-lesson'));
    }
    await expect(page.getByTestId('continue-card')).toContainText('Read a story');
    const count = (table, isCounted) =>
      stored(page, table).then((records) => Object.values(records).filter(isCounted).length);
    expect(await count('lessons', ({ finishedAt }) => finishedAt)).toBe(isRight ? course.lessons.length : 0);
    expect((await count('progress', ({ learned }) => learned)) > 0).toBe(isRight);
    expect(await stored(page, 'quizAttempts')).toBeNull();
  });
}

test('Learn lists the whole path, and is where it was left after a lesson', async ({ page }) => {
  await page.goto('/learn');
  await expect(page.getByTestId(/^path-/)).toHaveCount(course.lessons.length);
  const row = page.getByTestId(`path-${course.lessons.at(-2).id}`);
  await row.scrollIntoViewIfNeeded();
  await look(page);
  const place = await row.boundingBox();
  await tap(row);
  await tap(page.getByTestId('lesson-exit'));
  await look(page);
  expect(await row.boundingBox()).toEqual(place);
});
