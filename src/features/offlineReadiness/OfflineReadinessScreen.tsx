import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeShow } from '../../database/shows';
import type { Show } from '../../domain/show/show';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { Banner, ListGroup, radii, ScrollScreen, SectionHeader, Skeleton } from '../../ui';
import { DownloadAllBar } from './DownloadAllBar';
import { FreeSpaceRow } from './FreeSpaceRow';
import { ModelSections } from './ModelSections';
import { PermissionRow } from './PermissionRow';
import { SUMMARY_APPEARANCES } from './summaryAppearances';
import { useReadiness } from './useReadiness';

function ChecklistSkeleton() {
  return (
    <ScrollScreen aria-busy>
      <Skeleton height={80} radius={radii.button} />
      <Skeleton height={170} radius={radii.card} />
      <Skeleton height={170} radius={radii.card} />
    </ScrollScreen>
  );
}

function Checklist({ show }: { show: Show }) {
  const { t } = useTranslation();
  const readiness = useReadiness(show);
  if (!readiness) return <ChecklistSkeleton />;

  const { models, hasMissingModel, permissions, freeByteCount, summary } = readiness;
  return (
    <ScrollScreen footer={hasMissingModel ? <DownloadAllBar models={models} /> : undefined}>
      <Banner
        {...SUMMARY_APPEARANCES[summary.status]}
        title={t(`offlineReadiness.summaries.${summary.status}`, {
          count: summary.requiredActionCount,
        })}
        message={t(
          `offlineReadiness.messages.${hasMissingModel ? 'modelMissing' : summary.status}`,
        )}
      />
      <ModelSections models={models} />
      <View>
        <SectionHeader title={t('offlineReadiness.phone')} />
        <ListGroup>
          {permissions.map((permission) => (
            <PermissionRow key={permission.kind} {...permission} />
          ))}
          <FreeSpaceRow freeByteCount={freeByteCount} />
        </ListGroup>
      </View>
    </ScrollScreen>
  );
}

export function OfflineReadinessScreen({ navigation, route }: ScreenProps<'OfflineReadiness'>) {
  const { t } = useTranslation();
  const show = useQuery(observeShow, route.params.showId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t('offlineReadiness.title') });
  }, [navigation, t]);

  return show ? <Checklist show={show} /> : <ChecklistSkeleton />;
}
