import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { observeSettings, updateSettings } from '../../database/settings';
import { REPORT_FORMATS } from '../../domain/report/reportFormat';
import type { TripReport } from '../../domain/report/tripReport';
import { useAction, useQuery, useServices } from '../../hooks';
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
  const { database } = useServices();
  const format = useQuery(observeSettings)?.reportFormat ?? 'pdf';
  const { progress, isCancelling, startExport, cancelExport } = useReportExport(report);

  const chooseFormat = useAction(async () => {
    const options = REPORT_FORMATS.map((value) => ({
      value,
      label: t(`report.formats.${value}.label`),
      description: t(`report.formats.${value}.description`),
      icon: FORMAT_ICONS[value],
    }));
    const reportFormat = await pickOption({
      title: t('report.chooseFormat'),
      options,
      selectedValue: format,
    });
    if (reportFormat) await updateSettings(database, { reportFormat });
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
