import { expect, middleOf, shown, test } from './fixtures';

/** The colours in a picture of `target`, the commonest first, in three digits: a tint is a filter, which rounds. */
async function colorsOf(page, target) {
  const png = (await target.screenshot()).toString('base64');
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    const counts = new Map();
    for (let at = 0; at < data.length; at += 4) {
      const color = `#${[...data.slice(at, at + 3)].map((part) => (part >> 4).toString(16)).join('')}`;
      counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    return [...counts].sort((a, b) => b[1] - a[1]).map(([color]) => color);
  }, png);
}

for (const [colorScheme, ground, ink] of [
  ['light', '#fff', '#211'],
  ['dark', '#211', '#fed'],
]) {
  test(`a handwritten letter is drawn in ink on the page, in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/item/letter/l_aleph');
    await expect
      .poll(async () => (await colorsOf(page, page.getByRole('img', { name: 'Aleph, handwritten' }))).slice(0, 2))
      .toEqual([ground, ink]);
  });
}

test('an image that fails gives way to the cursive font, or to an icon', async ({ page }) => {
  await page.route('**/*.png', (route) => route.abort());
  await page.goto('/item/letter/l_aleph');
  await expect(shown(page, 'item-handwriting').first()).toHaveText('א');
  await page.goto('/item/word/w_kelev');
  await expect(shown(page, 'item-picture').first()).toHaveText(/\S/);
});

test('a control dims while it is held', async ({ page }) => {
  await page.goto('/item/letter/l_aleph');
  const star = page.getByTestId('item-star');
  const { x, y } = await middleOf(star);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(star).toHaveCSS('opacity', '0.65');
  await page.mouse.up();
  await expect(star).toHaveCSS('opacity', '1');
});
