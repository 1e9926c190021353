import { readFileSync } from 'node:fs';
import sample from '../fixtures/stored-v2.json';
import { favorites } from '../support/records';
import { expect, seed, stored, tap, test } from './fixtures';

const everything = (page) =>
  page.evaluate(() => Object.fromEntries(Object.entries(localStorage).filter(([key]) => key !== 'saveTurn')));

async function restore(page, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page.getByTestId('backup-restore'))]);
  await chooser.setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
  await tap(page.getByTestId('backup-confirm'));
}

test('a downloaded copy is restored, reaches another tab, and is undone there', async ({ page, context }) => {
  await seed(page, sample);
  await page.goto('/settings');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page.getByTestId('backup-save'))]);
  expect(download.suggestedFilename()).toMatch(/^hebrew-reading-\d{4}-\d\d-\d\d\.json$/);
  const copy = readFileSync(await download.path(), 'utf8');

  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await seed(page, { favorites: favorites('l_mem') });
  const other = await context.newPage();
  await Promise.all([page.goto('/settings'), other.goto('/settings')]);
  const before = await everything(page);
  await restore(page, `\uFEFF${copy}`);
  await expect(other.getByRole('switch', { name: 'Show handwritten form first' })).toBeChecked();
  for (const [key, table] of Object.entries(sample)) expect(await stored(page, key)).toEqual(table);

  await tap(other.getByTestId('backup-undo'));
  await tap(other.getByTestId('backup-confirm'));
  await expect(page.getByTestId('backup-undo')).toHaveCount(0);
  await expect.poll(() => everything(page)).toEqual(before);
});

test('in a browser with too little room, a restore changes nothing', async ({ page }) => {
  await seed(page, { favorites: favorites('l_mem') });
  await page.evaluate(() => {
    let filler = '';
    for (let step = 2 ** 23; step >= 1; step /= 2)
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(step));
        filler += 'x'.repeat(step);
      } catch {}
    localStorage.setItem('filler', filler.slice(2000));
  });
  await page.goto('/settings');
  const before = await everything(page);
  await restore(page, JSON.stringify({ app: 'hebrew-reading', ...sample }));
  await expect(page.getByTestId('backup-failure')).toContainText('free space');
  await expect(page.getByRole('switch', { name: 'Show handwritten form first' })).not.toBeChecked();
  expect(
    JSON.stringify(Object.entries(await everything(page)).sort()) === JSON.stringify(Object.entries(before).sort()),
  ).toBe(true);
});
