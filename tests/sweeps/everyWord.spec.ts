import { course } from '../../src/services/catalogue/course';
import { expect, test } from '../browser/fixtures';

test('every word fits its card on one line at 320 px', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const category of course.categories) {
    const words = course.words.filter(({ categoryId }) => categoryId === category.id);
    await page.goto(`/item/word/${words[0].id}`);
    for (const [index, { hebrew }] of words.entries()) {
      if (index > 0) await page.getByTestId('item-next').dispatchEvent('click');
      await expect(page.getByTestId('item-glyph')).toHaveText(hebrew);
      const lineCounts = await page.evaluate(() =>
        [...document.querySelectorAll('[data-testid=item-glyph], [data-testid=item-handwriting]')].map((form) =>
          Math.round(form.scrollHeight / parseFloat(getComputedStyle(form).lineHeight)),
        ),
      );
      expect(new Set(lineCounts), hebrew).toEqual(new Set([1]));
    }
  }
});
