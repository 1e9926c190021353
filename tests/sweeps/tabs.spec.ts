import { course } from '../../src/services/catalogue/course';
import { expect, stored, test } from '../browser/fixtures';
import { playLesson } from '../browser/playLesson';

test('a lesson that another tab has ended still counts whole', async ({ page, context }) => {
  const { id } = course.lessons[0];
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto(`/lesson/${id}`);
  await playLesson(page, id, {});
  const { answers } = await stored(page, 'practice');
  // Its place is not saved, so it is played blind.
  while (!(await other.getByTestId('lesson-done').isVisible()))
    await other.evaluate(() => {
      for (const name of ['quiz-option', 'lesson-tile', 'lesson-next'])
        [...document.querySelectorAll<HTMLElement>(`[data-testid=${name}]:not([aria-disabled=true])`)]
          .find((control) => control.checkVisibility())
          ?.click();
    });
  await expect.poll(async () => (await stored(page, 'practice')).answers).toBe(2 * answers);
});
