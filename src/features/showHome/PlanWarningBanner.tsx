import { useTranslation } from 'react-i18next';

import type { PlanWarning } from '../../domain/pack/pack';
import { Banner } from '../../ui';
import { formatHallName } from '../exhibitors';

const MAX_VISIBLE_WARNING_COUNT = 5;

interface PlanWarningBannerProps {
  warnings: readonly PlanWarning[];
  onDismiss: () => void;
}

export function PlanWarningBanner({ warnings, onDismiss }: PlanWarningBannerProps) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;

  const lines: string[] = warnings
    .slice(0, MAX_VISIBLE_WARNING_COUNT)
    .map(({ code, hallName, count }) =>
      t(`showHome.planWarnings.${code}`, { hallName: formatHallName(t, hallName), count }),
    );
  const omittedCount = warnings.length - lines.length;
  if (omittedCount > 0) lines.push(t('showHome.planWarnings.more', { count: omittedCount }));

  return (
    <Banner
      tone="warning"
      title={t('showHome.planWarnings.title')}
      message={lines.join('\n')}
      action={{ label: t('common.ok'), onPress: onDismiss }}
    />
  );
}
