import { useTranslation } from 'react-i18next';

import { observeShowSummaries } from '../../database/showSummaries';
import { useAction, useQuery } from '../../hooks';
import { formatDateRange, joinDetails, useInterfaceLanguage } from '../../i18n';
import { SelectField, Text } from '../../ui';
import { useOptionPicker } from '../optionPicker';

interface DestinationFieldProps {
  /** Null selects a new show. */
  showId: string | null;
  onChange: (showId: string | null) => void;
}

/** Renders nothing until the app has a show. */
export function DestinationField({ showId, onChange }: DestinationFieldProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const pickOption = useOptionPicker();
  const summaries = useQuery(observeShowSummaries) ?? [];
  const title = t('packImport.destination.label');
  const newShowOption = { value: null, label: t('shows.form.createTitle') };
  const showOptions = summaries.map(({ show, exhibitorCount }) => ({
    value: show.id,
    label: show.name,
    description: joinDetails([
      formatDateRange(show.startDate, show.endDate, language),
      t('shows.counts.exhibitors', { count: exhibitorCount }),
    ]),
  }));

  const pickDestination = useAction(async () => {
    const value = await pickOption<string | null>({
      title,
      options: [newShowOption, ...showOptions],
      selectedValue: showId,
    });
    if (value !== undefined) onChange(value);
  });

  if (summaries.length === 0) return null;
  const selectedOption = showOptions.find(({ value }) => value === showId) ?? newShowOption;
  return (
    <>
      <SelectField label={title} value={selectedOption.label} onPress={pickDestination} />
      {showId !== null && (
        <Text variant="footnote" color="textSecondary">
          {t('packImport.destination.mergeHint')}
        </Text>
      )}
    </>
  );
}
