import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeExhibitorVisits } from '../../database/visits';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { getLocalizedText } from '../../domain/language/language';
import { selectTemplate } from '../../domain/template/selectTemplate';
import { getLocalDate, getLocalTime } from '../../domain/time/time';
import type { Visit } from '../../domain/visit/visit';
import { useQuery } from '../../hooks';
import { formatDate, joinDetails, useInterfaceLanguage } from '../../i18n';
import { ListGroup, ListRow, Rating, SectionHeader } from '../../ui';

function PastVisitRow({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const navigation = useNavigation();
  const { startedAt, utcOffsetMinutes, rating } = visit;
  return (
    <ListRow
      title={joinDetails([
        formatDate(getLocalDate(startedAt, utcOffsetMinutes), language, 'monthDayWeekday'),
        getLocalTime(startedAt, utcOffsetMinutes),
      ])}
      subtitle={visit.summary?.text || visit.notes}
      onPress={() => navigation.navigate('VisitReview', { visitId: visit.id })}
    >
      {rating !== null && (
        <Rating value={rating} label={t('exhibitors.detail.rating', { rating })} />
      )}
    </ListRow>
  );
}

export function PastVisits({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const visits = useQuery(observeExhibitorVisits, exhibitor.id);
  if (!visits) return null;

  const finishedVisits = visits.filter(({ status }) => status === 'finished');
  const isFirstVisitActive = visits.length > 0 && finishedVisits.length === 0;
  if (isFirstVisitActive) return null;

  return (
    <View>
      <SectionHeader title={t('exhibitors.detail.pastVisits')} />
      <ListGroup>
        {finishedVisits.map((visit) => (
          <PastVisitRow key={visit.id} visit={visit} />
        ))}
        {visits.length === 0 && (
          <ListRow
            icon={ClipboardList}
            iconTone="neutral"
            title={t('exhibitors.detail.noVisits')}
            subtitle={t('exhibitors.detail.templateHint', {
              template: getLocalizedText(selectTemplate(exhibitor.categories).title, language),
            })}
          />
        )}
      </ListGroup>
    </View>
  );
}
