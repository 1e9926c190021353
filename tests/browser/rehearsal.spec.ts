import { NEW_LEARNER } from '../../scripts/bench/learners';
import { expect, seed, test } from './fixtures';

const TABLES = Object.fromEntries(Object.entries(NEW_LEARNER).map(([key, text]) => [key, JSON.parse(text)]));

/** Notes each screen's title as it is drawn, whether it could be seen, and every sound and write. */
function watchPage() {
  window.titles = new Map();
  window.effects = [];
  new MutationObserver(() => {
    for (const title of document.querySelectorAll('h1'))
      window.titles.set(title.textContent, title.checkVisibility({ visibilityProperty: true }));
  }).observe(document, { subtree: true, childList: true });
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    if (window.titles.size > 0) window.effects.push(`wrote ${key}`);
    setItem.call(this, key, value);
  };
  window.Audio = new Proxy(Audio, {
    construct: (Original, args) => (window.effects.push('loaded a sound'), new Original(...args)),
  });
}

test('the screens that Home rehearses are never seen or heard, record nothing, and go', async ({ page }) => {
  await seed(page, TABLES);
  await page.addInitScript(watchPage);
  await page.goto('/');
  const visits = await page.evaluate(() => history.length);
  await page.waitForFunction(() => window.titles.has('Learn'));
  await expect(page.locator('h1')).toHaveText(['Hebrew Reading', 'Look up and practice']);
  // Longer than a card waits to change the address, or a clip for the earbuds.
  await page.waitForTimeout(600);

  expect(await page.evaluate(() => Object.fromEntries(window.titles))).toMatchObject({
    'Lesson 3': false,
    Review: false,
    Alphabet: false,
    Aleph: false,
    Statistics: false,
    Learn: false,
  });
  expect(await page.evaluate(() => window.effects)).toEqual([]);
  await expect(page).toHaveURL('/');
  expect(await page.evaluate(() => history.length)).toBe(visits);
});

test('a tap on Home opens its screen from the moment that Home is there', async ({ page }) => {
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      const card = document.querySelector<HTMLElement>('[data-testid=continue-card]');
      if (!card) return;
      observer.disconnect();
      card.click();
    });
    observer.observe(document, { subtree: true, childList: true });
  });
  await page.goto('/');
  await expect(page.getByTestId('lesson-progress')).toHaveText(/^1 \//);
  await expect(page).toHaveURL('/lesson/aleph_bet');
});

test('Home stays when a screen fails in its rehearsal', async ({ page }) => {
  // Planning a lesson is the first thing to draw a number.
  await page.addInitScript(() => {
    const { random } = Math;
    Math.random = () => {
      if (!document.querySelector('[data-testid=continue-card]') || window.failures >= 2) return random();
      window.failures = (window.failures ?? 0) + 1;
      throw new Error('A fault in a lesson');
    };
  });
  await page.goto('/');
  await page.waitForFunction(() => window.failures === 2);
  await page.waitForTimeout(600);
  await page.getByTestId('continue-card').tap();
  await expect(page).toHaveURL('/lesson/aleph_bet');
});
