import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Show } from '../../domain/show/show';
import { getShowSchedule } from '../../domain/show/showSchedule';
import { useToday } from '../../hooks';
import { Banner } from '../../ui';
import { useModelStatuses } from '../languageModels';
import { useShowModels } from './useShowLanguage';

/** Warns of missing models until `show` has ended. */
export function DownloadWarningBanner({ show }: { show: Show }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useModelStatuses(useShowModels(show));
  const { phase } = getShowSchedule(show, useToday());
  if (phase === 'past' || !statuses?.includes('missing')) return null;

  return (
    <Banner
      tone="warning"
      title={t(`offlineReadiness.warning.${phase}.title`)}
      message={t(`offlineReadiness.warning.${phase}.message`)}
      action={{
        label: t('offlineReadiness.warning.action'),
        onPress: () => navigation.navigate('OfflineReadiness', { showId: show.id }),
      }}
    />
  );
}
