import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TripReport } from '../../domain/report/tripReport';
import { getCompanyName } from '../../i18n';
import { Banner } from '../../ui';

/** Names the records that an export would omit. */
export function ReportNotices({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRecord, untranscribedClipCount } = report;

  return (
    <>
      {activeRecord && (
        <Banner
          tone="warning"
          message={t('report.activeVisit.message', { name: getCompanyName(activeRecord, t) })}
          action={{
            label: t('report.activeVisit.action'),
            onPress: () => navigation.navigate('Visit', { visitId: activeRecord.visit.id }),
          }}
        />
      )}
      {untranscribedClipCount > 0 && (
        <Banner
          tone="warning"
          message={t('report.untranscribedClips', { count: untranscribedClipCount })}
        />
      )}
    </>
  );
}
