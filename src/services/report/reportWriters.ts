import { toBase64 } from '@exodus/bytes/base64.js';
import { strToU8, zipSync } from 'fflate';

import type { ParseOptions } from '../../domain/pack/pack';
import { scaleProgress } from '../../domain/pack/scaleProgress';
import { createFileName } from '../../domain/report/fileName';
import { renderMarkdown } from '../../domain/report/renderMarkdown';
import type { TripReport } from '../../domain/report/tripReport';
import type { Services } from '../Services';
import { buildReportDocument } from './buildReportDocument';
import { buildReportSheets } from './buildReportSheets';
import { buildVisitRows } from './buildVisitRows';
import { loadReportImages } from './loadReportImages';

const MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  md: 'text/markdown',
  zip: 'application/zip',
  csv: 'text/csv',
};
type Extension = keyof typeof MIME_TYPES;

/** The share of progress for photos. Writing the file, which reports none, takes the rest. */
const PHOTO_PROGRESS_FRACTION = 0.9;

export interface ExportJob extends Pick<Services, 'platform' | 'i18n'>, ParseOptions {
  readonly report: TripReport;
  readonly outputDirectory: string;
}

export interface ExportedReport {
  readonly path: string;
  readonly mimeType: string;
  readonly missingPhotoCount: number;
}

function getFileName({ report, i18n }: ExportJob, extension: Extension): string {
  return createFileName(i18n.t('reportDocument.title', { showName: report.show.name }), extension);
}

function describeFile(job: ExportJob, extension: Extension): ExportedReport {
  const path = `${job.outputDirectory}/${getFileName(job, extension)}`;
  return { path, mimeType: MIME_TYPES[extension], missingPhotoCount: 0 };
}

async function writeFile(job: ExportJob, extension: Extension, content: Uint8Array | string) {
  const file = describeFile(job, extension);
  await job.platform.fileSystem.writeFile(file.path, content);
  return file;
}

function loadDocument<Image>(job: ExportJob, convertJpeg: (jpeg: Uint8Array) => Image) {
  return loadReportImages(job.platform, buildReportDocument(job.report, job.i18n), {
    ...scaleProgress(job, 0, PHOTO_PROGRESS_FRACTION),
    workingDirectory: job.outputDirectory,
    convertJpeg,
  });
}

function encodeDataUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}

export async function writePdf(job: ExportJob): Promise<ExportedReport> {
  const { renderHtml } = await import('../../domain/report/renderHtml');
  const { document, imagesByPath, missingPhotoCount } = await loadDocument(job, encodeDataUri);
  const file = describeFile(job, 'pdf');
  await job.platform.pdfPrinter.printToFile(renderHtml(document, imagesByPath), file.path);
  return { ...file, missingPhotoCount };
}

export async function writeWord(job: ExportJob): Promise<ExportedReport> {
  const { renderWord } = await import('../../domain/report/word/renderWord');
  const { document, imagesByPath, missingPhotoCount } = await loadDocument(job, (jpeg) => jpeg);
  const file = await writeFile(job, 'docx', await renderWord(document, imagesByPath));
  return { ...file, missingPhotoCount };
}

export async function writeExcel(job: ExportJob): Promise<ExportedReport> {
  const { renderExcel } = await import('../../domain/report/renderExcel');
  return writeFile(job, 'xlsx', await renderExcel(buildReportSheets(job.report, job.i18n)));
}

/** Writes a Markdown file, or a zip archive of it and its photos. */
export async function writeMarkdown(job: ExportJob): Promise<ExportedReport> {
  const { document, imagesByPath, missingPhotoCount } = await loadDocument(job, (jpeg) => jpeg);
  const markdown = strToU8(renderMarkdown(document));
  const entries = { [getFileName(job, 'md')]: markdown, ...Object.fromEntries(imagesByPath) };
  const file =
    imagesByPath.size > 0
      ? await writeFile(job, 'zip', zipSync(entries, { level: 0 }))
      : await writeFile(job, 'md', markdown);
  return { ...file, missingPhotoCount };
}

export async function writeCsv(job: ExportJob): Promise<ExportedReport> {
  const { renderCsv } = await import('../../domain/report/renderCsv');
  return writeFile(job, 'csv', renderCsv(buildVisitRows(job.report, job.i18n)));
}
