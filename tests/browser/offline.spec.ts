import { cpSync, readdirSync, rmSync } from 'node:fs';
import { writeServiceWorker } from '../../scripts/web/offline';
import { BLESSING, lengthOf } from '../support/joinedWords';
import { ownText } from '../support/texts';
import { watchSound } from '../support/watchSound';
import { expect, shown, stored, tap } from './fixtures';
import { SCREENS } from './screens';
import { expectOnNextLaunch, makeSecondBuild, test, untilUpdateWaits, visitOnce } from './sites';

const filesOf = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((path) => /\.(m4a|qoa|png|ttf)$/.test(path));

test.beforeEach(({ context }) => context.addInitScript(watchSound));

async function expectToHear(page) {
  await tap(shown(page, 'item-play').first());
  await page.waitForFunction(() => window.sound.heard.includes('l_gimel'));
}

test('after one visit, with the server gone, every screen opens and every file is there', async ({ page, host }) => {
  const { url, stop } = await host('dist');
  await visitOnce(page, url);
  stop();

  const files = filesOf('dist');
  const sounds = (folder: string) => filesOf(folder).filter((path) => /\.(m4a|qoa)$/.test(path));
  expect(sounds('dist')).toHaveLength(sounds('assets').length);
  const faulty = await page.evaluate(async (paths) => {
    const decoder = new OfflineAudioContext(1, 1, 44_100);
    const faults = [];
    for (const path of paths) {
      const whole = await fetch(`/${path}`);
      if (!whole.ok) faults.push(path);
      if (path.endsWith('.m4a')) await decoder.decodeAudioData(await whole.arrayBuffer());
    }
    return faults;
  }, files);
  expect(faulty).toEqual([]);

  for (const path of new Set(Object.values(SCREENS).map(([address]) => address))) {
    await page.goto(url + path);
    await expect(page.getByRole('heading').first(), path).toBeVisible();
    await expect(page.getByText('Something went wrong'), path).toHaveCount(0);
  }
  await page.goto(`${url}/item/letter/l_gimel`);
  await expectToHear(page);
});

test('a new version waits for the next launch, keeps progress, and says an unheard word offline', async ({
  page,
  host,
  site,
}) => {
  // The first version has no pieces, as 0.3.0 had none.
  const pieces = 'assets/assets/voice';
  rmSync(`${site}/${pieces}`, { recursive: true });
  await writeServiceWorker(site);
  const { url, stop } = await host(site);
  await visitOnce(page, url);
  await page.goto(`${url}/item/letter/l_gimel`);
  await tap(shown(page, 'item-learned'));
  await expect.poll(() => stored(page, 'progress')).not.toBeNull();
  const progress = await stored(page, 'progress');
  await page.evaluate(
    (texts) => localStorage.setItem('ownTexts', texts),
    JSON.stringify([ownText('a', BLESSING.hebrew)]),
  );

  cpSync(`dist/${pieces}`, `${site}/${pieces}`, { recursive: true });
  await makeSecondBuild(site);
  await page.goto(`${url}/`);
  await page.evaluate(() => (window.isSameLoad = true));
  await untilUpdateWaits(page);
  stop();
  expect(await page.evaluate(() => window.isSameLoad)).toBe(true);
  await page.goto(`${url}/settings`);
  await expect(page.getByRole('heading', { name: 'Install the app' })).toBeVisible();

  await expectOnNextLaunch(page, url, async (next) => {
    await expect(next.getByRole('heading', { name: 'Second build' })).toBeVisible({ timeout: 3000 });
    expect(await stored(next, 'progress')).toEqual(progress);
    await next.goto(`${url}/read/a`);
    await tap(next.getByTestId('text-word').last());
    await expect.poll(() => next.evaluate(() => window.sound.heard)).toEqual([lengthOf(BLESSING.ipa.at(-1))]);
  });
});

test('under a sub-path it installs, keeps to its path and works offline', async ({ page, context, host }) => {
  const { url, stop } = await host('build/sub-path', '/hebrew');
  const strays = [];
  context.on(
    'request',
    (request) => request.url().match(/^http/) && !request.url().startsWith(url) && strays.push(request.url()),
  );
  await visitOnce(page, url);
  const browser = await context.newCDPSession(page);
  const { manifest, errors } = await browser.send('Page.getAppManifest');
  expect({ errors, ...manifest }).toMatchObject({ errors: [], startUrl: `${url}/`, scope: `${url}/` });
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's window is a private one, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  stop();

  await page.goto(`${url}/index.html`);
  await expect(page.getByTestId('continue-card')).toBeVisible();
  await tap(page.getByRole('tab', { name: 'Learn' }));
  await expect(page).toHaveURL(`${url}/learn`);
  await page.goto(`${url}/item/letter/l_gimel`);
  await expectToHear(page);
  expect(strays).toEqual([]);
});
