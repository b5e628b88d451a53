import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observeVisitRecord } from '../../database/visitRecords';
import { useExclusiveAction, useQuery, useServices } from '../../hooks';
import { getCompanyName } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { finishVisit } from '../../services/finishVisit';
import { radii, ScrollScreen, Skeleton, useTheme } from '../../ui';
import { VisitContent } from './VisitContent';
import { VisitMenuButton } from './VisitMenuButton';

const SKELETON_CARD_KEYS = [1, 2, 3];

function VisitSkeleton() {
  const { t } = useTranslation();
  return (
    <ScrollScreen role="status" aria-busy aria-label={t('common.loading')}>
      <Skeleton width={200} height={36} radius={radii.full} />
      {SKELETON_CARD_KEYS.map((key) => (
        <Skeleton key={key} height={136} radius={radii.card} />
      ))}
    </ScrollScreen>
  );
}

export function VisitScreen({ navigation, route }: ScreenProps<'Visit'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const record = useQuery(observeVisitRecord, visitId);
  const title = record ? getCompanyName(record, t) : '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerStyle: { backgroundColor: colors.surface },
      headerRight: () => <VisitMenuButton visitId={visitId} title={title} />,
    });
  }, [navigation, visitId, title, colors]);

  const [finishAndReview, isFinishing] = useExclusiveAction(async () => {
    await finishVisit(services, visitId);
    services.platform.haptics.playEffect('success');
    navigation.replace('VisitReview', { visitId, isJustFinished: true });
  });

  if (!record) return <VisitSkeleton />;
  return (
    <VisitContent
      key={record.visit.id}
      record={record}
      isFinishing={isFinishing}
      onFinish={finishAndReview}
    />
  );
}
