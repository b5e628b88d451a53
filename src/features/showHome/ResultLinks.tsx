import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import type { ShowSummary } from '../../database/showSummaries';
import type { FollowUp } from '../../domain/followUp/followUp';
import { ListGroup, ListRow } from '../../ui';
import { ContactsLink } from '../contacts';
import { FollowUpsLink } from '../followUps';

interface ResultLinksProps {
  summary: ShowSummary;
  followUps: readonly FollowUp[];
}

/** Links to the screens that aggregate the show's visits. */
export function ResultLinks({ summary: { show, visitCount }, followUps }: ResultLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {followUps.length > 0 && <FollowUpsLink showId={show.id} followUps={followUps} />}
      <ContactsLink showId={show.id} />
      {visitCount > 1 && (
        <ListRow
          icon={Scale}
          title={t('comparison.title')}
          subtitle={t('comparison.description')}
          onPress={() => navigation.navigate('Comparison', { showId: show.id })}
        />
      )}
    </ListGroup>
  );
}
