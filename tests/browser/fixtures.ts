import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { FRESH_MS } from '../../src/utils/TapRegion';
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

/** Waits until whatever has just appeared takes touches. */
export const look = (page: Page) => page.waitForTimeout(FRESH_MS + 50);

/** Taps as an unhurried learner does. */
export async function tap(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  await look(target.page());
  await target.tap();
}

export async function middleOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger. Its touches can carry their own times, by which a browser judges a fling. */
export async function finger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints, time?: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time && time / 1000 });
  return {
    down: (spot, time?: number) => send('touchStart', [spot], time),
    move: (spot, time?: number) => send('touchMove', [spot], time),
    up: (time?: number) => send('touchEnd', [], time),
    tap: (spot, time = Date.now()) => Promise.all([send('touchStart', [spot], time), send('touchEnd', [], time + 40)]),
  };
}

/** A real touch drag through the middle of `target`, held still at the end so that it does not fling. */
export async function swipe(target: Locator, dx: number, dy = 0) {
  const { x, y } = await middleOf(target);
  const at = (part: number) => ({ x: x + dx * (part - 0.5), y: y + dy * (part - 0.5) });
  const touch = await finger(target.page());
  await touch.down(at(0));
  for (let step = 1; step <= 8; step += 1) await touch.move(at(step / 8));
  await target.page().waitForTimeout(100);
  await touch.up();
}

export async function startQuiz(page: Page, type: string) {
  await tap(page.getByTestId(`quiz-type-${type}`));
  await tap(page.getByTestId('quiz-start'));
  await expect(page.getByTestId('quiz-option')).toHaveCount(4);
}

/** Taps the first option of each question. */
export async function finishQuiz(page: Page, length: number) {
  for (let question = 1; question <= length; question += 1) {
    await expect(page.getByTestId('quiz-progress')).toHaveText(`${question} / ${length}`);
    await tap(page.getByTestId('quiz-option').first());
  }
  await expect(page.getByTestId('quiz-score')).toBeVisible();
}
