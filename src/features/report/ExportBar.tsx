import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripReport } from '../../domain/report/tripReport';
import { useAction } from '../../hooks';
import { REPORT_FORMATS, type ReportFormat } from '../../services/report/exportReport';
import { BottomBar, Button, TaskProgressBar } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { useReportExport } from './useReportExport';

const FORMAT_ICONS = {
  pdf: FileText,
  word: FilePen,
  excel: FileSpreadsheet,
  markdown: FileCode,
  csv: Table,
};

export function ExportBar({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const { progress, isCancelling, startExport, cancelExport } = useReportExport(report);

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

  if (progress !== null) {
    return (
      <TaskProgressBar
        label={t('report.exportReport')}
        statusText={
          isCancelling
            ? t('report.cancelling')
            : t('report.exporting', { percentage: Math.round(progress * 100) })
        }
        progress={progress}
        cancelAction={{ label: t('common.cancel'), disabled: isCancelling, onPress: cancelExport }}
      />
    );
  }

  const formatLabel = t(`report.formats.${format}.label`);
  return (
    <BottomBar direction="row">
      <Button
        variant="neutral"
        label={formatLabel}
        aria-label={`${t('report.chooseFormat')}, ${formatLabel}`}
        trailingIcon={ChevronDown}
        onPress={chooseFormat}
      />
      <Button
        icon={Share}
        label={t('report.exportReport')}
        onPress={() => startExport(format)}
        style={styles.exportButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ exportButton: { flex: 1 } });
