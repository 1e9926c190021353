import { findText } from '../../src/services/catalogue/catalogue';
import { ownText, placeIn } from '../support/texts';
import { expect, look, seed, shown, stored, tap, test } from './fixtures';
import { ODD_TEXT } from './readerScreens';

// Every word of it needs a rule.
const FULL = 'הִתְכַּתַּבְנוּ יִשְׁמְרוּ מִקְלֶדֶת. '.repeat(520);

const word = (page, hebrew) => shown(page, 'text-word').filter({ hasText: hebrew }).first();
const litWord = (page) => shown(page, 'text-word').filter({ has: page.getByTestId('lit-word') });
const scrollTop = (page) => shown(page, 'text-page').evaluate((view) => view.scrollTop);

/** Runs in the page: the box of an element's letters, without the room around them. */
function inkOf(element) {
  const range = new Range();
  range.selectNodeContents(element.lastElementChild ?? element);
  return range.getBoundingClientRect().toJSON();
}

test('a pasted text runs right to left, inside the page, with no gap at a maqaf', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 1400 });
  await page.goto('/read/new');
  await page.getByTestId('text-input').fill(`בָּרָא אֶת־הָאוֹר\n${ODD_TEXT}`);
  await tap(page.getByTestId('text-save'));
  const [first, joined, last] = await Promise.all(
    ['בָּרָא', 'אֶת־', 'הָאוֹר'].map((each) => word(page, each).evaluate(inkOf)),
  );
  expect(first.left - joined.right).toBeGreaterThan(8);
  expect(Math.abs(joined.left - last.right)).toBeLessThan(1.5);

  const inEnglish = [page.getByText('We say'), word(page, 'שָׁלוֹם'), word(page, 'שַׁבָּת')];
  const lefts = await Promise.all(inEnglish.map(async (each) => (await each.boundingBox()).x));
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  const outside = await shown(page, 'text-page').evaluate((view) => {
    const { left, right } = view.getBoundingClientRect();
    const isOut = (text) => text.getBoundingClientRect().left < left || text.getBoundingClientRect().right > right;
    return [...view.querySelectorAll('[dir]')].filter((text) => isOut(text) || text.scrollWidth > text.clientWidth + 1);
  });
  expect(outside).toEqual([]);
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`at ${width} x ${height}, help neither covers a word nor moves the page`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/read/t_dog');
    const target = shown(page, 'text-word').nth(20);
    await target.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await look(page);
    const before = await target.boundingBox();
    await target.tap();
    const help = await shown(page, 'word-help').boundingBox();
    expect(await target.boundingBox()).toEqual(before);
    expect(help.y >= before.y + before.height || help.x + help.width <= before.x).toBe(true);
  });
}

test('a full text opens at its place, and keeps it through a rule’s card, a turn of the phone and a reload', async ({
  page,
}) => {
  await seed(page, { ownTexts: [ownText('a', FULL)], readings: placeIn('a', 19_000) });
  await page.goto('/read/a');
  await expect(litWord(page)).toBeInViewport({ ratio: 1 });
  const opened = await scrollTop(page);
  await tap(litWord(page));
  await tap(shown(page, 'word-help').getByRole('button').last());
  await expect(page).toHaveURL(/\/rule\//);
  await page.goBack();
  await expect.poll(() => scrollTop(page)).toBe(opened);
  await page.setViewportSize({ width: 800, height: 390 });
  await expect(litWord(page)).toBeInViewport();

  await shown(page, 'text-page').evaluate((view) => (view.scrollTop /= 2));
  await expect.poll(async () => (await stored(page, 'readings')).a.place).toBeLessThan(11_000);
  const left = await scrollTop(page);
  await page.reload();
  await expect(litWord(page)).toBeInViewport({ ratio: 1 });
  expect(Math.abs((await scrollTop(page)) - left)).toBeLessThan(100);

  await shown(page, 'text-page').evaluate((view) => (view.scrollTop = 0));
  await expect(shown(page, 'text-word').first()).toBeInViewport({ ratio: 1 });
});

test('the chosen word stays in view through the translation and a turn of the phone, and so does a question’s Next', async ({
  page,
}) => {
  await page.goto('/read/t_big_fish');
  const chosen = shown(page, 'text-word').nth(45);
  await chosen.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await tap(chosen);
  await page.getByRole('switch').tap();
  await expect(shown(page, 'text-translation').last()).toBeAttached();
  for (const [width, height] of [
    [390, 800],
    [568, 320],
    [320, 568],
  ]) {
    await page.setViewportSize({ width, height });
    await look(page);
    await expect(litWord(page)).toBeInViewport({ ratio: 1 });
  }

  await tap(shown(page, 'text-end'));
  const { options, answerId } = findText('t_big_fish').questions[0];
  await tap(shown(page, 'story-option').nth(options.findIndex(({ id }) => id === answerId)));
  await expect(shown(page, 'story-next')).toBeInViewport({ ratio: 1 });
});

test('a name keeps its own order, and leaves Edit on the screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { ownTexts: [ownText('a', 'בָּא', 'W'.repeat(40)), ownText('b', 'בָּא', 'מִי בָּא?')] });
  await page.goto('/read/a');
  await expect(page.getByRole('button', { name: 'Edit this text' })).toBeInViewport({ ratio: 1 });
  await page.goto('/read/b');
  const [words, mark] = await page.getByRole('heading').evaluate((heading) => {
    const range = new Range();
    range.selectNode(heading.lastChild);
    return [heading.lastElementChild, range].map((part) => part.getBoundingClientRect().left);
  });
  expect(mark).toBeLessThan(words);
});

test('Listen follows its word down the page', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { ownTexts: [ownText('a', 'בָּא\n'.repeat(30))] });
  await page.goto('/read/a');
  await tap(page.getByRole('button', { name: 'Listen' }));
  await expect.poll(() => scrollTop(page), { timeout: 30_000 }).toBeGreaterThan(300);
  await page.getByRole('button', { name: 'Pause' }).tap();
  await expect(litWord(page)).toBeInViewport({ ratio: 1 });
});

test('a page that is scrolled away during Listen stays there, and follows again once it is back', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seed(page, { ownTexts: [ownText('a', 'בָּא\n'.repeat(90))] });
  await page.goto('/read/a');
  await tap(page.getByRole('button', { name: 'Listen' }));
  await expect(litWord(page)).toBeVisible();
  await shown(page, 'text-page').evaluate((view) => (view.scrollTop = 4000));
  await page.waitForTimeout(3000);
  expect(await scrollTop(page)).toBe(4000);
  await shown(page, 'text-page').evaluate((view) => (view.scrollTop = 0));
  await litWord(page).scrollIntoViewIfNeeded();
  const back = await scrollTop(page);
  await expect.poll(() => scrollTop(page), { timeout: 30_000 }).toBeGreaterThan(back + 200);
});

test('the browser’s Back and a reload both ask before a draft is lost', async ({ page }) => {
  await page.goto('/read');
  await tap(page.getByRole('button', { name: 'Add your own text' }));
  await page.getByTestId('text-input').fill('שָׁלוֹם');
  await look(page);
  await page.goBack();
  await tap(page.getByRole('button', { name: 'Keep editing' }));
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(page.getByTestId('text-input')).toHaveValue('שָׁלוֹם');

  await tap(page.getByTestId('text-save'));
  await expect(shown(page, 'text-word')).toHaveText('שָׁלוֹם');
  await page.goBack();
  await expect(page).toHaveURL('/read');
});
