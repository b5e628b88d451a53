// Writes the licence notices of the direct runtime dependencies, which the About screen displays.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/settings/licenses.json';
const NOTICE_FILE_NAME = /^(licen[cs]e|notice)(\.(md|txt))?$/i;
const manifestSchema = z.object({ license: z.string() });

function readNotices(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_NAME.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Joins hard-wrapped lines, so that paragraphs wrap at the screen's width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicense(packageName: string) {
  const directory = path.join('node_modules', packageName);
  const manifest = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const { license } = manifestSchema.parse(JSON.parse(manifest));
  const notices = new Set(
    [directory, path.join(directory, 'dist')].flatMap(readNotices).map(unwrapParagraphs),
  );
  return {
    license,
    text: [...notices].join('\n\n') || `https://spdx.org/licenses/${license}.html`,
  };
}

const entriesByText = new Map<string, { packageNames: string[]; license: string; text: string }>();
for (const packageName of Object.keys(dependencies)) {
  const { license, text } = readLicense(packageName);
  const packageNames = [...(entriesByText.get(text)?.packageNames ?? []), packageName];
  entriesByText.set(text, { packageNames, license, text });
}
writeFileSync(OUTPUT_PATH, JSON.stringify([...entriesByText.values()], null, 2));
