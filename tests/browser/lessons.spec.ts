import { course } from '../../src/services/catalogue/course';
import { expect, stored, tap, test } from './fixtures';
import { hiddenChoices, layoutFaults, reportTextScale, scaleText } from './layout';
import { click, currentTurn, playLesson } from './playLesson';

const [FIRST] = course.lessons;

test('a newcomer plays the first lesson by touch, through a reload', async ({ page }) => {
  await page.goto('/');
  await tap(page.getByText('Start with Aleph'));
  await expect(page.getByTestId('item-glyph')).toHaveText('א');
  const first = await currentTurn(page, FIRST.id);
  await tap(page.getByTestId('lesson-next'));
  await currentTurn(page, FIRST.id, first.id);
  await page.reload();
  await expect(page.getByTestId('lesson-progress')).toHaveText(/^2 \//);
  await playLesson(page, FIRST.id, { press: tap });
  await tap(page.getByRole('button', { name: 'Home' }));
  await expect(page.getByTestId('continue-card')).toContainText('Lesson 2');
});

for (const { width, height, scale } of [
  { width: 320, height: 568, scale: 1 },
  { width: 320, height: 568, scale: 2 },
  { width: 568, height: 320, scale: 2 },
]) {
  test(`the whole path plays, and every step holds at ${width} x ${height} and ${scale * 100}% text`, async ({
    page,
  }) => {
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
    for (const { id } of course.lessons) {
      await expect(page).toHaveURL(`/lesson/${id}`);
      await playLesson(page, id, { look, isRight: (index) => index % 7 !== scale + 2 });
      await click(page.getByTestId('lesson-next'));
    }
    await expect(page.getByText(`${course.lessons.length} / ${course.lessons.length} lessons`)).toBeVisible();
    expect(await stored(page, 'quizAttempts')).toBeNull();
  });
}
