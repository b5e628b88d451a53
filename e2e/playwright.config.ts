import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when PATH has no Chromium, which selects Playwright's own download. */
function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
}

// Playwright empties outputDir at startup, so each run has its own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `output/runs/${process.env.E2E_RUN_ID}`,
  globalSetup: './buildPreviewBundle.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    env: { BROWSER: 'none' },
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
