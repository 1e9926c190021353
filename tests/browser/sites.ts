import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { serve } from '../../scripts/serve';
import { writeServiceWorker } from '../../scripts/web/offline';
import { expect, test as base } from './fixtures';

export const test = base.extend({
  serviceWorkers: 'allow',
  /** Gives a test servers of its own, which it can stop. */
  host: async ({ context: _ }, run) => {
    const stops = [];
    await run(async (folder: string, basePath?: string) => {
      const { url, server } = await serve(folder, 0, basePath);
      stops.push(() => server.close().closeAllConnections());
      return { url, server, stop: stops.at(-1) };
    });
    stops.forEach((stop) => stop());
  },
  /** The folder of a build that a test can change. It has the letters' clips only, so that it installs at once. */
  site: async ({ context: _ }, run, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('dist', folder, { recursive: true, filter: (path) => !/\.m4a$|pictures/.test(path) || /\/l_/.test(path) });
    await writeServiceWorker(folder);
    await run(folder);
  },
});

export const allThere = (page) => page.getByText('The whole course is on this device');

export async function visitOnce(page, url: string) {
  await page.goto(`${url}/settings`);
  await expect(allThere(page)).toBeVisible({ timeout: 60_000 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

export const scriptOf = (folder: string) => readFileSync(`${folder}/index.html`, 'utf8').match(/_expo[^"]*\.js/)[0];

/** Other words in a script of another name, and the first's script gone. */
export async function makeSecondBuild(folder: string) {
  const script = scriptOf(folder);
  const nextScript = script.replace(/[0-9a-f]{32}/, '2'.repeat(32));
  const rewrite = (from, to, old, text) =>
    writeFileSync(`${folder}/${to}`, readFileSync(`${folder}/${from}`, 'utf8').replaceAll(old, text));
  rewrite(script, nextScript, 'Install the app', 'Second build');
  rewrite('index.html', 'index.html', script, nextScript);
  rmSync(`${folder}/${script}`);
  await writeServiceWorker(folder);
}

export const waitingWorker = (page) => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);

export const untilUpdateWaits = (page) => expect.poll(() => waitingWorker(page), { timeout: 30_000 }).toBe('installed');

/** Closes the app, and opens Settings anew. The browser hands over a moment after the last window has gone. */
export async function expectOnNextLaunch(page, url: string, check) {
  await page.close();
  await expect(async () => {
    const next = await page.context().newPage();
    try {
      await next.goto(`${url}/settings`);
      await check(next);
    } finally {
      await next.close();
    }
  }).toPass({ timeout: 30_000 });
}
