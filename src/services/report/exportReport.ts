import { generateId } from '../../database/generateId';
import { getTemporaryPath } from '../../domain/media/mediaPaths';
import { assertNotAborted } from '../../domain/pack/forEachInChunks';
import type { ParseOptions } from '../../domain/pack/pack';
import type { ReportFormat } from '../../domain/report/reportFormat';
import type { TripReport } from '../../domain/report/tripReport';
import type { Services } from '../Services';
import {
  type ExportedReport,
  type ExportJob,
  writeCsv,
  writeExcel,
  writeMarkdown,
  writePdf,
  writeWord,
} from './reportWriters';

const WRITERS = {
  pdf: writePdf,
  word: writeWord,
  excel: writeExcel,
  markdown: writeMarkdown,
  csv: writeCsv,
};

async function runExportJob(job: ExportJob, format: ReportFormat): Promise<ExportedReport> {
  try {
    const file = await WRITERS[format](job);
    assertNotAborted(job.signal);
    job.onProgress?.(1);
    return file;
  } catch (error) {
    await job.platform.fileSystem.deletePath(job.outputDirectory);
    throw error;
  }
}

/**
 * Writes `report` to a temporary file for the share sheet. Rejects as soon as `options.signal`
 * aborts. A native print job cannot be interrupted, so each export has its own directory, which a
 * failed or aborted job deletes when it ends.
 */
export function exportReport(
  { platform, i18n }: Pick<Services, 'platform' | 'i18n'>,
  report: TripReport,
  format: ReportFormat,
  options: ParseOptions = {},
): Promise<ExportedReport> {
  const outputDirectory = getTemporaryPath(`report-${generateId()}`);
  return new Promise((resolve, reject) => {
    options.signal?.addEventListener('abort', () =>
      reject(new Error(`The ${format} export was aborted by its signal`)),
    );
    runExportJob({ ...options, platform, i18n, report, outputDirectory }, format).then(
      resolve,
      reject,
    );
  });
}
