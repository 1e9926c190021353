import { BLESSING, lengthOf } from '../support/joinedWords';
import { hebrewOfLength, ownText, placeIn } from '../support/texts';
import { expect, test } from './browsers';

/** Runs in the page. */
function litWordIsInView() {
  const [word, page] = ['lit-word', 'text-page'].map((id) => document.querySelector(`[data-testid=${id}]`));
  const [inner, outer] = [word.getBoundingClientRect(), page.getBoundingClientRect()];
  return inner.top >= outer.top && inner.bottom <= outer.bottom && page.scrollWidth <= page.clientWidth;
}

async function seed(app, tables: object) {
  await app.open('/read');
  await app.driver.executeScript(
    (all) => Object.entries(all).forEach(([key, table]) => localStorage.setItem(key, JSON.stringify(table))),
    tables,
  );
}

test('one tap on Listen reads on past verses’ ends and an unpointed line', async ({ app }) => {
  const verse = `${BLESSING.hebrew}\u05C3\n`;
  await seed(app, { ownTexts: [ownText('a', `${verse}ואומרים כולם\n${verse.repeat(3)}`)] });
  await app.open('/read/a');
  await app.tap('text-listen');
  await expect.poll(app.heard, { timeout: 40_000 }).toEqual(Array(4).fill(BLESSING.ipa.map(lengthOf)).flat());
});

test('a full text opens at its place, and a word there gets its help', async ({ app }) => {
  await seed(app, { ownTexts: [ownText('a', hebrewOfLength(20_000))], readings: placeIn('a', 19_000) });
  await app.open('/read/a');
  await app.tap('text-listen');
  await app.tap('text-listen');
  await expect.poll(() => app.driver.executeScript(litWordIsInView)).toBe(true);
  await app.click(await app.driver.executeScript('return arguments[0].parentElement', await app.first('lit-word')));
  expect(await app.text('item-reading')).toMatch(/^[a-z']+$/);
});

test('a tile that ends in a pointed final kaf has the space that keeps it on its line', async ({ app }) => {
  await app.open('/item/word/w_melekh');
  await app.first('syllable-tile');
  const textOf = (tile) => app.driver.executeScript('return arguments[0].textContent', tile);
  const tiles = await Promise.all((await app.all('syllable-tile')).map(textOf));
  expect(tiles).toEqual(['מֶ', 'לֶךְ\u00A0']);
});
