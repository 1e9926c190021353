import { BLESSING, lengthOf } from '../support/joinedWords';
import { imitateOldSafari } from '../support/oldSafari';
import { expect, test } from './browsers';

test('without what Safari 15.4 lacks, a pasted text is read on after pulled earbuds and a locked screen', async ({
  app,
}) => {
  const lengths = BLESSING.ipa.map(lengthOf);
  const run = (script) => app.driver.executeScript(script);
  await app.open('/read/new');
  await run(imitateOldSafari);
  await (await app.first('text-input')).sendKeys(BLESSING.hebrew);
  await app.tap('text-save');
  await app.tap('text-listen');
  await expect.poll(() => run('return sound.started.length'), { intervals: [50] }).toBeGreaterThan(0);
  await run('return safari.pullEarbuds()');
  await expect.poll(() => app.text('text-listen'), { timeout: 2000 }).toContain('Listen');

  await app.tap('text-word');
  await expect.poll(async () => (await app.heard()).at(-1)).toBe(lengths[0]);
  await run('return safari.freeze("interrupted").then(safari.lock).then(safari.unlock).then(() => sound.heard = [])');
  await app.tap('text-listen');
  await expect.poll(app.heard).toEqual(lengths);
});
