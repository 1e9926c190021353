import type { BrowserContext, Page } from '@playwright/test';
import { course } from '../../src/services/catalogue/course';
import { ownText } from '../support/texts';
import { expect, seed, shown, stored, tap, test } from './fixtures';
import { playLesson } from './playLesson';

const MARKS = 40;

/** Both tabs press at the same ticks of the clock that they share, turning a page in between. */
function markInTime(page: Page, start: number) {
  return page.evaluate(
    async ([first, count]) => {
      const control = (id) => document.querySelector<HTMLElement>(`[data-testid="${id}"]`);
      const until = async (isReady) => {
        while (!isReady()) await new Promise((resolve) => setTimeout(resolve));
      };
      for (let mark = 0; mark < count; mark += 1) {
        await until(() => Date.now() >= first + mark * 300);
        control('item-learned').click();
        await until(() => control('item-learned').ariaChecked === 'true');
        control('item-next').click();
        await until(() => control('item-learned').ariaChecked === 'false');
      }
    },
    [start, MARKS / 2],
  );
}

async function markInTwoTabs(context: BrowserContext, origin: string) {
  // As on a slow device, so that the two tabs' saves overlap on every run.
  await context.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, text) {
      const end = Date.now() + 10;
      while (Date.now() < end);
      setItem.call(this, key, text);
    };
  });
  const tabs = [await context.newPage(), await context.newPage()];
  await tabs[0].goto(`${origin}/item/letter/l_aleph`);
  await tabs[1].goto(`${origin}/item/syllable/${course.syllables[0].id}`);
  for (const tab of tabs) await expect(shown(tab, 'item-learned')).toBeVisible();
  const start = Date.now() + 1000;
  await Promise.all(tabs.map((tab) => markInTime(tab, start)));
  for (const tab of tabs) await expect.poll(async () => Object.keys(await stored(tab, 'progress')).length).toBe(MARKS);
}

test('two tabs that write at the same moment lose none of 40 marks', ({ context }) => markInTwoTabs(context, ''));

test('nor do they over plain HTTP', async ({ playwright, launchOptions, baseURL }) => {
  const { port } = new URL(baseURL);
  const args = [...(launchOptions.args ?? []), '--host-resolver-rules=MAP home.test 127.0.0.1', '--no-proxy-server'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const context = await browser.newContext();
  await markInTwoTabs(context, `http://home.test:${port}`);
  expect(await context.pages()[0].evaluate(() => isSecureContext)).toBe(false);
  await browser.close();
});

test('every edit of one text in three tabs holds', async ({ page, context }) => {
  await seed(page, { ownTexts: [ownText('a', 'אַבָּא')] });
  const tabs = [page, await context.newPage(), await context.newPage()];
  for (const tab of tabs) await tab.goto('/read/edit/a');
  const texts = async () => (await stored(page, 'ownTexts')).map(({ title, hebrew }) => `${title}: ${hebrew}`);
  for (const [tab, field, typed, after] of [
    [tabs[0], 'text-input', 'אַבָּא בָּא', ['a: אַבָּא בָּא']],
    [tabs[1], 'text-title', 'Kiddush', ['Kiddush: אַבָּא בָּא']],
    [tabs[2], 'text-input', 'אִמָּא', ['Kiddush: אַבָּא בָּא', 'a: אִמָּא']],
  ] as const) {
    await tab.getByTestId(field).fill(typed);
    await tap(tab.getByTestId('text-save'));
    await expect.poll(texts).toEqual(after);
  }
});

test('a lesson from before a Reset in another tab starts again, and says why', async ({ page, context }) => {
  const { id } = course.lessons[0];
  const other = await context.newPage();
  await other.goto(`/lesson/${id}`);
  await playLesson(other, id, { steps: 4 });
  await page.goto('/settings');
  for (const name of ['Reset progress', 'Continue', 'Reset'])
    await tap(page.getByRole('button', { name, exact: true }));
  await expect(other.getByText(/restored or reset in another tab/)).toBeVisible();
  await expect(shown(other, 'lesson-progress')).toHaveText(/^1 \//);
});

test('a change made as the tab closes is saved', async ({ page }) => {
  await page.goto('/item/letter/l_bet');
  await shown(page, 'item-star').evaluate((star: HTMLElement) => {
    // No frame comes, so only closing can save it.
    window.requestAnimationFrame = () => 0;
    star.click();
  });
  await page.goto('/metadata.json');
  expect(await stored(page, 'favorites')).toHaveLength(1);
});

test('a tab that died in its turn holds saving up only briefly', async ({ page }) => {
  await page.goto('/item/letter/l_bet');
  await expect.poll(() => stored(page, 'saveTurn')).toBeGreaterThan(0);
  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.removeItem('saveTurn'));
  await page.goto('/item/letter/l_bet');
  await tap(shown(page, 'item-star'));
  await expect.poll(() => stored(page, 'favorites')).toHaveLength(1);
});

test('saving works where IndexedDB is refused', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Refused', 'SecurityError');
    };
  });
  await page.goto('/item/letter/l_bet');
  await tap(shown(page, 'item-star'));
  await expect.poll(() => stored(page, 'favorites'), { timeout: 3000 }).toHaveLength(1);
});
