import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './scripts/chromium';

const PORT = Number(process.env.PORT ?? 8123);

export default defineConfig({
  projects: [
    { name: 'chromium', testDir: 'tests/browser' },
    { name: 'sweeps', testDir: 'tests/sweeps' },
    { name: 'webkit', testDir: 'tests/engines' },
    { name: 'firefox', testDir: 'tests/engines' },
  ],
  testMatch: '*.spec.ts',
  outputDir: 'build/browser-tests',
  fullyParallel: true,
  workers: '100%',
  // Touches are timed, and a busy machine can spoil one. A test that passes only then is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 800 },
    hasTouch: true,
    // A service worker would answer the requests that tests intercept. offline.spec.ts lets it run.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
  webServer: { command: 'npm run -s serve', port: PORT, env: { PORT: String(PORT) } },
});
