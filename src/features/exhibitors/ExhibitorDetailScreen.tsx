import Store from 'lucide-react-native/icons/store';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observeExhibitor } from '../../database/exhibitors';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { EmptyState, radii, ScrollScreen, Skeleton } from '../../ui';
import { StartVisitBar } from '../activeVisit';
import { ExhibitorContacts } from '../contacts';
import { BoothCard } from './BoothCard';
import { ExhibitorActions } from './ExhibitorActions';
import { ExhibitorHeader } from './ExhibitorHeader';
import { ExhibitorNote } from './ExhibitorNote';
import { ExhibitorProfile } from './ExhibitorProfile';
import { PastVisits } from './PastVisits';

export function ExhibitorDetailScreen({ navigation, route }: ScreenProps<'ExhibitorDetail'>) {
  const { t } = useTranslation();
  const exhibitor = useQuery(observeExhibitor, route.params.exhibitorId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('exhibitors.detail.title'),
      headerRight: () => exhibitor && <ExhibitorActions exhibitor={exhibitor} />,
    });
  }, [navigation, t, exhibitor]);

  if (exhibitor === undefined) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton width="70%" height={36} />
        <Skeleton height={86} radius={radii.card} />
        <Skeleton height={186} radius={radii.card} />
      </ScrollScreen>
    );
  }

  if (exhibitor === null) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={Store}
          title={t('exhibitors.detail.missing.title')}
          message={t('exhibitors.detail.missing.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen footer={<StartVisitBar exhibitor={exhibitor} />}>
      <ExhibitorHeader exhibitor={exhibitor} />
      <BoothCard exhibitor={exhibitor} />
      <ExhibitorProfile exhibitor={exhibitor} />
      <ExhibitorNote exhibitor={exhibitor} />
      <ExhibitorContacts exhibitorId={exhibitor.id} />
      <PastVisits exhibitor={exhibitor} />
    </ScrollScreen>
  );
}
