import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction, useServices } from '../../hooks';
import { buildVisitText } from '../../services/report/buildVisitText';
import { IconButton } from '../../ui';

export function ShareVisitButton({ record }: { record: VisitRecord }) {
  const { t } = useTranslation();
  const { platform, i18n } = useServices();
  const [shareVisit] = useExclusiveAction(() =>
    platform.shareSheet.shareText(buildVisitText(record, i18n)),
  );
  return <IconButton icon={Share} label={t('report.shareVisit')} onPress={shareVisit} />;
}
