import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FULL_RESOLUTION_PHOTO_COUNT } from '../../domain/report/photoResolution';
import type { TripReport } from '../../domain/report/tripReport';
import { getCompanyName } from '../../i18n';
import { Banner } from '../../ui';

/** Names what an export would omit or reduce. */
export function ReportNotices({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRecord, untranscribedClipCount } = report;
  const photoCount = report.records.reduce((count, { photos }) => count + photos.length, 0);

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
      {photoCount > FULL_RESOLUTION_PHOTO_COUNT && <Banner message={t('report.reducedPhotos')} />}
    </>
  );
}
