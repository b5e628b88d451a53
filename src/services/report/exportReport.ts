import { toBase64 } from '@exodus/bytes/base64.js';
import { strToU8, zipSync } from 'fflate';

import { getTemporaryPath } from '../../domain/media/mediaPaths';
import { createFileName } from '../../domain/report/fileName';
import { renderCsv } from '../../domain/report/renderCsv';
import { renderHtml } from '../../domain/report/renderHtml';
import { renderMarkdown } from '../../domain/report/renderMarkdown';
import type { TripReport } from '../../domain/report/tripReport';
import type { Platform } from '../../platform/Platform';
import type { Services } from '../Services';
import { buildReportDocument } from './buildReportDocument';
import { buildVisitRows } from './buildVisitRows';
import { type IllustratedDocument, loadReportImages } from './loadReportImages';

export const REPORT_FORMATS = ['pdf', 'markdown', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

const MIME_TYPES = {
  pdf: 'application/pdf',
  md: 'text/markdown',
  zip: 'application/zip',
  csv: 'text/csv',
};

interface ReportFile {
  readonly path: string;
  readonly mimeType: string;
}

export interface ExportedReport extends ReportFile {
  readonly missingPhotoCount: number;
}

function getReportFile(title: string, extension: keyof typeof MIME_TYPES): ReportFile {
  return {
    path: getTemporaryPath(createFileName(title, extension)),
    mimeType: MIME_TYPES[extension],
  };
}

async function writePdf(
  { pdfPrinter }: Platform,
  { document, jpegsByImagePath }: IllustratedDocument,
): Promise<ReportFile> {
  const file = getReportFile(document.title, 'pdf');
  const dataUris = new Map<string, string>();
  for (const [imagePath, jpeg] of jpegsByImagePath)
    dataUris.set(imagePath, `data:image/jpeg;base64,${toBase64(jpeg)}`);
  await pdfPrinter.printToFile(renderHtml(document, dataUris), file.path);
  return file;
}

/** Writes a Markdown file, or a zip archive of it and its photos. */
async function writeMarkdown(
  { fileSystem }: Platform,
  { document, jpegsByImagePath }: IllustratedDocument,
): Promise<ReportFile> {
  const markdown = strToU8(renderMarkdown(document));
  const hasPhotos = jpegsByImagePath.size > 0;
  const file = getReportFile(document.title, hasPhotos ? 'zip' : 'md');
  const entries = {
    [createFileName(document.title, 'md')]: markdown,
    ...Object.fromEntries(jpegsByImagePath),
  };
  await fileSystem.writeFile(file.path, hasPhotos ? zipSync(entries, { level: 0 }) : markdown);
  return file;
}

/** Writes `report` to a temporary file for the share sheet. */
export async function exportReport(
  { platform, i18n }: Pick<Services, 'platform' | 'i18n'>,
  report: TripReport,
  format: ReportFormat,
  onProgress: (completedFraction: number) => void,
): Promise<ExportedReport> {
  const document = buildReportDocument(report, i18n);
  if (format === 'csv') {
    const file = getReportFile(document.title, 'csv');
    await platform.fileSystem.writeFile(file.path, renderCsv(buildVisitRows(report, i18n)));
    return { ...file, missingPhotoCount: 0 };
  }

  const illustratedDocument = await loadReportImages(platform, document, onProgress);
  const writeDocument = format === 'pdf' ? writePdf : writeMarkdown;
  const file = await writeDocument(platform, illustratedDocument);
  return { ...file, missingPhotoCount: illustratedDocument.missingPhotoCount };
}
