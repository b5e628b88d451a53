import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';

interface VisitsEmptyStateProps extends Pick<ComponentProps<typeof EmptyState>, 'icon'> {
  showId: string;
  listName: 'comparison' | 'contacts' | 'followUps';
}

/** The empty state of a list that is derived from a show's visits. Its action opens them. */
export function VisitsEmptyState({ showId, listName, icon }: VisitsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t(`${listName}.empty.title`)}
      message={t(`${listName}.empty.message`)}
      action={{ label: t('visits.open'), onPress: () => navigation.navigate('Visits', { showId }) }}
    />
  );
}
