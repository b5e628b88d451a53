import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { TripReport } from '../../domain/report/tripReport';
import { useServices } from '../../hooks';
import { joinDetails } from '../../i18n';
import { buildConclusionDraft } from '../../services/report/buildConclusionDraft';
import { ListGroup, ListRow } from '../../ui';

/** Previews the parts of the first page that the user writes. */
export function OverviewSection({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { i18n } = useServices();
  const { show, author, dateRange } = report;
  const details = [author.authorName, author.department, show.reportPurpose];
  const conclusion = show.reportConclusion ?? buildConclusionDraft(report, i18n);

  return (
    <ListGroup>
      <ListRow
        icon={UserRound}
        title={t('report.details.title')}
        subtitle={joinDetails(details) || t('report.details.prompt')}
        onPress={() => navigation.navigate('ReportDetails', { showId: show.id })}
      />
      <ListRow
        icon={PenLine}
        title={t('reportDocument.sections.conclusion')}
        subtitle={joinDetails(conclusion.trim().split('\n')) || t('report.conclusion.omitted')}
        onPress={() => navigation.navigate('ReportConclusion', { showId: show.id, dateRange })}
      />
    </ListGroup>
  );
}
