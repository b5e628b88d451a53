import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Show } from '../../domain/show/show';
import { ListRow } from '../../ui';
import { SUMMARY_APPEARANCES } from './summaryAppearances';
import { useReadiness } from './useReadiness';

export function ReadinessRow({ show }: { show: Show }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useReadiness(show)?.summary;
  const { icon, tone } = SUMMARY_APPEARANCES[summary?.status ?? 'checking'];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={t('offlineReadiness.title')}
      subtitle={
        summary
          ? t(`offlineReadiness.summaries.${summary.status}`, {
              count: summary.requiredActionCount,
            })
          : t('languageModels.statuses.checking')
      }
      onPress={() => navigation.navigate('OfflineReadiness', { showId: show.id })}
    />
  );
}
