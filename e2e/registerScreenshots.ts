import path from 'node:path';

import type { Page } from '@playwright/test';

import { createI18n, type I18n } from '../src/i18n/createI18n';
import { expectAccessible } from './expectAccessible';
import { openPreview, type PreviewRequest, test } from './preview';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output', 'screenshots');
const TRANSITION_DURATION_MS = 400;
const REGULAR_SIZE = { suffix: '', viewport: { width: 390, height: 844 }, fontScale: 1 };
const SMALL_SIZE = { suffix: '-small', viewport: { width: 360, height: 640 }, fontScale: 1 };
const LARGE_TEXT = { ...REGULAR_SIZE, suffix: '-large-text', fontScale: 1.5 };
const VARIANTS = [
  { language: 'en', theme: 'light', ...REGULAR_SIZE },
  { language: 'en', theme: 'dark', ...REGULAR_SIZE },
  { language: 'ko', theme: 'light', ...REGULAR_SIZE },
  { language: 'ko', theme: 'dark', ...REGULAR_SIZE },
  { language: 'en', theme: 'light', ...SMALL_SIZE },
  { language: 'ko', theme: 'dark', ...SMALL_SIZE },
  { language: 'en', theme: 'light', ...LARGE_TEXT },
] as const;

interface ScreenshotRequest extends Omit<PreviewRequest, 'language' | 'fontScale'> {
  /** Brings the app to the state to capture. `t` translates into the variant's language. */
  readonly runSteps?: (page: Page, t: I18n['t']) => Promise<unknown>;
}

/** Enlarges the rendered text as a phone's text size setting does, which browsers do not emulate. */
async function scaleText(page: Page, fontScale: number) {
  await page
    .locator('#root :is([dir=auto], [dir=auto] span, input, textarea)')
    .evaluateAll((elements, scale) => {
      const sizes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
      for (const { element, fontSize, lineHeight } of sizes) {
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
    }, fontScale);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Registers one test for each language, theme and size. `name` is `<screen>-<state>`. */
export function registerScreenshots(
  name: string,
  { runSteps, ...request }: ScreenshotRequest = {},
) {
  for (const { language, theme, suffix, viewport, fontScale } of VARIANTS) {
    const title = `${name}${suffix}.${language}.${theme}`;
    test(title, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme: theme });
      await openPreview(page, { ...request, language, fontScale });
      await runSteps?.(page, createI18n(language).t);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (fontScale !== 1) await scaleText(page, fontScale);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${title}.png`) });
      await expectAccessible(page);
    });
  }
}
