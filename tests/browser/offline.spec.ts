import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { serve } from '../../scripts/serve';
import { writeServiceWorker } from '../../scripts/web/offline';
import { expect, shown, stored, tap, test as base } from './fixtures';
import { SCREENS } from './screens';

const filesOf = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((path) => /\.(m4a|png|ttf)$/.test(path));

/** Gives a test servers of its own, which it can stop. */
const test = base.extend({
  host: async ({ context: _ }, run) => {
    const stops = [];
    await run(async (folder: string, basePath?: string) => {
      const { url, server } = await serve(folder, 0, basePath);
      stops.push(() => server.close().closeAllConnections());
      return { url, stop: stops.at(-1) };
    });
    stops.forEach((stop) => stop());
  },
});
test.use({ serviceWorkers: 'allow' });

async function visitOnce(page, url: string) {
  await page.goto(`${url}/settings`);
  await expect(page.getByText('The whole course is on this device')).toBeVisible({ timeout: 60_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function expectToHear(page) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => (window.hasHeard ||= /\/l_/.test(this.src)));
      return play.call(this);
    };
  });
  await tap(shown(page, 'item-play').first());
  await page.waitForFunction(() => window.hasHeard);
}

test('after one visit, with the server gone, every screen opens and every file is there', async ({ page, host }) => {
  const { url, stop } = await host('dist');
  await visitOnce(page, url);
  stop();

  const files = filesOf('dist');
  expect(files.filter((path) => path.endsWith('.m4a')).length).toBe(
    readdirSync('assets/audio').filter((name) => name.endsWith('.m4a')).length,
  );
  const faulty = await page.evaluate(async (paths) => {
    const decoder = new OfflineAudioContext(1, 1, 44_100);
    const faults = [];
    for (const path of paths) {
      const [whole, part] = [await fetch(`/${path}`), await fetch(`/${path}`, { headers: { Range: 'bytes=2-9' } })];
      if (!whole.ok || part.status !== 206 || (await part.blob()).size !== 8) faults.push(path);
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

test('a new version waits for the next launch, and keeps progress', async ({ page, context, host }, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const { url, stop } = await host(folder);
  await visitOnce(page, url);
  await page.goto(`${url}/item/letter/l_gimel`);
  await tap(shown(page, 'item-learned'));
  await expect.poll(() => stored(page, 'progress')).not.toBeNull();
  const progress = await stored(page, 'progress');
  await page.goto(`${url}/`);
  await page.evaluate(() => (window.isSameLoad = true));

  // The second build: other words in a script of another name, and the first's script gone.
  const html = readFileSync(`${folder}/index.html`, 'utf8');
  const [script] = html.match(/_expo[^"]*\.js/);
  const nextScript = script.replace(/[0-9a-f]{32}/, '2'.repeat(32));
  writeFileSync(
    `${folder}/${nextScript}`,
    readFileSync(`${folder}/${script}`, 'utf8').replaceAll('Install the app', 'Second build'),
  );
  writeFileSync(`${folder}/index.html`, html.replace(script, nextScript));
  rmSync(`${folder}/${script}`);
  await writeServiceWorker(folder);

  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), { timeout: 60_000 })
    .toBe('installed');
  stop();
  expect(await page.evaluate(() => window.isSameLoad)).toBe(true);
  await page.goto(`${url}/settings`);
  await expect(page.getByRole('heading', { name: 'Install the app' })).toBeVisible();

  await page.close();
  // The browser hands over a moment after the last window has gone.
  await expect(async () => {
    const next = await context.newPage();
    try {
      await next.goto(`${url}/settings`);
      await expect(next.getByRole('heading', { name: 'Second build' })).toBeVisible({ timeout: 3000 });
      expect(await stored(next, 'progress')).toEqual(progress);
    } finally {
      await next.close();
    }
  }).toPass({ timeout: 30_000 });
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
