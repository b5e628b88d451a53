import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { TripReport } from '../../domain/report/tripReport';
import { joinDetails } from '../../i18n';
import { ListGroup, ListRow } from '../../ui';
import { FollowUpsLink } from '../followUps';

/** Previews the report's last sections: follow-ups and unvisited targets. */
export function RemainingWork({
  report: { show, followUps, unvisitedTargets },
}: {
  report: TripReport;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {followUps.length > 0 && (
        <FollowUpsLink showId={show.id} followUps={followUps.map(({ followUp }) => followUp)} />
      )}
      {unvisitedTargets.length > 0 && (
        <ListRow
          icon={Star}
          iconTone="warning"
          title={joinDetails([
            t('reportDocument.sections.unvisitedTargets'),
            String(unvisitedTargets.length),
          ])}
          subtitle={joinDetails(unvisitedTargets.map(({ name }) => name))}
          onPress={() => navigation.navigate('FloorPlan', { showId: show.id })}
        />
      )}
    </ListGroup>
  );
}
