import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { test as base, expect } from '@playwright/test';
import { Builder, By } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote';
import { serve } from '../../scripts/serve';
import { FRESH_MS } from '../../src/utils/TapRegion';
import { watchSound } from '../support/watchSound';

export { expect };

const PORT = 4460;

/** Playwright drives only its own builds of these, so the installed ones are driven through WebDriver. */
const ENGINES = {
  webkit: {
    driver: 'WebKitWebDriver',
    capabilities: { browserName: 'MiniBrowser' },
  },
  firefox: {
    driver: 'geckodriver',
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': { prefs: { 'widget.gtk.overlay-scrollbars.enabled': false } },
    },
  },
};

/** Runs in the page. Covered screens, the cards on either side and the next step stay in it, out of sight. */
function shown(selector) {
  return [...document.querySelectorAll(selector)].filter(
    (element) => element.getClientRects().length > 0 && !element.closest('[aria-hidden=true]'),
  );
}

function watchPage() {
  window.faults = [];
  addEventListener('error', ({ message }) => window.faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.faults.push(String(reason)));
}

function appOn(driver, baseURL) {
  const all = (testID) => driver.executeScript(shown, `[data-testid="${testID}"]`);
  const expectNoFaults = async () => expect(await driver.executeScript('return window.faults ?? []')).toEqual([]);
  const first = async (testID) => {
    await expect.poll(async () => (await all(testID)).length, testID).toBeGreaterThan(0);
    return (await all(testID))[0];
  };
  const click = async (element) => {
    await driver.executeScript('arguments[0].scrollIntoView({ block: "nearest" })', element);
    await driver.sleep(FRESH_MS + 50);
    await element.click();
  };
  return {
    driver,
    all,
    first,
    click,
    expectNoFaults,
    button: (name) => driver.findElement(By.xpath(`//button[contains(., "${name}")]`)),
    has: async (testID) => (await all(testID)).length > 0,
    text: async (testID) => driver.executeScript('return arguments[0].textContent', await first(testID)),
    heard: () => driver.executeScript('return sound.heard'),
    tap: async (testID) => click(await first(testID)),
    async open(path) {
      await expectNoFaults();
      await driver.get(baseURL + path);
      await driver.executeScript(watchPage);
      await driver.executeScript(watchSound);
    },
  };
}

/** A sound card that nobody hears. Firefox plays nothing on a machine that has none. */
async function startSoundServer() {
  const folder = mkdtempSync(`${tmpdir()}/sound-`);
  const socket = `${folder}/native`;
  const modules = ['module-null-sink norewinds=1', `module-native-protocol-unix socket=${socket} auth-anonymous=1`];
  const server = spawn('pulseaudio', ['-n', '--exit-idle-time=-1', ...modules.map((name) => `--load=${name}`)], {
    env: { ...process.env, PULSE_RUNTIME_PATH: folder, PULSE_STATE_PATH: folder },
  });
  await expect.poll(() => existsSync(socket), 'PulseAudio has started').toBe(true);
  return {
    address: `unix:${socket}`,
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}

/** `app` is the web build in a window 500 px wide, with scroll bars that take up room. An uncaught error fails the test. */
export const test = base.extend({
  driver: [
    async ({ browserName: _ }, run, { project, config }) => {
      // Firefox counts a page as hidden while another window covers it, and a hidden page plays nothing.
      expect(config.workers, 'The windows share one screen, so run with --workers 1').toBe(1);
      const { driver: program, capabilities } = ENGINES[project.name];
      const sound = await startSoundServer();
      const env = { ...process.env, GTK_OVERLAY_SCROLLING: '0', PULSE_SERVER: sound.address };
      const service = new DriverService(program, { port: PORT, args: [`--port=${PORT}`], loopback: true, env });
      try {
        const driver = await new Builder()
          .usingServer(await service.start())
          .withCapabilities(capabilities)
          .build();
        await driver.manage().window().setRect({ width: 500, height: 800 });
        await run(driver);
        await driver.quit();
      } finally {
        await service.kill();
        await sound.stop();
      }
    },
    { scope: 'worker' },
  ],
  app: async ({ driver }, run) => {
    // Tests share a browser, as it is slow to start. A port of its own gives each one empty storage.
    const { url, server } = await serve('dist');
    const app = appOn(driver, url);
    await run(app);
    server.close().closeAllConnections();
    await app.expectNoFaults();
  },
});
