import path from 'node:path';

import type { Page } from '@playwright/test';

import { createI18n, type I18n } from '../src/i18n/createI18n';
import { openPreview, type PreviewRequest, test } from './preview';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output', 'screenshots');
const TRANSITION_DURATION_MS = 400;
const REGULAR_SIZE = { suffix: '', viewport: { width: 390, height: 844 } };
const SMALL_SIZE = { suffix: '-small', viewport: { width: 360, height: 640 } };
const VARIANTS = [
  { language: 'en', theme: 'light', ...REGULAR_SIZE },
  { language: 'en', theme: 'dark', ...REGULAR_SIZE },
  { language: 'ko', theme: 'light', ...REGULAR_SIZE },
  { language: 'ko', theme: 'dark', ...REGULAR_SIZE },
  { language: 'en', theme: 'light', ...SMALL_SIZE },
] as const;

interface ScreenshotRequest extends Omit<PreviewRequest, 'language'> {
  /** Brings the app to the state to capture. `t` translates into the variant's language. */
  readonly runSteps?: (page: Page, t: I18n['t']) => Promise<unknown>;
}

/** Registers one test for each language, theme and size. `name` is `<screen>-<state>`. */
export function registerScreenshots(
  name: string,
  { runSteps, ...request }: ScreenshotRequest = {},
) {
  for (const { language, theme, suffix, viewport } of VARIANTS) {
    const title = `${name}${suffix}.${language}.${theme}`;
    test(title, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme: theme });
      await openPreview(page, { ...request, language });
      await runSteps?.(page, createI18n(language).t);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${title}.png`) });
    });
  }
}
