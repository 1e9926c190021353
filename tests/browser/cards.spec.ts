import { favorites } from '../support/records';
import { expect, finger, look, middleOf, seed, stored, tap, test } from './fixtures';
import { reportTextScale, scaleText } from './layout';

const PHONES = [
  [320, 533],
  [320, 568],
  [360, 640],
  [360, 780],
  [375, 667],
  [390, 664],
  [390, 844],
  [412, 915],
  [568, 320],
  [844, 390],
];

async function drag(touch, { x, y }, dx, dy = 0) {
  await touch.down({ x, y });
  for (let step = 1; step <= 5; step += 1) await touch.move({ x: x + (dx * step) / 5, y: y + (dy * step) / 5 });
}

test('the buttons act on the card that fills most of the screen, before it settles', async ({ page }) => {
  await page.goto('/item/letter/l_gimel');
  await expect(page.getByText('Dalet', { exact: true })).toBeAttached();
  await drag(await finger(page), { x: 340, y: 200 }, -260);
  await expect(page.getByTestId('item-position')).toHaveText('4 of 22');
  await page.getByTestId('item-learned').press('Space');
  await expect.poll(async () => Object.keys((await stored(page, 'progress')) ?? {})).toEqual(['letter:l_dalet']);
});

test('Next, tapped while a page still slides, is not undone by the slide', async ({ page }) => {
  await page.goto('/item/letter/l_gimel');
  await expect(page.getByText('He', { exact: true })).toBeAttached();
  const next = await middleOf(page.getByTestId('item-next'));
  await look(page);
  const touch = await finger(page);
  await drag(touch, { x: 350, y: 200 }, -250);
  await expect(page.getByTestId('item-position')).toHaveText('4 of 22');
  await touch.move({ x: 80, y: 200 });
  await touch.move({ x: 60, y: 200 });
  await touch.up();
  // Chromium makes no click of a touch that comes any sooner.
  await page.waitForTimeout(80);
  await touch.tap(next);
  await page.waitForTimeout(1000);
  await expect(page.getByTestId('item-glyph')).toHaveText('ה');
  await expect(page.getByTestId('item-glyph')).toBeInViewport({ ratio: 1 });
});

test('Next goes on from five quick flicks', async ({ page }) => {
  await page.goto('/item/letter/l_aleph');
  const next = await middleOf(page.getByTestId('item-next'));
  await look(page);
  const touch = await finger(page);
  for (let flick = 1; flick <= 5; flick += 1) {
    await drag(touch, { x: 350, y: 200 }, -310);
    await touch.up();
    await page.waitForTimeout(100);
  }
  await touch.tap(next);
  await page.waitForTimeout(1000);
  // A flick on a moving page may turn two.
  expect(parseInt(await page.getByTestId('item-position').textContent())).toBeGreaterThanOrEqual(7);
  await expect(page.getByTestId('item-glyph')).toBeInViewport({ ratio: 1 });
});

test('the buttons act on the syllable in a turning wheel’s window', async ({ page }) => {
  await page.goto('/practice');
  await drag(await finger(page), await middleOf(page.getByTestId('wheel-letter')), 0, -125);
  await expect(page.getByTestId('item-glyph')).toHaveText('גָ');
  await page.getByTestId('item-star').press('Space');
  await expect.poll(() => stored(page, 'favorites')).toMatchObject([{ itemId: 's_gimel_kamatz' }]);
});

test('on every phone, Kaf’s link is in view and the wheels’ reading is inside its frame', async ({ page }) => {
  for (const [width, height] of PHONES) {
    await page.setViewportSize({ width, height });
    await page.goto('/item/letter/l_kaf');
    await expect(page.getByRole('button', { name: /Final Kaf/ }), `${width} x ${height}`).toBeInViewport({
      ratio: 0.99,
    });
    await page.goto('/practice');
    const clearance = async () => {
      const [frame, reading] = await Promise.all(
        ['syllable-frame', 'item-reading'].map((id) => page.getByTestId(id).boundingBox()),
      );
      return frame.y + frame.height - reading.y - reading.height;
    };
    await expect.poll(clearance, `${width} x ${height}`).toBeGreaterThan(12);
  }
});

test('the syllables go to any letter, and point down until their end', async ({ page }) => {
  await page.goto('/section/syllables');
  for (const [id, name] of [
    ['l_mem', 'Mem'],
    ['l_tav', 'Tav'],
    ['l_aleph', 'Aleph'],
  ]) {
    await tap(page.getByTestId('letter-picker'));
    await tap(page.getByTestId(`letter-${id}`));
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('more-below')).toHaveCount(id === 'l_tav' ? 0 : 1);
  }
});

test('a reload keeps the place in a deck of misses', async ({ page }) => {
  await page.goto('/item/letter/l_he?misses=l_he,w_toda,v_segol');
  await tap(page.getByTestId('item-next'));
  await expect(page).toHaveURL(/\/item\/word\/w_toda/);
  await page.reload();
  await expect(page.getByTestId('item-position')).toHaveText('2 of 3');
  expect(await stored(page, 'continue')).toBeNull();
});

for (const [url, body] of [
  ['/item/letter/l_tav', '[data-testid=item-pager] [tabindex="0"]:has([data-testid=item-glyph])'],
  ['/section/syllables', '[data-testid=item-grid]'],
  ['/favorites', '[tabindex="0"]:has([data-testid=favorite-l_he])'],
  ['/quiz', '[tabindex="0"]:has([data-testid=quiz-type-letters])'],
]) {
  test(`at 357% text, ${url} keeps a third of a small screen for its body`, async ({ page }) => {
    await seed(page, { favorites: favorites('l_he') });
    await reportTextScale(page, 3.571);
    for (const [width, height] of [
      [320, 568],
      [667, 375],
    ]) {
      await page.setViewportSize({ width, height });
      await page.goto(url);
      await page.locator(body).waitFor();
      await page.evaluate(scaleText, 3.571);
      expect((await page.locator(body).boundingBox()).height, `${width} x ${height}`).toBeGreaterThan(height / 3);
    }
  });
}

for (const [width, height, insets] of [
  [390, 844, { top: 47, bottom: 34 }],
  [844, 390, { left: 47, right: 47, bottom: 21 }],
]) {
  test(`with a notch at ${width} x ${height}, the index shows its last row`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto('/item/letter/l_tav');
    await tap(page.getByTestId('item-index'));
    const last = page.getByRole('dialog').getByTestId('cell-l_tav');
    await expect(last).toBeInViewport({ ratio: 1 });
    const box = await last.boundingBox();
    expect(box.y + box.height).toBeLessThanOrEqual(height - insets.bottom);
  });
}
