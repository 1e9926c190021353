import { test as anyHost } from '@playwright/test';
import { CHROMIUM } from '../../scripts/chromium';
import { expect, finishQuiz, shown, startQuiz, stored, tap, test } from './fixtures';

// A name other than localhost makes the test server an insecure origin, like a computer on the home network.
const PLAIN_HOST = 'home-computer.test';
anyHost.use({
  launchOptions: { ...CHROMIUM, args: [`--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`, '--no-proxy-server'] },
});

anyHost(
  'over plain HTTP a quiz ends and is saved, and Settings says that offline use is not to be had',
  async ({ page, baseURL }) => {
    const errors = [];
    page.on('pageerror', ({ message }) => errors.push(message));
    const url = baseURL.replace('localhost', PLAIN_HOST);
    await page.addInitScript(() => addEventListener('pointerup', (event) => (window.lastLift = event), true));
    await page.goto(`${url}/quiz`);
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await startQuiz(page, 'finals');
    await finishQuiz(page, 5);
    await expect.poll(() => stored(page, 'quizAttempts')).toHaveLength(1);
    await page.goto(`${url}/settings`);
    await expect(page.getByText('Here the app needs a connection')).toBeVisible();
    expect(errors).toEqual([]);
  },
);

test('/index.html opens Home, on a page that is not to be translated', async ({ page }) => {
  await page.goto('/index.html');
  await expect(page.getByTestId('continue-card')).toBeVisible();
  expect(
    await page
      .locator('[lang=he]')
      .first()
      .evaluate((hebrew) => hebrew.translate),
  ).toBe(false);
});

test('after a font fails, Try again opens the app only once the font is in', async ({ page }) => {
  await page.route('**/cursive.*.ttf', (route) => route.abort());
  await page.goto('/item/word/w_simla');
  const tryAgain = page.getByRole('button', { name: 'Try again' });
  await expect(tryAgain).toBeVisible();
  await Promise.all([page.waitForEvent('requestfailed'), tap(tryAgain)]);
  await expect(tryAgain).toBeVisible();

  await page.unroute('**/cursive.*.ttf');
  await tap(tryAgain);
  await expect(shown(page, 'item-glyph')).toBeVisible();
  const loaded = await page.evaluate(() =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
  );
  expect(loaded).toContain('HebrewCursive');
});

for (const [name, userAgent, requests] of [
  ['asks a browser that decides in silence', 'Mozilla/5.0 Chrome/140.0 Safari/537.36', 1],
  ['does not ask Firefox, which would prompt,', 'Mozilla/5.0 Gecko/20100101 Firefox/140.0', 0],
]) {
  test.describe(() => {
    test.use({ userAgent });
    test(`it ${name} to keep its storage`, async ({ page }) => {
      await page.addInitScript(() => {
        window.requests = 0;
        navigator.storage.persist = async () => void (window.requests += 1);
        navigator.serviceWorker.register = async () => void (window.hasRegistered = true);
      });
      await page.goto('/');
      await page.waitForFunction(() => window.hasRegistered);
      expect(await page.evaluate(() => window.requests)).toBe(requests);
    });
  });
}
