import { expect, test } from './fixtures';

/** Opens a screen from Home, and reads its first frame before anything can be added to it. */
async function firstFrame(page, name, read) {
  await page.goto('/');
  await page
    .getByRole('button', { name })
    .last()
    .evaluate((button) => (window.tile = button));
  // React draws what a click changes in a microtask.
  return page.evaluate(`window.tile.click(), Promise.resolve().then(${read})`);
}

function unfilledHeight() {
  const [grid] = [...document.querySelectorAll('[data-testid=item-grid]')].filter((each) => each.checkVisibility());
  const last = [...grid.querySelectorAll('[data-testid^=cell-]')].at(-1);
  return grid.getBoundingClientRect().bottom - last.getBoundingClientRect().bottom;
}

const ROW_GAP = 8;

for (const [width, height] of [
  [320, 568],
  [390, 800],
  [390, 820],
  [800, 390],
  [820, 1180],
]) {
  test(`the syllable grid fills ${width} x ${height} in its first frame`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    expect(await firstFrame(page, 'Syllables', unfilledHeight)).toBeLessThanOrEqual(ROW_GAP);
  });
}

test('Statistics has its quiz panel in its first frame', async ({ page }) => {
  expect(await firstFrame(page, 'Statistics', () => document.body.innerText)).toContain('Take a quiz');
});
