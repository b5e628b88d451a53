import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatDateRange, joinDetails, useInterfaceLanguage } from '../../i18n';
import { BoothBadge, ListRow, Text } from '../../ui';
import type { ShowItemProps } from './ShowItemProps';

export function ShowRow({ summary, today, ...pressHandlers }: ShowItemProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { name, startDate, endDate, city } = summary.show;
  const isCurrentYear = startDate.slice(0, 4) === today.slice(0, 4);
  const dates = formatDateRange(startDate, endDate, language, isCurrentYear ? 'monthDay' : 'full');

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([dates, city])}
      leading={
        <View aria-hidden>
          <BoothBadge
            hall={formatDate(startDate, language, 'month').toUpperCase()}
            booth={formatDate(startDate, language, 'dayNumber')}
          />
        </View>
      }
      {...pressHandlers}
    >
      <Text variant="footnote" color="textSecondary">
        {joinDetails([
          t('shows.counts.visited', { count: summary.visitedCount }),
          t('shows.counts.targets', { count: summary.targetCount }),
        ])}
      </Text>
    </ListRow>
  );
}
