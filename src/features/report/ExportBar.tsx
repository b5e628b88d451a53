import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripReport } from '../../domain/report/tripReport';
import { useAction, useExclusiveAction, useServices } from '../../hooks';
import {
  exportReport,
  REPORT_FORMATS,
  type ReportFormat,
} from '../../services/report/exportReport';
import { BottomBar, Button } from '../../ui';
import { useOptionPicker } from '../optionPicker';

const FORMAT_ICONS = { pdf: FileText, markdown: FileCode, csv: Table };

export function ExportBar({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  const services = useServices();
  const { dialogs, logger, shareSheet } = services.platform;
  const pickOption = useOptionPicker();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [progress, setProgress] = useState(0);

  const chooseFormat = useAction(async () => {
    const options = REPORT_FORMATS.map((value) => ({
      value,
      label: t(`report.formats.${value}.label`),
      description: t(`report.formats.${value}.description`),
      icon: FORMAT_ICONS[value],
    }));
    setFormat(
      (await pickOption({ title: t('report.chooseFormat'), options, selectedValue: format })) ??
        format,
    );
  });

  const [shareReport, isExporting] = useExclusiveAction(async () => {
    setProgress(0);
    try {
      const { path, mimeType, missingPhotoCount } = await exportReport(
        services,
        report,
        format,
        setProgress,
      );
      setProgress(1);
      if (missingPhotoCount > 0) {
        await dialogs.showAlert({
          title: t('report.missingPhotos.title', { count: missingPhotoCount }),
          message: t('report.missingPhotos.message'),
          confirmLabel: t('common.ok'),
        });
      }
      await shareSheet.shareFile(path, mimeType);
    } catch (error) {
      logger.logError(`Failed to export the report as ${format}`, error);
      await dialogs.showAlert({
        title: t('report.exportFailed.title'),
        message: t('report.exportFailed.message'),
        confirmLabel: t('common.ok'),
      });
    }
  });

  const formatLabel = t(`report.formats.${format}.label`);
  return (
    <BottomBar direction="row">
      <Button
        variant="neutral"
        label={formatLabel}
        aria-label={`${t('report.chooseFormat')}, ${formatLabel}`}
        trailingIcon={ChevronDown}
        disabled={isExporting}
        onPress={chooseFormat}
      />
      <Button
        icon={Share}
        label={
          isExporting
            ? t('report.exporting', { percentage: Math.round(progress * 100) })
            : t('report.exportReport')
        }
        isLoading={isExporting}
        onPress={shareReport}
        style={styles.exportButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ exportButton: { flex: 1 } });
