import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { exportReport, getButton } from './userActions';

/** Exports and saves a Word or Excel report. `xml` concatenates the file's XML parts. */
export async function saveOfficeReport(page: Page, format: string) {
  await exportReport(page, format);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save file').click(),
  ]);
  const xmlParts = unzipSync(await readFile(await download.path()), {
    filter: ({ name }) => name.endsWith('.xml'),
  });
  const xml = Object.values(xmlParts).map((bytes) => strFromU8(bytes));
  return { fileName: download.suggestedFilename(), xml: xml.join('') };
}
