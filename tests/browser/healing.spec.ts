import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect } from './fixtures';
import {
  allThere,
  expectOnNextLaunch,
  makeSecondBuild,
  scriptOf,
  test,
  untilUpdateWaits,
  visitOnce,
  waitingWorker,
} from './sites';

const notAllThere = (page) => page.getByText('The course is not all on this device yet');
const secondBuild = (page) => page.getByRole('heading', { name: 'Second build' });
const fileOf = (site: string, name: RegExp) =>
  readdirSync(site, { recursive: true, encoding: 'utf8' }).find((path) => name.test(path));
const CLIP = /\.m4a$/;
const sizeInApp = (page, path: string) =>
  page.evaluate(async (url) => (await (await fetch(url)).blob()).size, `/${path}`);

/** Takes a file off the host, or puts other contents in its place. Returns the way to put it back. */
function withhold(site: string, path: string, standIn?: Buffer) {
  const contents = readFileSync(`${site}/${path}`);
  if (standIn) writeFileSync(`${site}/${path}`, standIn);
  else rmSync(`${site}/${path}`);
  return { size: contents.length, putBack: () => writeFileSync(`${site}/${path}`, contents) };
}

/** Resolves once the host has been asked for `path` that many times. */
const untilAsked = (server, path: string, times: number) =>
  new Promise<void>((resolve) =>
    server.prependListener('request', ({ url }) => url === `/${path}` && (times -= 1) === 0 && resolve()),
  );

for (const lacking of ['its script', 'its page'])
  test(`an update without ${lacking} fails, leaves the old version, and is tried again`, async ({
    page,
    host,
    site,
  }) => {
    const { url, server } = await host(site);
    await visitOnce(page, url);
    const oldPage = readFileSync(`${site}/index.html`);
    await makeSecondBuild(site);
    const path = lacking === 'its page' ? 'index.html' : scriptOf(site);
    const { putBack } = withhold(site, path, lacking === 'its page' ? oldPage : undefined);
    await Promise.all([untilAsked(server, path, 2), page.reload()]);
    expect(await waitingWorker(page)).toBeUndefined();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Install the app' })).toBeVisible();

    putBack();
    await untilUpdateWaits(page);
    await expectOnNextLaunch(page, url, (next) => expect(secondBuild(next)).toBeVisible({ timeout: 3000 }));
  });

test('while a clip is missing, Settings says so and nothing is kept in its place', async ({ page, host, site }) => {
  const { url, server, stop } = await host(site);
  const clip = fileOf(site, CLIP);
  const { size, putBack } = withhold(site, clip);
  await Promise.all([untilAsked(server, clip, 2), page.goto(`${url}/settings`)]);
  await expect(notAllThere(page)).toBeVisible();
  putBack();
  await expect(allThere(page)).toBeVisible({ timeout: 30_000 });
  stop();
  expect(await sizeInApp(page, clip)).toBe(size);
});

test('a download that drops for 1.5 s resumes where it was', async ({ page, host, site }) => {
  const { url, server } = await host(site);
  const clips = [];
  let droppedAt = 0;
  server.prependListener('request', ({ url: path, socket }) => {
    if (clips.length === 8) droppedAt ||= Date.now();
    if (Date.now() < droppedAt + 1500) socket.destroy();
    else if (path.endsWith('.m4a')) clips.push(path);
  });
  await visitOnce(page, url);
  expect(droppedAt).toBeGreaterThan(0);
  expect(clips.filter((path) => path === clips[0])).toHaveLength(1);
});

const clearCaches = (page) =>
  page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));

test('a cleared cache refills, and until then Settings says so', async ({ page, host, site }) => {
  const { url, stop } = await host(site);
  await visitOnce(page, url);
  const clip = fileOf(site, CLIP);
  const { size, putBack } = withhold(site, clip);
  await clearCaches(page);
  await expect(notAllThere(page)).toBeVisible();

  // A launch refills it too, with Settings closed.
  await page.goto(`${url}/`);
  putBack();
  await expect
    .poll(() => page.evaluate(async (path) => Boolean(await caches.match(path, { ignoreSearch: true })), `/${clip}`))
    .toBe(true);
  await visitOnce(page, url);
  stop();
  await page.reload();
  expect(await sizeInApp(page, clip)).toBe(size);
});

test('a cache that is cleared as a new version comes out fills with that one', async ({ page, host, site }) => {
  const { url, stop } = await host(site);
  await visitOnce(page, url);
  await page.goto('about:blank');
  const storage = await page.context().newCDPSession(page);
  await storage.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'cache_storage' });
  await makeSecondBuild(site);
  await page.addInitScript(() => (navigator.serviceWorker.oncontrollerchange = () => (window.isTakenOver = true)));
  await page.goto(`${url}/`);
  await expect(page.getByTestId('continue-card')).toBeVisible();
  // A navigation that restarts the old worker just as it stops has Chromium put the handover off.
  await page.waitForFunction(() => window.isTakenOver, null, { timeout: 30_000 });
  await visitOnce(page, url);
  stop();
  await page.reload();
  await expect(secondBuild(page)).toBeVisible();
});
