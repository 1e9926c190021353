import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { seeded } from '../support/seeded';

export { expect };

/** Every test draws the same quizzes on each run, and fails on an uncaught error or on an outside request. */
export const test = base.extend({
  context: async ({ context }, run) => {
    await context.addInitScript(`Math.random = (${seeded})(${Number(process.env.SEED ?? 1)});`);
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().message));
    await context.route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await run(context);
    expect(faults).toEqual([]);
  },
});

/** Screens behind the open one stay in the page, hidden. */
export const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });

export async function seed(page: Page, tables: object) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (all) => Object.entries(all).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    tables,
  );
}

export const stored = (page: Page, key: string) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);

/** A real touch drag through the middle of `target`, held still at the end so that it does not fling. */
export async function swipe(target: Locator, dx: number, dy = 0) {
  const { x, y, width, height } = await target.boundingBox();
  const at = (part: number) => [{ x: x + width / 2 + dx * (part - 0.5), y: y + height / 2 + dy * (part - 0.5) }];
  const touch = await target.page().context().newCDPSession(target.page());
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 8; step += 1)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 8) });
  await target.page().waitForTimeout(100);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await touch.detach();
}

export async function startQuiz(page: Page, type: string) {
  await page.getByTestId(`quiz-type-${type}`).tap();
  await page.getByTestId('quiz-start').tap();
  await expect(page.getByTestId('quiz-option')).toHaveCount(4);
}

/** Taps the first option of each question. */
export async function finishQuiz(page: Page, length: number) {
  for (let question = 1; question <= length; question += 1) {
    await expect(page.getByTestId('quiz-progress')).toHaveText(`${question} / ${length}`);
    await page.getByTestId('quiz-option').first().tap();
  }
  await expect(page.getByTestId('quiz-score')).toBeVisible();
}
