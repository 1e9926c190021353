import { course } from '../../src/services/catalogue/course';
import { expect, shown, stored, test } from './fixtures';
import { hiddenChoices, layoutFaults, reportTextScale, scaleText } from './layout';
import { click, playLesson } from './playLesson';

/** Declares a test that plays `lessons`, which follow each other on the path. */
export function testLessons(lessons, { width, height, scale, isRight }) {
  const how = `${isRight ? 'right' : 'all wrong'}, and every step holds at ${width} x ${height} and ${scale * 100}% text`;
  test(`${lessons.length} lessons in a row play ${how}`, async ({ page }) => {
    test.setTimeout(900_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reportTextScale(page, scale);
    const look = async (place) => {
      await page.evaluate(scaleText, scale);
      expect.soft([...(await page.evaluate(layoutFaults)), ...(await page.evaluate(hiddenChoices))], place).toEqual([]);
    };
    await page.goto(`/lesson/${lessons[0].id}`);
    for (const lesson of lessons) {
      const isLast = lesson === course.lessons.at(-1);
      await expect(page).toHaveURL(`/lesson/${lesson.id}`);
      await playLesson(page, lesson.id, { look, isRight });
      const praise = isLast ? 'You can read Hebrew!' : 'Well done!';
      await expect(page.getByRole('heading', { name: isRight ? praise : 'This takes practice' })).toBeVisible();
      if (isLast) await click(page.getByRole('button', { name: 'Home' }));
      else await click(shown(page, isRight ? 'lesson-next' : 'next-lesson'));
    }
    if (lessons.includes(course.lessons.at(-1)))
      await expect(page.getByTestId('continue-card')).toContainText(
        isRight ? 'Read a story' : `Lesson ${course.lessons.length}`,
      );
    const count = (table, isCounted) =>
      stored(page, table).then((records) => Object.values(records).filter(isCounted).length);
    expect(await count('lessons', ({ finishedAt }) => finishedAt)).toBe(isRight ? lessons.length : 0);
    expect((await count('progress', ({ learned }) => learned)) > 0).toBe(isRight);
    expect(await stored(page, 'quizAttempts')).toBeNull();
  });
}
