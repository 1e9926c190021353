import { course } from '../../src/services/catalogue/course';
import { expect, look, tap, test } from './fixtures';

const UNAVAILABLE = 'Sound unavailable for this item';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.sound = { elements: new Set(), mostAtOnce: 0, ended: [], isRefused: false, refusals: 0 };
    HTMLMediaElement.prototype.play = function () {
      const { sound } = window;
      if (sound.isRefused) {
        sound.refusals += 1;
        return Promise.reject(new DOMException('The page has not been touched.', 'NotAllowedError'));
      }
      if (!sound.elements.has(this))
        this.addEventListener('ended', () => sound.ended.push(this.src.match(/(\w+)\.m4a/)[1]));
      sound.elements.add(this);
      const result = play.call(this);
      sound.mostAtOnce = Math.max(sound.mostAtOnce, [...sound.elements].filter(({ paused }) => !paused).length);
      return result;
    };
  }),
);

const ended = (page) => page.evaluate(() => window.sound.ended);

test('100 quick syllables play one at a time, and the last plays to its end', async ({ page }) => {
  await page.goto(`/item/syllable/${course.syllables[0].id}`);
  await page.getByTestId('item-next').waitFor();
  await look(page);
  for (let count = 1; count <= 100; count += 1) {
    await page.getByTestId('item-next').tap();
    await page.getByTestId('item-play').tap();
  }
  await expect(page.getByTestId('item-glyph')).toHaveText(course.syllables[100].text);
  await expect.poll(async () => `${(await ended(page)).at(-1)}.m4a`).toBe(course.syllables[100].audioAsset);
  expect(await page.evaluate(() => window.sound.mostAtOnce)).toBe(1);
  expect(await page.evaluate(() => [...window.sound.elements].filter(({ src }) => src).length)).toBeLessThan(5);
});

test("a card's clips are loaded before the tap, and can be heard again", async ({ page }) => {
  const loaded = Promise.all([/l_bet\.m4a/, /s_va\.m4a/].map((clip) => page.waitForResponse(clip)));
  await page.goto('/item/letter/l_bet');
  await loaded;
  for (const heard of [['l_bet'], ['l_bet', 'l_bet']]) {
    await tap(page.getByTestId('item-play'));
    await expect.poll(() => ended(page)).toEqual(heard);
  }
});

test('a missing clip says so when it is asked for, and plays once it is back', async ({ page }) => {
  await page.route(/l_bet\.m4a/, (route) => route.fulfill({ status: 404 }));
  const refused = page.waitForResponse(/l_bet\.m4a/);
  await page.goto('/item/letter/l_bet');
  await refused;
  await expect(page.getByText(UNAVAILABLE)).toBeHidden();
  await tap(page.getByTestId('item-play'));
  await expect(page.locator('[aria-live=polite]').getByText(UNAVAILABLE)).toBeVisible();
  await page.unrouteAll();
  await tap(page.getByTestId('item-play'));
  await expect.poll(() => ended(page)).toEqual(['l_bet']);
});

test('a refusal to play is no error and no missing sound', async ({ page }) => {
  await page.goto('/item/letter/l_bet');
  await page.evaluate(() => (window.sound.isRefused = true));
  await tap(page.getByTestId('item-play'));
  await page.waitForFunction(() => window.sound.refusals === 1);
  await page.evaluate(() => (window.sound.isRefused = false));
  await tap(page.getByTestId('item-play'));
  await expect.poll(() => ended(page)).toEqual(['l_bet']);
  expect(await page.getByText(UNAVAILABLE).count()).toBe(0);
});

test('sound stops when the page is hidden', async ({ page }) => {
  await page.goto('/item/word/w_lehitraot');
  await tap(page.getByTestId('item-play'));
  const isPausedInMidClip = await page.waitForFunction(() => {
    const [element] = window.sound.elements;
    if (!(element?.currentTime > 0)) return undefined;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
    return [element.paused && !element.ended];
  });
  expect(await isPausedInMidClip.jsonValue()).toEqual([true]);
});

test('a pasted word is heard in parts, and the next is loaded while one plays', async ({ page }) => {
  await page.goto('/read/new');
  await page.getByTestId('text-input').fill('גּוּשׁ');
  await tap(page.getByTestId('text-save'));
  await tap(page.getByTestId('text-listen'));
  await expect.poll(() => ended(page)).toEqual(['p_gu', 'c_sh']);
  // A clip that was not loaded ahead would have shared the first one's element.
  expect(await page.evaluate(() => window.sound.elements.size)).toBe(2);
});
