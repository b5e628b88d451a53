import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { PreviewOptions } from '../dev/preview/parsePreviewOptions';
import type { PreviewContext } from '../dev/preview/PreviewContext';

export { expect };

const STARTUP_TIMEOUT_MS = 90_000;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

/** Serialized and run in the page, so it cannot reference imports or outer variables. */
export type PreviewCallback = (context: PreviewContext) => unknown;

export interface PreviewRequest extends PreviewOptions {
  /** Runs after the scenario is seeded and before the first render. */
  readonly configureFakes?: PreviewCallback;
}

/** Its page ignores hot reloads, and an uncaught error or a `console.error` fails the test. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await page.routeWebSocket(METRO_SOCKET_PATTERN, () => {});

    await runTest(page);

    expect(errorMessages, 'page errors').toEqual([]);
  },
});

export async function openPreview(page: Page, { configureFakes, ...options }: PreviewRequest = {}) {
  if (configureFakes) await page.addInitScript(`window.configurePreview = ${configureFakes}`);
  const query = new URLSearchParams(Object.entries(options).filter(([, value]) => value));
  await page.goto(`/?${query}`);
  await page
    .locator('#root [role]')
    .first()
    .waitFor({ state: 'attached', timeout: STARTUP_TIMEOUT_MS });
}

export async function controlFakes(page: Page, callback: PreviewCallback) {
  await page.evaluate(`(${callback})(window.preview)`);
}

/** Clicks `button` and answers the system picker that it opens with `files`. */
export async function pickFiles(button: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}
