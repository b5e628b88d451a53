import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getShows } from '../../database/shows';
import type { TripReport } from '../../domain/report/tripReport';
import type { DateRange } from '../../domain/time/time';
import { useAction, useServices } from '../../hooks';
import { formatDateRange, useInterfaceLanguage } from '../../i18n';
import { Card, Chip, spacing } from '../../ui';
import { DateRangeField } from '../dateField';
import { useOptionPicker } from '../optionPicker';

interface ReportFiltersProps {
  report: TripReport;
  onChangeShow: (showId: string) => void;
  onChangeDateRange: (dateRange: DateRange) => void;
}

export function ReportFilters({ report, onChangeShow, onChangeDateRange }: ReportFiltersProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { database } = useServices();
  const pickOption = useOptionPicker();
  const [isRangeExpanded, setIsRangeExpanded] = useState(false);
  const { show, dateRange } = report;

  const chooseShow = useAction(async () => {
    const options = (await getShows(database)).map(({ id, name, startDate, endDate }) => ({
      value: id,
      label: name,
      description: formatDateRange(startDate, endDate, language),
    }));
    const showId = await pickOption({
      title: t('report.chooseShow'),
      options,
      selectedValue: show.id,
    });
    if (showId) onChangeShow(showId);
  });

  return (
    <View style={styles.filters}>
      <View style={styles.chips}>
        <Chip isDropdown label={show.name} onPress={chooseShow} />
        <Chip
          isDropdown
          label={formatDateRange(dateRange.startDate, dateRange.endDate, language, 'monthDay')}
          aria-expanded={isRangeExpanded}
          onPress={() => setIsRangeExpanded(!isRangeExpanded)}
          style={styles.rangeChip}
        />
      </View>
      {isRangeExpanded && (
        <Card>
          <DateRangeField value={dateRange} onChange={onChangeDateRange} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
  rangeChip: { flexShrink: 0 },
});
