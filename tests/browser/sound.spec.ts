import { course } from '../../src/services/course';
import { expect, test } from './fixtures';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    const all = new Set<HTMLMediaElement>();
    window.sound = { mostAtOnce: 0, ended: [] };
    HTMLMediaElement.prototype.play = function () {
      const result = play.call(this);
      all.add(this);
      window.sound.mostAtOnce = Math.max(window.sound.mostAtOnce, [...all].filter(({ paused }) => !paused).length);
      this.addEventListener('ended', () => window.sound.ended.push(this.src.match(/(\w+)\.\w+\.m4a/)[1]));
      return result;
    };
  }),
);

test('100 quick syllables play one at a time, and the last plays to its end', async ({ page }) => {
  await page.goto(`/item/syllable/${course.syllables[0].id}`);
  for (let count = 1; count <= 100; count += 1) {
    await page.getByTestId('item-next').tap();
    await page.getByTestId('item-play').tap();
  }
  await expect(page.getByTestId('item-glyph')).toHaveText(course.syllables[100].text);
  await expect
    .poll(() => page.evaluate(() => `${window.sound.ended.at(-1)}.m4a`))
    .toBe(course.syllables[100].audioAsset);
  expect(await page.evaluate(() => window.sound.mostAtOnce)).toBe(1);
});

test('a missing clip says so, and the next one plays', async ({ page }) => {
  await page.route(/l_bet\..*m4a/, (route) => route.fulfill({ status: 404 }));
  await page.goto('/item/letter/l_bet');
  await page.getByTestId('item-play').tap();
  await expect(page.getByText('Sound unavailable for this item')).toBeVisible();
  await page.getByRole('button', { name: /, ba$/ }).tap();
  await expect.poll(() => page.evaluate(() => window.sound.ended)).toEqual(['s_ba']);
});
