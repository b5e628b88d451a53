import { printToFileAsync } from 'expo-print';
import { firstValueFrom, from, timeout } from 'rxjs';

import { PAGE_MARGIN_MM } from '../domain/report/reportStyles';
import { MS_PER_MINUTE } from '../domain/time/time';
import type { PdfPrinter } from '../platform/PdfPrinter';
import { moveToDocuments } from './documentFiles';

const POINTS_PER_MM = 72 / 25.4;
const MARGIN_PT = PAGE_MARGIN_MM * POINTS_PER_MM;

/** Only iOS reads `margins`; Android uses the document's `@page` rule. */
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
};

/** printToFileAsync never settles when iOS terminates the web view's process. */
const PRINT_TIMEOUT_MS = 3 * MS_PER_MINUTE;

export function createPdfPrinter(): PdfPrinter {
  return {
    async printToFile(html, outputPath) {
      const printJob = from(printToFileAsync({ html, ...A4_PAGE }));
      const { uri } = await firstValueFrom(printJob.pipe(timeout(PRINT_TIMEOUT_MS)));
      await moveToDocuments(uri, outputPath);
    },
  };
}
