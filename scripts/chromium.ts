import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find((path) => existsSync(path));

/** An installed browser, because Playwright's own build can't play m4a. */
export const CHROMIUM: LaunchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
