import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Pack } from '../src/domain/pack/pack';
import { PackError } from '../src/domain/pack/PackError';
import { parsePack } from '../src/domain/pack/parsePack';
import { assertPackSize } from '../src/domain/pack/readPackSource';
import { createI18n } from '../src/i18n/createI18n';
import { describePackError } from '../src/i18n/describePackError';

const USAGE = 'Usage: npm run -s pack:check -- FILE [--json]';
const PREVIEW_ROW_COUNT = 5;

function formatJson({ exhibitors, skippedRowCount }: Pack): string {
  const rows = exhibitors.map(
    ({ name, localName, boothCode, hallName, country, categories, website }) => ({
      name,
      localName,
      boothCode,
      hall: hallName,
      country,
      categories,
      website,
    }),
  );
  return JSON.stringify(
    { exhibitorCount: rows.length, skippedRowCount, exhibitors: rows },
    null,
    2,
  );
}

function formatSummary({
  show,
  halls,
  exhibitors,
  skippedRowCount,
  duplicateRowCount,
}: Pack): string {
  const previewLines = exhibitors
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ name, localName, hallName, boothCode }) =>
      [name, localName, hallName, boothCode].filter(Boolean).join(' | '),
    );
  return [
    `Show: ${show ? `${show.name}, ${show.startDate} to ${show.endDate}` : 'entered on import'}`,
    `Exhibitors: ${exhibitors.length}`,
    `Halls: ${halls.length}`,
    `Rows skipped (no name): ${skippedRowCount}`,
    `Duplicate rows combined: ${duplicateRowCount}`,
    '',
    ...previewLines,
  ].join('\n');
}

async function checkPack(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the package root and puts the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  assertPackSize((await stat(filePath)).size);
  const pack = await parsePack(path.basename(filePath), await readFile(filePath));
  console.log(values.json ? formatJson(pack) : formatSummary(pack));
}

checkPack().catch((error: unknown) => {
  if (error instanceof PackError) console.error(describePackError(createI18n('en').t, error));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
