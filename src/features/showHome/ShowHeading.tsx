import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Show } from '../../domain/show/show';
import { getShowSchedule } from '../../domain/show/showSchedule';
import { useToday } from '../../hooks';
import { formatDateRange, joinDetails, useInterfaceLanguage } from '../../i18n';
import { spacing, Text } from '../../ui';

const MAX_LARGE_TITLE_LENGTH = 40;

export function ShowHeading({ show }: { show: Show }) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const schedule = getShowSchedule(show, useToday());

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={show.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        numberOfLines={4}
      >
        {show.name}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={3}>
        {joinDetails([
          formatDateRange(show.startDate, show.endDate, language),
          show.city,
          schedule.phase === 'current' && t('showHome.day', { dayNumber: schedule.dayNumber }),
          schedule.phase === 'upcoming' &&
            t('showHome.startsIn', { count: schedule.remainingDayCount }),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginBottom: spacing.xs } });
