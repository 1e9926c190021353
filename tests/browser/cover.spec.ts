import { expect, test } from './fixtures';

const SCRIPT = '**/_expo/**/*.js';
const cover = (page) => page.locator('#cover');
const tryAgain = (page) => page.getByRole('button', { name: 'Try again' });

for (const [name, pattern] of [
  ['script', SCRIPT],
  ['font', '**/cursive.*.ttf'],
])
  test(`while a ${name} stalls the cover shows, and in time Try again`, async ({ page }) => {
    await page.route(pattern, () => undefined);
    await page.goto('/', { waitUntil: name === 'script' ? 'commit' : 'domcontentloaded' });
    await expect(cover(page).getByText('Hebrew Reading')).toBeVisible();
    await expect(tryAgain(page)).toBeHidden();
    await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
    await expect(tryAgain(page)).toBeVisible();
    await page.route(pattern, (route) => route.continue());
    await tryAgain(page).tap();
    await expect(page.getByTestId('continue-card')).toBeVisible();
    await expect(cover(page)).toBeHidden();
  });

test('a script that fails gets Try again at once', async ({ page }) => {
  await page.route(SCRIPT, (route) => route.abort());
  await page.goto('/');
  await expect(tryAgain(page)).toBeVisible({ timeout: 3000 });
});
