import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportFormat } from '../../domain/report/reportFormat';
import type { TripReport } from '../../domain/report/tripReport';
import { useCancellableTask, useExclusiveAction, useServices } from '../../hooks';
import { exportReport } from '../../services/report/exportReport';

/** `progress` is null while no export runs. A cancelled export shares nothing. */
export function useReportExport(report: TripReport) {
  const { t } = useTranslation();
  const services = useServices();
  const { dialogs, logger, shareSheet } = services.platform;
  const { progress, runTask, cancelTask } = useCancellableTask();
  // A native call cannot be interrupted, so the export can outlast the cancellation.
  const [isCancelling, setIsCancelling] = useState(false);

  function showAlert(title: string, message: string) {
    return dialogs.showAlert({ title, message, confirmLabel: t('common.ok') });
  }

  const [startExport] = useExclusiveAction(async (format: ReportFormat) => {
    setIsCancelling(false);
    try {
      await runTask(async (options) => {
        const { path, mimeType, missingPhotoCount } = await exportReport(
          services,
          report,
          format,
          options,
        );
        if (options.signal.aborted) return;
        if (missingPhotoCount > 0) {
          await showAlert(
            t('report.missingPhotos.title', { count: missingPhotoCount }),
            t('report.missingPhotos.message'),
          );
        }
        await shareSheet.shareFile(path, mimeType);
      });
    } catch (error) {
      logger.logError(`Failed to export the report as ${format}`, error);
      await showAlert(t('report.exportFailed.title'), t('report.exportFailed.message'));
    }
  });

  function cancelExport() {
    setIsCancelling(true);
    cancelTask();
  }

  return { progress, isCancelling, startExport, cancelExport };
}
