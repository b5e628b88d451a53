import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import type { FollowUp } from '../../domain/followUp/followUp';
import { getFollowUpStatus } from '../../domain/followUp/followUpStatus';
import { useToday } from '../../hooks';
import { joinDetails } from '../../i18n';
import { ListRow } from '../../ui';

interface FollowUpsLinkProps {
  showId: string;
  followUps: readonly FollowUp[];
}

export function FollowUpsLink({ showId, followUps }: FollowUpsLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const statuses = followUps.map((followUp) => getFollowUpStatus(followUp, today));
  const openCount = statuses.filter((status) => status !== 'done').length;
  const overdueCount = statuses.filter((status) => status === 'overdue').length;

  return (
    <ListRow
      icon={ListChecks}
      iconTone={overdueCount > 0 ? 'danger' : 'accent'}
      title={t('followUps.title')}
      subtitle={joinDetails([
        openCount > 0 ? t('followUps.openCount', { count: openCount }) : t('followUps.allDone'),
        overdueCount > 0 && t('followUps.overdueCount', { count: overdueCount }),
      ])}
      onPress={() => navigation.navigate('FollowUps', { showId })}
    />
  );
}
